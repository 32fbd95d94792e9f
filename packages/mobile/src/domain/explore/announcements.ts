// Decides what Explore says at a fix: the intersection ahead, nothing at a crossing, or else places.

import {
  getBearingDeg,
  getDistanceM,
  getTurnAngleDeg,
  type Intersection,
  type StreetMap,
  type Verbosity,
} from '@shoreline/shared';
import {
  getCourseDeg,
  getWalkingCourseDeg,
  isMovingToward,
} from '../location/course';
import type { LocationFix } from '../location/types';
import { choosePlaces } from './choosePlaces';
import {
  findApproach,
  findNearestIntersection,
  getCurbDistanceM,
  isAtIntersection,
  isMidBlock,
  isOnCourse,
  type Approach,
} from './intersections';
import { listNearbyPlaces, type NearbyPlace } from './nearbyPlaces';
import type { Announcement, AnnouncementContext, Update } from './types';

export const ANNOUNCEMENT_RADIUS_M = 30;
/** A pending place beyond this distance is omitted. The margin over the radius absorbs GPS jitter. */
const MAX_PENDING_DISTANCE_M = 40;
/** Covers the sentence, the lag of a fix and its error, so that the speech ends before the curb. */
const APPROACH_DISTANCE_M = 25;
/** An intersection is announced again after the walker has been this far from it. */
const INTERSECTION_RESET_DISTANCE_M = 60;
/** The minimum interval between any utterance and the next places, which keeps traffic audible. */
const SPEECH_GAP_MS: Record<Verbosity, number> = {
  brief: 8000,
  normal: 3000,
  detailed: 2000,
};

/** Returns the places that wait for an announcement, and counts those that have gone out of range. */
function updatePendingPlaces(
  { state }: Update,
  { fix, places }: AnnouncementContext
): NearbyPlace[] {
  const pendingPlaces = listNearbyPlaces(
    places,
    fix,
    MAX_PENDING_DISTANCE_M
  ).filter(
    ({ id, distanceM }) =>
      (distanceM <= ANNOUNCEMENT_RADIUS_M ||
        state.pendingPlaceIds.includes(id)) &&
      !(id in state.spokenAtMsByPlaceId)
  );
  const pendingIds = pendingPlaces.map(({ id }) => id);
  // A place that is no longer in `places` was filtered out, not omitted.
  state.omittedCount += state.pendingPlaceIds.filter(
    id => !pendingIds.includes(id) && places.some(place => place.id === id)
  ).length;
  state.pendingPlaceIds = pendingIds;
  return pendingPlaces;
}

function isSpoken({ state }: Update, intersection: Intersection): boolean {
  const { arms } = intersection;
  // A street between intersections has no fixed position, so its name identifies it.
  return state.spokenIntersections.some(spoken =>
    isMidBlock(intersection)
      ? spoken.arms.some(({ name }) => name === arms[0].name)
      : getDistanceM(spoken, intersection) === 0
  );
}

function isBehind(
  intersection: Intersection,
  fix: LocationFix,
  courseDeg: number | null
): boolean {
  const bearingDeg = getBearingDeg(fix, intersection);
  return Math.abs(getTurnAngleDeg(courseDeg ?? bearingDeg, bearingDeg)) > 90;
}

function isApproachDue(
  update: Update,
  { intersection, distanceM }: Approach,
  fix: LocationFix
): boolean {
  // A fix within its error of a street can belong to a walker on either sidewalk.
  const minDistanceM = isMidBlock(intersection) ? fix.accuracyM : 0;
  return (
    distanceM >= minDistanceM &&
    distanceM <= APPROACH_DISTANCE_M &&
    !isSpoken(update, intersection) &&
    isMovingToward(update.state.track, fix, intersection)
  );
}

/** In order of precedence: the corner that the user is at, the end of the block, and another intersection on the course. */
function chooseIntersection(
  update: Update,
  streets: StreetMap,
  fix: LocationFix,
  nearest: Intersection | null
): Announcement | null {
  const { state, nowMs } = update;
  const courseDeg = getWalkingCourseDeg(state.track, fix);
  const approach =
    courseDeg === null ? null : findApproach(streets, fix, courseDeg);
  const corner: Announcement | null =
    nearest && !isSpoken(update, nearest)
      ? { type: 'corner', intersection: nearest }
      : null;
  const unmatched = nearest === approach?.intersection ? null : nearest;
  if (
    unmatched &&
    isAtIntersection(unmatched, fix) &&
    !isBehind(unmatched, fix, getCourseDeg(state.track, nowMs))
  )
    return corner;
  if (approach && isApproachDue(update, approach, fix))
    return { type: 'approach', ...approach };
  const isCornerDue =
    unmatched &&
    courseDeg !== null &&
    getCurbDistanceM(unmatched, fix) <= APPROACH_DISTANCE_M &&
    isOnCourse(unmatched, fix, courseDeg);
  return isCornerDue ? corner : null;
}

/** Returns true when the walker can be at a curb or in the road. */
function canBeCrossing(
  { state }: Update,
  nearest: Intersection | null,
  fix: LocationFix,
  courseDeg: number
): boolean {
  return state.spokenIntersections.concat(nearest ?? []).some(intersection => {
    // An error margin on both sides of every minor junction would leave a dense street no time for its places.
    const hasMargin =
      intersection.hasTrafficLights || !isBehind(intersection, fix, courseDeg);
    return isAtIntersection(intersection, fix, hasMargin ? fix.accuracyM : 0);
  });
}

export function chooseAnnouncement(
  update: Update,
  context: AnnouncementContext
): Announcement | null {
  const { state, nowMs } = update;
  const { fix, streets, verbosity } = context;
  // A place that goes out of range while it is being named is not omitted.
  if (state.announcement) return null;
  const pendingPlaces = updatePendingPlaces(update, context);
  state.spokenIntersections = state.spokenIntersections.filter(
    spoken => getCurbDistanceM(spoken, fix) < INTERSECTION_RESET_DISTANCE_M
  );
  if (context.isMuted) return null;

  const courseDeg = getCourseDeg(state.track, nowMs);
  if (streets) {
    const nearest = findNearestIntersection(streets, fix);
    const announcement = chooseIntersection(update, streets, fix, nearest);
    if (announcement) return announcement;
    // A user without a course has stood for longer than any wait at a curb.
    if (courseDeg !== null && canBeCrossing(update, nearest, fix, courseDeg))
      return null;
  }

  const silenceMs = nowMs - (state.lastSpeechEndedAtMs ?? -Infinity);
  const { omittedCount } = state;
  if (
    silenceMs < SPEECH_GAP_MS[verbosity] ||
    pendingPlaces.length + omittedCount === 0
  )
    return null;
  const headingDeg = context.headingDeg ?? courseDeg;
  const places = choosePlaces(pendingPlaces, headingDeg, verbosity);
  return { type: 'places', places, headingDeg, omittedCount };
}
