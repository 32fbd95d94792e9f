// Decides what Explore says at a fix: the intersection ahead, nothing at a crossing, or else places.

import {
  getBearingDeg,
  getDistanceM,
  getTurnAngleDeg,
  type Intersection,
  type StreetMap,
  type Verbosity,
} from '@shoreline/shared';
import { getCourseDeg } from '../location/course';
import type { LocationFix } from '../location/types';
import { choosePlaces } from './choosePlaces';
import {
  findApproach,
  findCurrentIntersection,
  findNearestIntersection,
  getCurbDistanceM,
  isAtIntersection,
  isMidBlock,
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
      !state.spokenPlaces.some(({ placeId }) => placeId === id)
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

function chooseIntersection(
  update: Update,
  streets: StreetMap,
  fix: LocationFix,
  courseDeg: number | null
): Announcement | null {
  const approach =
    courseDeg === null ? null : findApproach(streets, fix, courseDeg);
  const intersection = findCurrentIntersection(streets, fix);
  if (intersection && intersection !== approach?.intersection) {
    return isBehind(intersection, fix, courseDeg) ||
      isSpoken(update, intersection)
      ? null
      : { type: 'corner', intersection };
  }
  const isDue =
    approach &&
    approach.distanceM <= APPROACH_DISTANCE_M &&
    !isSpoken(update, approach.intersection);
  return isDue ? { type: 'approach', ...approach } : null;
}

/** Returns true when the walker can be at a curb or in the road. */
function canBeCrossing(
  { state }: Update,
  streets: StreetMap,
  fix: LocationFix,
  courseDeg: number
): boolean {
  const nearest = findNearestIntersection(streets, fix);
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
    const announcement = chooseIntersection(update, streets, fix, courseDeg);
    if (announcement) return announcement;
    // A user without a course has stood for longer than any wait at a curb.
    if (courseDeg !== null && canBeCrossing(update, streets, fix, courseDeg))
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
