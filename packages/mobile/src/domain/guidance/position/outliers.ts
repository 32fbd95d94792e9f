// The outlier stage. It rejects position jumps before the filter, and does not depend on the route.

import { getPlaneDistanceM, type PlanePoint } from '@shoreline/shared';

const MAX_WALKING_SPEED_MPS = 2.5;
const JUMP_TOLERANCE_M = 8;
/** A jump that persists for this long is accepted as a relocation. */
const MAX_JUMP_DURATION_SEC = 9;

export interface FixHistory {
  /** The last accepted fix. */
  point: PlanePoint;
  timestampMs: number;
  /** The last fix, when it was rejected. */
  outlierPoint: PlanePoint | null;
}

export function classifyFix(
  history: FixHistory,
  point: PlanePoint,
  timestampMs: number
): 'inlier' | 'outlier' | 'relocation' {
  const elapsedSec = (timestampMs - history.timestampMs) / 1000;
  const continuesJump =
    history.outlierPoint !== null &&
    getPlaneDistanceM(history.outlierPoint, point) <= JUMP_TOLERANCE_M;
  // A fix near outlierPoint is still an outlier, even when the walkable distance has grown to include it.
  const walkableM = MAX_WALKING_SPEED_MPS * (continuesJump ? 1 : elapsedSec);
  if (getPlaneDistanceM(history.point, point) <= walkableM + JUMP_TOLERANCE_M) {
    return 'inlier';
  }
  return elapsedSec < MAX_JUMP_DURATION_SEC ? 'outlier' : 'relocation';
}
