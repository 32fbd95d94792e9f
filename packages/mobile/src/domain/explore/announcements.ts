// Decides what Explore says at a fix: the intersection ahead, nothing at a crossing, or else places.

import type { StreetMap, Verbosity } from '@shoreline/shared';
import { chooseIntersection, hasLeftPoint } from './chooseIntersection';
import { choosePlaces } from './choosePlaces';
import { getCourseDeg } from './course';
import { isFacingAwayFromStreets, listCrossingPoints } from './intersections';
import {
  listNearbyPlaces,
  listWithinRadius,
  type NearbyPlace,
} from './nearbyPlaces';
import type {
  Announcement,
  AnnouncementContext,
  ExploreState,
  Update,
} from './types';

export const ANNOUNCEMENT_RADIUS_M = 30;
const SUPPRESSION_DURATION_MS = 10 * 60_000;
/** A pending place beyond this distance is omitted. One that was held back at a curb is still within it on the far side. */
const MAX_PENDING_DISTANCE_M = 2 * ANNOUNCEMENT_RADIUS_M;
/** The distance walked between the measurement of a fix and its delivery. */
const FIX_LAG_M = 3;
/** A longer stop is not a wait to cross: for a cycle of traffic lights, and for a gap in traffic. */
const MAX_SIGNAL_WAIT_MS = 150_000;
const MAX_GAP_WAIT_MS = 30_000;
/** The minimum interval between any utterance and the next places, which keeps traffic audible. */
const SPEECH_GAP_MS: Record<Verbosity, number> = {
  brief: 8000,
  normal: 3000,
  detailed: 2000,
};

/** Suppression is measured up to the last step, so a place is not repeated to a stationary user. */
export function isPlaceSuppressed(
  { enabledAtMs, spokenAtMsByPlaceId, track }: ExploreState,
  placeId: string
): boolean {
  const lastStepAtMs = track.course?.measuredAtMs ?? enabledAtMs;
  const spokenAtMs = spokenAtMsByPlaceId[placeId] ?? -Infinity;
  return lastStepAtMs - spokenAtMs < SUPPRESSION_DURATION_MS;
}

/** Returns the places that are in range or already pending, nearest first. */
function listPendingPlaces(
  state: ExploreState,
  { fix, places }: AnnouncementContext
): NearbyPlace[] {
  const pendingIds = new Set(state.pendingPlaceIds);
  for (const { id } of listWithinRadius(places, fix, ANNOUNCEMENT_RADIUS_M))
    if (!isPlaceSuppressed(state, id)) pendingIds.add(id);
  const pendingPlaces = places.filter(({ id }) => pendingIds.has(id));
  return listNearbyPlaces(pendingPlaces, fix, Infinity);
}

/** Returns true when the walker can be at a curb or in the road. */
function canBeCrossing(
  { state, nowMs }: Update,
  streets: StreetMap,
  { fix, headingDeg }: AnnouncementContext
): boolean {
  const points = listCrossingPoints(streets, fix, fix.accuracyM + FIX_LAG_M);
  const maxWaitMs = points.some(point => point.hasTrafficLights)
    ? MAX_SIGNAL_WAIT_MS
    : MAX_GAP_WAIT_MS;
  const courseDeg = getCourseDeg(state.track, nowMs, maxWaitMs);
  return (
    points.length > 0 &&
    courseDeg !== null &&
    !isFacingAwayFromStreets(streets, fix, courseDeg, headingDeg ?? courseDeg)
  );
}

export function chooseAnnouncement(
  update: Update,
  context: AnnouncementContext
): Announcement | null {
  const { state, nowMs } = update;
  const { fix, streets, verbosity } = context;
  const pendingPlaces = listPendingPlaces(state, context);
  state.pendingPlaceIds = pendingPlaces.map(({ id }) => id);
  state.spokenIntersections = state.spokenIntersections.filter(
    intersection => !hasLeftPoint(state, intersection, fix)
  );
  if (state.announcement || context.isMuted) return null;

  if (streets) {
    const announcement = chooseIntersection(state, streets, fix);
    if (announcement || canBeCrossing(update, streets, context))
      return announcement;
  }

  const silenceMs = nowMs - (state.lastSpeechEndedAtMs ?? -Infinity);
  if (silenceMs < SPEECH_GAP_MS[verbosity] || pendingPlaces.length === 0)
    return null;
  const headingDeg = context.headingDeg ?? getCourseDeg(state.track, nowMs);
  const candidates = listWithinRadius(
    pendingPlaces,
    fix,
    MAX_PENDING_DISTANCE_M
  );
  return {
    type: 'places',
    places: choosePlaces(candidates, headingDeg, verbosity),
    omittedPlaces: pendingPlaces.filter(place => !candidates.includes(place)),
    headingDeg,
  };
}
