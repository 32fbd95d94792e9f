// A histogram filter over the distance and speed along the route. GPS error
// changes slowly, so the likely offsets are those that keep the error vector
// (fix minus route point) near its previous value. Unlike a nearest-point
// projection, the estimate neither cuts corners nor jumps to a parallel segment.

import { getPointAtOffset, type PlanePoint } from '@shoreline/shared';
import type { RouteGeometry } from '../routeGeometry';
import { createModeTransition, SPEED_MODES } from './speedModes';

const MOTION_DIFFUSION_M2_PER_SEC = 0.5;
/** Uncertainty of the mean speed over a gap in the fixes. */
const GAP_SPEED_SIGMA_MPS = 0.45;
const MOTION_SIGMA_COUNT = 2;
/** Lower bound of the variance that the GPS error gains per axis. It also covers cutting a corner. */
const MIN_ERROR_DIFFUSION_M2_PER_SEC = 0.8;
const MAX_ERROR_TIME_CONSTANT_SEC = 60;
const MIN_BIN_PROBABILITY = 1e-6;

/** A bin is 1 m wide. */
export interface OffsetBin {
  offsetM: number;
  /** The joint probability of this offset and each of SPEED_MODES. */
  probabilities: number[];
}

interface Observation {
  previousPoint: PlanePoint;
  point: PlanePoint;
  elapsedSec: number;
  /** Standard deviation of the GPS error per axis. */
  errorSigmaM: number;
  minOffsetM: number;
  maxOffsetM: number;
  /** The offsets at which a walker is likely to stop. */
  stopOffsetsM: number[];
}

export function createOffsetBins(offsetM: number): OffsetBin[] {
  return [
    {
      offsetM: Math.round(offsetM),
      probabilities: SPEED_MODES.map(mode => mode.prior),
    },
  ];
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Lists each possible advance in whole meters, with its likelihood under each speed mode. */
function listAdvances({ elapsedSec, minOffsetM, maxOffsetM }: Observation) {
  const sigmaM = Math.max(
    Math.sqrt(MOTION_DIFFUSION_M2_PER_SEC * elapsedSec),
    GAP_SPEED_SIGMA_MPS * elapsedSec
  );
  const meansM = SPEED_MODES.map(mode => mode.speedMps * elapsedSec);
  const windowM = maxOffsetM - minOffsetM;
  const minAdvanceM = Math.floor(
    Math.max(-windowM, Math.min(...meansM) - MOTION_SIGMA_COUNT * sigmaM)
  );
  const maxAdvanceM = Math.ceil(
    Math.min(windowM, Math.max(...meansM) + MOTION_SIGMA_COUNT * sigmaM)
  );
  return Array.from({ length: maxAdvanceM - minAdvanceM + 1 }, (_, index) => {
    const advanceM = minAdvanceM + index;
    return {
      advanceM,
      likelihoods: meansM.map(meanM =>
        Math.exp(-(((advanceM - meanM) / sigmaM) ** 2) / 2)
      ),
    };
  });
}

/** Returns the likelihood of a move between two route points when the GPS error is a first-order Gauss-Markov process. */
function createErrorModel({
  previousPoint,
  point,
  elapsedSec,
  errorSigmaM,
}: Observation) {
  const timeConstantSec = Math.min(
    MAX_ERROR_TIME_CONSTANT_SEC,
    (2 * errorSigmaM ** 2) / MIN_ERROR_DIFFUSION_M2_PER_SEC
  );
  const correlation = Math.exp(-elapsedSec / timeConstantSec);
  const varianceM2 = errorSigmaM ** 2 * (1 - correlation ** 2);
  return (from: PlanePoint, to: PlanePoint): number => {
    const eastM =
      point.eastM - to.eastM - correlation * (previousPoint.eastM - from.eastM);
    const northM =
      point.northM -
      to.northM -
      correlation * (previousPoint.northM - from.northM);
    return Math.exp(-(eastM * eastM + northM * northM) / (2 * varianceM2));
  };
}

/** Drops negligible bins and scales the others to a total of 1. */
function normalizeBins(bins: OffsetBin[]): OffsetBin[] {
  const weights = bins.map(bin => sumValues(bin.probabilities));
  const minWeight = MIN_BIN_PROBABILITY * sumValues(weights);
  const total = sumValues(weights.filter(weight => weight > minWeight));
  return bins
    .filter((_bin, index) => weights[index] > minWeight)
    .map(({ offsetM, probabilities }) => ({
      offsetM,
      probabilities: probabilities.map(probability => probability / total),
    }));
}

/** Returns the posterior distribution. It is empty when no offset explains `observation`. */
export function updateOffsetBins(
  bins: OffsetBin[],
  geometry: RouteGeometry,
  observation: Observation
): OffsetBin[] {
  const firstOffsetM = Math.ceil(observation.minOffsetM);
  const posterior: OffsetBin[] = [];
  for (
    let offsetM = firstOffsetM;
    offsetM <= observation.maxOffsetM;
    offsetM++
  ) {
    posterior.push({ offsetM, probabilities: SPEED_MODES.map(() => 0) });
  }
  const routePoints = posterior.map(bin =>
    getPointAtOffset(geometry, bin.offsetM)
  );
  const advances = listAdvances(observation);
  const getErrorLikelihood = createErrorModel(observation);
  const predictModes = createModeTransition(
    observation.elapsedSec,
    observation.stopOffsetsM
  );

  for (const bin of bins) {
    const fromPoint = getPointAtOffset(geometry, bin.offsetM);
    const priors = predictModes(bin.offsetM, bin.probabilities);
    for (const { advanceM, likelihoods } of advances) {
      const binIndex = bin.offsetM + advanceM - firstOffsetM;
      if (binIndex < 0 || binIndex >= posterior.length) continue;
      const errorLikelihood = getErrorLikelihood(
        fromPoint,
        routePoints[binIndex]
      );
      const { probabilities } = posterior[binIndex];
      for (let modeIndex = 0; modeIndex < priors.length; modeIndex++) {
        probabilities[modeIndex] +=
          priors[modeIndex] * likelihoods[modeIndex] * errorLikelihood;
      }
    }
  }
  return normalizeBins(posterior);
}

export function getMeanMotion(bins: OffsetBin[]): {
  offsetM: number;
  speedMps: number;
} {
  const mean = { offsetM: 0, speedMps: 0 };
  for (const { offsetM, probabilities } of bins) {
    probabilities.forEach((probability, modeIndex) => {
      mean.offsetM += probability * offsetM;
      mean.speedMps += probability * SPEED_MODES[modeIndex].speedMps;
    });
  }
  return mean;
}
