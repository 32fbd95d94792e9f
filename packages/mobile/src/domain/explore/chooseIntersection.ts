// Decides which intersection or crossing to announce at a fix.

import {
  getDistanceM,
  type Intersection,
  type StreetMap,
} from '@shoreline/shared';
import type { LocationFix } from '../location/types';
import { getCourseDeg, isMovingToward } from './course';
import {
  findApproach,
  findCurrentIntersection,
  findEntryArm,
  getCurbDistanceM,
  isAhead,
  isAtIntersection,
  isMidBlock,
  listCrossingPoints,
} from './intersections';
import type { Announcement, ExploreState } from './types';

/** Added to the accuracy of the fix. It covers the lag of the fix and the whole sentence. */
const LEAD_DISTANCE_M = 14;
/** The same for a walker who is still at the previous street, or is hearing places. It covers only the names. */
export const MIN_LEAD_DISTANCE_M = 5;

/** Returns true when the walker has left `point`, so that a return to it is announced. The limit exceeds the lead by `accuracyM`, as hysteresis. */
export function hasLeftPoint(
  state: ExploreState,
  point: Intersection,
  fix: LocationFix
): boolean {
  return (
    getCurbDistanceM(point, fix) >= LEAD_DISTANCE_M + 2 * fix.accuracyM &&
    !isMovingToward(state.track, fix, point)
  );
}

/** A crossing counts as spoken when one of `spokenIntersections` has named its street. */
function isSpoken(state: ExploreState, point: Intersection): boolean {
  const [{ name }] = point.arms;
  return state.spokenIntersections.some(intersection =>
    isMidBlock(point)
      ? intersection.arms.some(arm => name === null || arm.name === name)
      : getDistanceM(intersection, point) === 0
  );
}

function getLeadDistanceM(state: ExploreState, fix: LocationFix): number {
  const isAtPrevious = state.spokenIntersections.some(intersection =>
    isAtIntersection(intersection, fix)
  );
  return isAtPrevious ? MIN_LEAD_DISTANCE_M : LEAD_DISTANCE_M;
}

/** Returns the announcement of the nearest unspoken point that the walker is moving toward. */
export function chooseIntersection(
  state: ExploreState,
  streets: StreetMap,
  fix: LocationFix,
  leadDistanceM = getLeadDistanceM(state, fix)
): Announcement | null {
  const courseDeg = getCourseDeg(state.track, fix.timestampMs);
  const next =
    courseDeg === null ? null : findApproach(streets, fix, courseDeg);
  const points = listCrossingPoints(
    streets,
    fix,
    fix.accuracyM + leadDistanceM,
    // A fix within its error of a street can belong to a walker on either sidewalk.
    next && next.distanceM >= fix.accuracyM ? [next.intersection] : []
  ).filter(point => isMovingToward(state.track, fix, point));

  for (const point of points) {
    // A crossing at a corner is announced as its intersection.
    const intersection =
      (isMidBlock(point) && findCurrentIntersection(streets, point)) || point;
    if (isSpoken(state, intersection)) continue;
    if (courseDeg === null) {
      if (isMidBlock(point)) continue;
      return { type: 'corner', intersection };
    }
    const entryArm = next && findEntryArm(intersection, next);
    const isOnOtherStreet =
      next?.entryArm &&
      !isMidBlock(intersection) &&
      !intersection.arms.some(({ name }) => name === next.entryArm?.name);
    if (isOnOtherStreet || !isAhead(point, fix, courseDeg)) continue;
    return {
      type: streets.crossings?.includes(intersection) ? 'crossing' : 'approach',
      intersection,
      entryArm,
      distanceM: getCurbDistanceM(point, fix),
      accuracyM: fix.accuracyM,
      mayHaveTurned: state.spokenIntersections.some(
        previous =>
          isAtIntersection(previous, fix, fix.accuracyM) &&
          !isAhead(previous, fix, courseDeg)
      ),
    };
  }
  return null;
}
