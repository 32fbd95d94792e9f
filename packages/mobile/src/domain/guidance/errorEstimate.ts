// Measures GPS error as the distance of fixes from the route, because the reported accuracy is unreliable downtown.

const MIN_SIGMA_M = 2.5;
const MAX_SAMPLE_COUNT = 180;

export interface ErrorEstimate {
  /** Standard deviation per axis. */
  sigmaM: number;
  /** The weight of `sigmaM`, in fixes. */
  sampleCount: number;
}

export const INITIAL_ERROR_ESTIMATE: ErrorEstimate = {
  sigmaM: 6,
  sampleCount: 30,
};

export function updateErrorEstimate(
  { sigmaM, sampleCount }: ErrorEstimate,
  distanceM: number
): ErrorEstimate {
  const varianceM2 =
    (sampleCount * sigmaM ** 2 + distanceM ** 2) / (sampleCount + 1);
  return {
    sigmaM: Math.max(MIN_SIGMA_M, Math.sqrt(varianceM2)),
    sampleCount: Math.min(MAX_SAMPLE_COUNT, sampleCount + 1),
  };
}
