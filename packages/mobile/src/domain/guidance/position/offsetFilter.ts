// A histogram filter over the offset and speed along the route. GPS error
// changes slowly, so the likely offsets are those that keep the error vector
// (fix minus route point) near its previous value. Unlike a nearest-point
// projection, the estimate neither cuts corners nor jumps to a parallel segment.

import {
  getPointAtOffset,
  type PlanePoint,
  type WalkingRoute,
} from '@shoreline/shared';
import { getRouteGeometry } from '../routeGeometry';
import {
  createModeTransition,
  createStopDensity,
  SPEED_MODES,
  updatePaceShares,
} from './speedModes';

const BIN_WIDTH_M = 0.5;
const MODE_COUNT = SPEED_MODES.length;
const MIN_BIN_PROBABILITY = 1e-5;
/** The standard deviation of an advance, as a fraction of its mean. */
const ADVANCE_VARIATION = 0.3;

/** The error's increments have a Student's t distribution, so that a step of a few meters is not taken for walking. */
const ERROR_DEGREES_OF_FREEDOM = 6;

export interface OffsetDistribution {
  startOffsetM: number;
  /** The joint probability of each bin and speed mode, at `bin * MODE_COUNT + mode`. */
  probabilities: Float64Array;
  /** The marginal probability of each bin. */
  binProbabilities: number[];
  meanSpeedMps: number;
  standingProbability: number;
  /** The probability of each speed mode when this walker starts or changes pace. */
  paceShares: number[];
}

interface Observation {
  previousPoint: PlanePoint;
  point: PlanePoint;
  elapsedSec: number;
  /** Standard deviation of the GPS error per axis. */
  errorSigmaM: number;
  /** The variance that the error gains per axis. */
  errorDiffusionM2PerSec: number;
}

interface Move {
  mode: number;
  /** In bins. */
  advance: number;
  /** Conditional on `mode`. */
  probability: number;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Drops the negligible bins at both ends, and scales the others to a total of 1. */
function normalizeWeights(
  startOffsetM: number,
  weights: Float64Array,
  paceShares = SPEED_MODES.map(mode => mode.share),
  elapsedSec = 0
): OffsetDistribution {
  const binWeights: number[] = [];
  const modeWeights = SPEED_MODES.map(() => 0);
  for (let index = 0; index < weights.length; index += MODE_COUNT) {
    let binWeight = 0;
    for (let mode = 0; mode < MODE_COUNT; mode++) {
      binWeight += weights[index + mode];
      modeWeights[mode] += weights[index + mode];
    }
    binWeights.push(binWeight);
  }
  const total = sumValues(binWeights);
  const isKept = binWeights.map(weight => weight > MIN_BIN_PROBABILITY * total);
  const startBin = isKept.indexOf(true);
  const endBin = isKept.lastIndexOf(true) + 1;
  const probabilities = weights.subarray(
    startBin * MODE_COUNT,
    endBin * MODE_COUNT
  );
  for (let index = 0; index < probabilities.length; index++) {
    probabilities[index] /= total;
  }
  return {
    startOffsetM: startOffsetM + startBin * BIN_WIDTH_M,
    probabilities,
    meanSpeedMps:
      sumValues(
        SPEED_MODES.map(({ speedMps }, mode) => speedMps * modeWeights[mode])
      ) / total,
    standingProbability: modeWeights[0] / total,
    paceShares: updatePaceShares(
      paceShares,
      modeWeights.map(weight => weight / total),
      elapsedSec
    ),
    binProbabilities: binWeights
      .slice(startBin, endBin)
      .map(weight => weight / total),
  };
}

/** Returns a distribution in which standing and walking are equally likely. */
export function createDistribution(
  minOffsetM: number,
  maxOffsetM: number,
  getLogWeight: (offsetM: number) => number
): OffsetDistribution {
  const logWeights = Array.from(
    { length: Math.floor((maxOffsetM - minOffsetM) / BIN_WIDTH_M) + 1 },
    (_, bin) => getLogWeight(minOffsetM + bin * BIN_WIDTH_M)
  );
  const maxLogWeight = logWeights.reduce((max, value) => Math.max(max, value));
  const weights = logWeights.flatMap(logWeight =>
    SPEED_MODES.map(
      ({ speedMps, share }) =>
        Math.exp(logWeight - maxLogWeight) * (speedMps === 0 ? 1 : share)
    )
  );
  return normalizeWeights(minOffsetM, Float64Array.from(weights));
}

/** Returns the advances that each speed mode can make in `elapsedSec`, from a truncated normal distribution. */
function listMoves(elapsedSec: number): Move[] {
  const moves: Move[] = [{ mode: 0, advance: 0, probability: 1 }];
  for (let mode = 1; mode < MODE_COUNT; mode++) {
    const mean = (SPEED_MODES[mode].speedMps * elapsedSec) / BIN_WIDTH_M;
    const sigma = Math.max(0.5, ADVANCE_VARIATION * Math.abs(mean));
    // Math.ceil can return -0, which would turn every array index below into a floating-point number.
    const minAdvance = Math.ceil(mean - 2.5 * sigma) | 0;
    const weights: number[] = [];
    for (let advance = minAdvance; advance <= mean + 2.5 * sigma; advance++) {
      weights.push(Math.exp(-(((advance - mean) / sigma) ** 2) / 2));
    }
    const total = sumValues(weights);
    weights.forEach((weight, index) =>
      moves.push({
        mode,
        advance: minAdvance + index,
        probability: weight / total,
      })
    );
  }
  return moves;
}

/** Returns the likelihood of a move between two route points when the GPS error is a first-order autoregressive process. */
function createErrorModel({
  previousPoint,
  point,
  elapsedSec,
  errorSigmaM,
  errorDiffusionM2PerSec,
}: Observation) {
  const timeConstantSec = (2 * errorSigmaM ** 2) / errorDiffusionM2PerSec;
  const correlation = Math.exp(-elapsedSec / timeConstantSec);
  const scaleM2 =
    ERROR_DEGREES_OF_FREEDOM * errorSigmaM ** 2 * (1 - correlation ** 2);

  return (from: PlanePoint, to: PlanePoint): number => {
    const eastM =
      point.eastM - to.eastM - correlation * (previousPoint.eastM - from.eastM);
    const northM =
      point.northM -
      to.northM -
      correlation * (previousPoint.northM - from.northM);
    const base = 1 + (eastM * eastM + northM * northM) / scaleM2;
    // The exponent is (ERROR_DEGREES_OF_FREEDOM + 2) / 2. Math.pow would dominate the filter's run time.
    return 1 / (base * base * base * base);
  };
}

/** Returns the posterior distribution. */
export function updateDistribution(
  prior: OffsetDistribution,
  route: WalkingRoute,
  observation: Observation
): OffsetDistribution {
  const moves = listMoves(observation.elapsedSec);
  const advances = moves.map(move => move.advance);
  const minAdvance = Math.min(...advances);
  const advanceCount = Math.max(...advances) - minAdvance + 1;
  const priorBinCount = prior.binProbabilities.length;
  const startOffsetM = prior.startOffsetM + minAdvance * BIN_WIDTH_M;
  const geometry = getRouteGeometry(route);
  const points: PlanePoint[] = [];
  for (let bin = 0; bin < priorBinCount + advanceCount; bin++) {
    points.push(getPointAtOffset(geometry, startOffsetM + bin * BIN_WIDTH_M));
  }
  const endOffsetM = startOffsetM + points.length * BIN_WIDTH_M;
  const getStopsPerM = createStopDensity(route, startOffsetM, endOffsetM);
  const predictModes = createModeTransition(
    observation.elapsedSec,
    prior.paceShares
  );
  const getLikelihood = createErrorModel(observation);
  const weights = new Float64Array(points.length * MODE_COUNT);
  const likelihoods = new Float64Array(advanceCount);

  // Prior bin `bin` is posterior bin `bin - minAdvance`.
  for (let bin = 0; bin < priorBinCount; bin++) {
    const modeProbabilities = predictModes(
      prior.probabilities,
      bin * MODE_COUNT,
      getStopsPerM(prior.startOffsetM + bin * BIN_WIDTH_M)
    );
    for (let shift = 0; shift < advanceCount; shift++) {
      likelihoods[shift] = getLikelihood(
        points[bin - minAdvance],
        points[bin + shift]
      );
    }
    for (const { mode, advance, probability } of moves) {
      const shift = advance - minAdvance;
      weights[(bin + shift) * MODE_COUNT + mode] +=
        modeProbabilities[mode] * probability * likelihoods[shift];
    }
  }
  return normalizeWeights(
    startOffsetM,
    weights,
    prior.paceShares,
    observation.elapsedSec
  );
}

export function getOffsetQuantileM(
  { startOffsetM, binProbabilities }: OffsetDistribution,
  probability: number
): number {
  let cumulative = 0;
  const bin = binProbabilities.findIndex(
    binProbability => (cumulative += binProbability) >= probability
  );
  return startOffsetM + bin * BIN_WIDTH_M;
}
