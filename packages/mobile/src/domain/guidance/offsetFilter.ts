// A histogram filter over the distance along the route. GPS error changes
// slowly, so the likely offsets are those that keep the error vector (fix minus
// route point) near its previous value. Unlike a nearest-point projection, the
// estimate does not cut corners or jump to a parallel part of the route.

import {
  getPointAtOffset,
  type PlanePoint,
  type RouteGeometry,
} from './routeGeometry';

const BIN_WIDTH_M = 2;
const MIN_BIN_PROBABILITY = 1e-5;
/** Variance that the GPS error gains per axis in one second. */
const ERROR_DIFFUSION_M2_PER_SEC = 1.7;
/** Wide enough that the fixes outweigh the speed estimate when the walker stops or reverses. */
const MOTION_DIFFUSION_M2_PER_SEC = 5;
const SPEED_SIGMA_MPS = 0.8;

export interface OffsetBin {
  offsetM: number;
  probability: number;
}

export interface Observation {
  previousPoint: PlanePoint;
  point: PlanePoint;
  elapsedSec: number;
  expectedAdvanceM: number;
  /** Standard deviation of the GPS error per axis. */
  errorSigmaM: number;
  minOffsetM: number;
  maxOffsetM: number;
}

/** Returns, for each bin, its expected next offset and GPS error. */
function predictBins(
  bins: OffsetBin[],
  geometry: RouteGeometry,
  observation: Observation,
  errorCorrelation: number
) {
  const { previousPoint, expectedAdvanceM } = observation;
  return bins.map(({ offsetM, probability }) => {
    const routePoint = getPointAtOffset(geometry, offsetM);
    return {
      probability,
      offsetM: offsetM + expectedAdvanceM,
      errorEastM: errorCorrelation * (previousPoint.eastM - routePoint.eastM),
      errorNorthM:
        errorCorrelation * (previousPoint.northM - routePoint.northM),
    };
  });
}

function normalizeBins(bins: OffsetBin[]): OffsetBin[] {
  const total = bins.reduce((sum, bin) => sum + bin.probability, 0);
  return bins
    .filter(bin => bin.probability > total * MIN_BIN_PROBABILITY)
    .map(({ offsetM, probability }) => ({
      offsetM,
      probability: probability / total,
    }));
}

/** Returns the posterior distribution. It is empty when no offset explains `observation`. */
export function updateOffsetBins(
  bins: OffsetBin[],
  geometry: RouteGeometry,
  observation: Observation
): OffsetBin[] {
  const { point, elapsedSec, errorSigmaM, minOffsetM, maxOffsetM } =
    observation;
  // The error is modeled as a first-order Gauss-Markov process.
  const timeConstantSec = (2 * errorSigmaM ** 2) / ERROR_DIFFUSION_M2_PER_SEC;
  const errorCorrelation = Math.exp(-elapsedSec / timeConstantSec);
  const errorVarianceM2 = errorSigmaM ** 2 * (1 - errorCorrelation ** 2);
  const motionVarianceM2 = Math.max(
    MOTION_DIFFUSION_M2_PER_SEC * elapsedSec,
    (SPEED_SIGMA_MPS * elapsedSec) ** 2
  );
  const predictions = predictBins(
    bins,
    geometry,
    observation,
    errorCorrelation
  );

  const posterior: OffsetBin[] = [];
  for (
    let offsetM = minOffsetM;
    offsetM <= maxOffsetM;
    offsetM += BIN_WIDTH_M
  ) {
    const routePoint = getPointAtOffset(geometry, offsetM);
    let probability = 0;
    for (const prediction of predictions) {
      const eastM = point.eastM - routePoint.eastM - prediction.errorEastM;
      const northM = point.northM - routePoint.northM - prediction.errorNorthM;
      const alongM = offsetM - prediction.offsetM;
      const chiSquared =
        (eastM * eastM + northM * northM) / errorVarianceM2 +
        (alongM * alongM) / motionVarianceM2;
      probability += prediction.probability * Math.exp(-chiSquared / 2);
    }
    posterior.push({ offsetM, probability });
  }
  return normalizeBins(posterior);
}

/** Returns the median of `bins`, interpolated within its bin. */
export function getMedianOffsetM(bins: OffsetBin[]): number {
  let remainingProbability = 0.5;
  let index = 0;
  while (bins[index].probability < remainingProbability) {
    remainingProbability -= bins[index].probability;
    index += 1;
  }
  const { offsetM, probability } = bins[index];
  return offsetM + (remainingProbability / probability - 0.5) * BIN_WIDTH_M;
}
