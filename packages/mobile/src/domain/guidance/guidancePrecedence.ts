import type { GuidanceState } from './types';
import { getWaypoints } from './waypoints';

/** An announcement that starts farther away ends before the prompt at 30 m. */
const MUTED_BEFORE_WAYPOINT_M = 40;
/** The estimate can be ahead of a walker who is still in the road. */
const MUTED_AFTER_WAYPOINT_M = 8;

/** Returns true near a turn, crossing, staircase or the destination, and while the walker is finding the route. */
export function hasGuidancePrecedence({
  status,
  route,
  progressM,
}: Pick<GuidanceState, 'status' | 'route' | 'progressM'>): boolean {
  if (status === 'paused' || status === 'arrived') return false;
  if (status !== 'guiding') return true;
  return getWaypoints(route).some(
    ({ offsetM, endOffsetM }) =>
      progressM >= offsetM - MUTED_BEFORE_WAYPOINT_M &&
      progressM <= endOffsetM + MUTED_AFTER_WAYPOINT_M
  );
}
