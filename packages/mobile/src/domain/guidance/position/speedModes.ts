// The motion model of the offset filter: a Markov chain over discrete walking speeds.

import { clampValue } from '@shoreline/shared';

/**
 * Walking back, standing, and each walking pace. A speed far from every mode biases the offset, so they are closely spaced.
 * Stored bins have one probability per mode, so a change of the speeds needs a migration.
 */
export const SPEED_MODES = [
  { speedMps: -1, prior: 0.02 },
  { speedMps: 0, prior: 0.17 },
  { speedMps: 0.35, prior: 0.01 },
  { speedMps: 0.6, prior: 0.06 },
  { speedMps: 0.85, prior: 0.21 },
  { speedMps: 1.1, prior: 0.24 },
  { speedMps: 1.35, prior: 0.19 },
  { speedMps: 1.6, prior: 0.07 },
  { speedMps: 1.85, prior: 0.02 },
  { speedMps: 2.15, prior: 0.01 },
];
const PRIOR_DISTRIBUTION = SPEED_MODES.map(mode => mode.prior);
const STANDING_DISTRIBUTION = SPEED_MODES.map(mode =>
  mode.speedMps === 0 ? 1 : 0
);
/** The mean time until the mode is drawn again from the priors. */
const MEAN_MODE_DURATION_SEC = { standing: 17, moving: 50 };
/**
 * A walker stops within `radiusM` of a stop offset with `stopProbability`.
 * A lower value takes GPS drift at a curb for a walk across the road. A higher one delays the cue at the far curb.
 */
const STOP_ZONE = { radiusM: 3, stopProbability: 0.5 };

function getRedrawProbability(speedMps: number, elapsedSec: number): number {
  const kind = speedMps === 0 ? 'standing' : 'moving';
  return 1 - Math.exp(-elapsedSec / MEAN_MODE_DURATION_SEC[kind]);
}

/** Returns the probability of a stop during an advance of `advanceM` within a stop zone. */
function getStopProbability(advanceM: number): number {
  const zoneFraction = clampValue(advanceM / (2 * STOP_ZONE.radiusM), 0, 1);
  return 1 - (1 - STOP_ZONE.stopProbability) ** zoneFraction;
}

/** Takes the share `fractions[index]` from each mode, and divides the total among the modes by `distribution`. */
function transferProbability(
  probabilities: number[],
  fractions: number[],
  distribution: number[]
): number[] {
  const transferredProbability = probabilities.reduce(
    (sum, probability, index) => sum + probability * fractions[index],
    0
  );
  return probabilities.map(
    (probability, index) =>
      probability * (1 - fractions[index]) +
      transferredProbability * distribution[index]
  );
}

/** Returns a function from the mode probabilities at an offset to those `elapsedSec` later. */
export function createModeTransition(
  elapsedSec: number,
  stopOffsetsM: number[]
) {
  const redrawProbabilities = SPEED_MODES.map(({ speedMps }) =>
    getRedrawProbability(speedMps, elapsedSec)
  );
  const stopProbabilities = SPEED_MODES.map(({ speedMps }) =>
    getStopProbability(speedMps * elapsedSec)
  );
  return (offsetM: number, probabilities: number[]): number[] => {
    const mixedProbabilities = transferProbability(
      probabilities,
      redrawProbabilities,
      PRIOR_DISTRIBUTION
    );
    const isInStopZone = stopOffsetsM.some(
      stopOffsetM => Math.abs(stopOffsetM - offsetM) <= STOP_ZONE.radiusM
    );
    return isInStopZone
      ? transferProbability(
          mixedProbabilities,
          stopProbabilities,
          STANDING_DISTRIBUTION
        )
      : mixedProbabilities;
  };
}
