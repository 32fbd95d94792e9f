// A histogram filter over the offset and speed along the route. GPS error
// changes slowly, so the likely offsets are those that keep the error vector
// (fix minus route point) near its previous value. Unlike a nearest-point
// projection, the estimate neither cuts corners nor jumps to a parallel segment.

import {
  getPointAtOffset,
  WALKING_SPEED_MPS,
  type PlanePoint,
  type WalkingRoute,
} from '@shoreline/shared';
import { getRouteGeometry } from '../routeGeometry';
import {
  createModeTransition,
  createStopDensity,
  SPEED_MODES,
} from './speedModes';

const BIN_WIDTH_M = 0.5;
const MODE_COUNT = SPEED_MODES.length;
const MIN_BIN_PROBABILITY = 1e-5;
const PACE_MEMORY_SEC = 30;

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
  /** The walker's usual speed. It is learned, so that a slower drift at a curb is not taken for a crossing. */
  paceMps: number;
}

interface Observation {
  previousPoint: PlanePoint;
  point: PlanePoint;
  elapsedSec: number;
  /** Standard deviation of the GPS error per axis. */
  errorSigmaM: number;
  errorTimeConstantSec: number;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Drops the negligible bins at both ends, and scales the others to a total of 1. */
function normalizeWeights(
  startOffsetM: number,
  weights: Float64Array,
  paceMps: number = WALKING_SPEED_MPS.normal,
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
  const getMean = (getValue: (paceFactor: number) => number) =>
    sumValues(
      SPEED_MODES.map(
        ({ paceFactor }, mode) => getValue(paceFactor) * modeWeights[mode]
      )
    ) / total;
  const paceExcess = getMean(factor => (factor > 0 ? factor - 1 : 0));
  return {
    startOffsetM: startOffsetM + startBin * BIN_WIDTH_M,
    probabilities,
    meanSpeedMps: getMean(factor => factor * paceMps),
    standingProbability: modeWeights[0] / total,
    paceMps: paceMps * Math.exp((paceExcess * elapsedSec) / PACE_MEMORY_SEC),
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
      ({ paceFactor, share }) =>
        Math.exp(logWeight - maxLogWeight) * (paceFactor === 0 ? 1 : share)
    )
  );
  return normalizeWeights(minOffsetM, Float64Array.from(weights));
}

/** Returns the likelihood of a move between two route points when the GPS error is a first-order autoregressive process. */
function createErrorModel({
  previousPoint,
  point,
  elapsedSec,
  errorSigmaM,
  errorTimeConstantSec,
}: Observation) {
  const correlation = Math.exp(-elapsedSec / errorTimeConstantSec);
  const scaleM2 =
    ERROR_DEGREES_OF_FREEDOM * errorSigmaM ** 2 * (1 - correlation ** 2);
  const changeEastM = point.eastM - correlation * previousPoint.eastM;
  const changeNorthM = point.northM - correlation * previousPoint.northM;

  return (from: PlanePoint, toEastM: number, toNorthM: number): number => {
    const eastM = changeEastM - toEastM + correlation * from.eastM;
    const northM = changeNorthM - toNorthM + correlation * from.northM;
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
  const { elapsedSec } = observation;
  const advances = SPEED_MODES.map(
    ({ paceFactor }) => (paceFactor * prior.paceMps * elapsedSec) / BIN_WIDTH_M
  );
  const minAdvance = Math.floor(Math.min(...advances));
  const shifts = advances.map(advance => Math.floor(advance) - minAdvance);
  const fractions = advances.map(advance => advance - Math.floor(advance));
  const priorBinCount = prior.binProbabilities.length;
  const binCount = priorBinCount + Math.max(...shifts) + 1;
  const startOffsetM = prior.startOffsetM + minAdvance * BIN_WIDTH_M;
  const geometry = getRouteGeometry(route);
  const points: PlanePoint[] = [];
  for (let bin = 0; bin < binCount; bin++) {
    points.push(getPointAtOffset(geometry, startOffsetM + bin * BIN_WIDTH_M));
  }
  const endOffsetM = startOffsetM + points.length * BIN_WIDTH_M;
  const getStopsPerM = createStopDensity(route, startOffsetM, endOffsetM);
  const predictModes = createModeTransition(elapsedSec, prior.paceMps);
  const getLikelihood = createErrorModel(observation);
  const weights = new Float64Array(points.length * MODE_COUNT);

  // Prior bin `bin` is posterior bin `bin - minAdvance`. A move is weighted at its exact
  // end and then split between two bins, since rounding it first would favor some speeds.
  for (let bin = 0; bin < priorBinCount; bin++) {
    const modeProbabilities = predictModes(
      prior.probabilities,
      bin * MODE_COUNT,
      getStopsPerM(prior.startOffsetM + bin * BIN_WIDTH_M)
    );
    for (let mode = 0; mode < MODE_COUNT; mode++) {
      const endBin = bin + shifts[mode];
      const fraction = fractions[mode];
      const { eastM, northM } = points[endBin];
      const next = points[endBin + 1];
      const weight =
        modeProbabilities[mode] *
        getLikelihood(
          points[bin - minAdvance],
          eastM + fraction * (next.eastM - eastM),
          northM + fraction * (next.northM - northM)
        );
      weights[endBin * MODE_COUNT + mode] += weight * (1 - fraction);
      weights[(endBin + 1) * MODE_COUNT + mode] += weight * fraction;
    }
  }
  return normalizeWeights(startOffsetM, weights, prior.paceMps, elapsedSec);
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
