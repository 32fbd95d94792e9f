// Measures GPS error as the distance of fixes from the route, because the reported accuracy is unreliable downtown.

const MIN_SIGMA_M = 2.5;
const MAX_SAMPLE_COUNT = 180;
const RECENT_SAMPLE_COUNT = 40;

export interface ErrorEstimate {
  /** Standard deviation per axis. */
  sigmaM: number;
  /** The weight of `sigmaM`, in fixes. */
  sampleCount: number;
  /** Exponential moving average of the distance from the route, over RECENT_SAMPLE_COUNT fixes. */
  recentDistanceM: number;
}

export const INITIAL_ERROR_ESTIMATE: ErrorEstimate = {
  sigmaM: 6,
  sampleCount: 30,
  recentDistanceM: 5,
};

export function updateErrorEstimate(
  { sigmaM, sampleCount, recentDistanceM }: ErrorEstimate,
  distanceM: number
): ErrorEstimate {
  const varianceM2 =
    (sampleCount * sigmaM ** 2 + distanceM ** 2) / (sampleCount + 1);
  return {
    sigmaM: Math.max(MIN_SIGMA_M, Math.sqrt(varianceM2)),
    sampleCount: Math.min(MAX_SAMPLE_COUNT, sampleCount + 1),
    recentDistanceM:
      recentDistanceM + (distanceM - recentDistanceM) / RECENT_SAMPLE_COUNT,
  };
}
