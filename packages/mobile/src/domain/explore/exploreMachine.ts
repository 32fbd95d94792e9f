// Explore mode: which place to announce and when, and the automatic switch-off.

import type { Place, Verbosity } from '@shoreline/shared';
import { getHeadingDeg } from '../location/heading';
import type { LocationFix } from '../location/types';
import type { Transition } from '../transition';
import { choosePlace } from './choosePlace';
import { createMovement, updateMovement, type Movement } from './movement';
import { listNearbyPlaces, type NearbyPlace } from './nearbyPlaces';

export const ANNOUNCEMENT_RADIUS_M = 30;
const SUPPRESSION_DURATION_MS = 10 * 60_000;
const INACTIVITY_TIMEOUT_MS = 60 * 60_000;
const MAX_FIX_AGE_MS = 5000;
/** A faster user is in a vehicle. */
const MAX_PEDESTRIAN_SPEED_MPS = 5;
/** A walker who stops may be listening to traffic at a curb. */
const MAX_STATIONARY_ANNOUNCEMENT_COUNT = 2;
/** The minimum interval after any utterance, which keeps traffic audible. */
const SPEECH_GAP_MS: Record<Verbosity, number> = {
  brief: 8000,
  normal: 5000,
  detailed: 3000,
};

export interface ExploreState {
  isEnabled: boolean;
  movement: Movement;
  /** The last known course. It is retained while stationary, so that a passed place remains excluded. */
  courseDeg: number | null;
  stationaryAnnouncementCount: number;
  /** The place that is being spoken. */
  currentPlace: NearbyPlace | null;
  lastSpeechEndedAtMs: number | null;
  spokenPlaces: { placeId: string; spokenAtMs: number }[];
}

export interface AnnouncementContext {
  fix: LocationFix;
  headingDeg: number | null;
  /** The prefetched places in the selected categories. */
  places: Place[];
  /** True while other speech, guidance or a ride has precedence. */
  isMuted: boolean;
  verbosity: Verbosity;
}

export type SwitchOffCause =
  'inactivity' | 'signOut' | 'subscription' | 'location';

export type ExploreEvent = { nowMs: number } & (
  | { type: 'enabled' }
  /** `cause` is absent when the user turns Explore off. */
  | { type: 'disabled'; cause?: SwitchOffCause }
  | ({ type: 'fixReceived' } & AnnouncementContext)
  | { type: 'announcementEnded'; wasSpoken: boolean }
  | { type: 'otherSpeechEnded' }
  | { type: 'tick' }
);

export type ExploreEffect =
  | { type: 'announcePlace'; place: NearbyPlace; headingDeg: number | null }
  | { type: 'cancelAnnouncement' }
  | { type: 'announceSwitchOff'; cause: SwitchOffCause };

/** The transition under construction. `state` is a shallow copy. */
interface Update extends Transition<ExploreState, ExploreEffect> {
  nowMs: number;
}

export const INITIAL_EXPLORE_STATE: ExploreState = {
  isEnabled: false,
  movement: createMovement(null, 0),
  courseDeg: null,
  stationaryAnnouncementCount: 0,
  currentPlace: null,
  lastSpeechEndedAtMs: null,
  spokenPlaces: [],
};

function expireSuppressions({ state, nowMs }: Update): void {
  const suppressedPlaces = state.spokenPlaces.filter(
    ({ spokenAtMs }) => nowMs - spokenAtMs < SUPPRESSION_DURATION_MS
  );
  // A new array is written to storage, even when it has the same items.
  if (suppressedPlaces.length < state.spokenPlaces.length)
    state.spokenPlaces = suppressedPlaces;
}

function enableExplore(update: Update): void {
  const { isEnabled, spokenPlaces } = update.state;
  if (isEnabled) return;
  update.state = {
    ...INITIAL_EXPLORE_STATE,
    isEnabled: true,
    movement: createMovement(null, update.nowMs),
    spokenPlaces,
  };
  expireSuppressions(update);
}

function disableExplore(
  { state, effects }: Update,
  cause?: SwitchOffCause
): void {
  if (!state.isEnabled) return;
  state.isEnabled = false;
  if (state.currentPlace) effects.push({ type: 'cancelAnnouncement' });
  if (cause) effects.push({ type: 'announceSwitchOff', cause });
}

function trackMovement(update: Update, fix: LocationFix): void {
  const { state, nowMs } = update;
  const courseDeg = getHeadingDeg(fix, null, nowMs);
  state.movement = updateMovement(state.movement, fix, nowMs);
  // Displacement covers a receiver that reports no speed or course.
  if (courseDeg === null && state.movement.lastMovedAtMs !== nowMs) return;
  state.courseDeg = courseDeg ?? state.courseDeg;
  state.stationaryAnnouncementCount = 0;
  // Suppression expires only on movement, so a place is not repeated to a stationary user.
  expireSuppressions(update);
}

function isFixUsable(
  { accuracyM, speedMps, timestampMs }: LocationFix,
  nowMs: number
): boolean {
  return (
    accuracyM <= ANNOUNCEMENT_RADIUS_M &&
    (speedMps ?? 0) <= MAX_PEDESTRIAN_SPEED_MPS &&
    nowMs - timestampMs <= MAX_FIX_AGE_MS
  );
}

function canAnnounce(
  { state, nowMs }: Update,
  { fix, isMuted, verbosity }: AnnouncementContext
): boolean {
  return (
    !isMuted &&
    !state.currentPlace &&
    state.stationaryAnnouncementCount < MAX_STATIONARY_ANNOUNCEMENT_COUNT &&
    nowMs - (state.lastSpeechEndedAtMs ?? -Infinity) >=
      SPEECH_GAP_MS[verbosity] &&
    isFixUsable(fix, nowMs)
  );
}

function announceNextPlace(
  { state, effects }: Update,
  { fix, headingDeg, places }: AnnouncementContext
): void {
  const suppressedIds = new Set(
    state.spokenPlaces.map(({ placeId }) => placeId)
  );
  const candidates = listNearbyPlaces(
    places,
    fix,
    ANNOUNCEMENT_RADIUS_M
  ).filter(({ id }) => !suppressedIds.has(id));
  const place = choosePlace(candidates, state.courseDeg, headingDeg);
  if (!place) return;
  state.currentPlace = place;
  effects.push({ type: 'announcePlace', place, headingDeg });
}

function endAnnouncement({ state, nowMs }: Update, wasSpoken: boolean): void {
  if (state.currentPlace && wasSpoken) {
    state.spokenPlaces = [
      ...state.spokenPlaces,
      { placeId: state.currentPlace.id, spokenAtMs: nowMs },
    ];
    state.stationaryAnnouncementCount += 1;
  }
  state.currentPlace = null;
  state.lastSpeechEndedAtMs = nowMs;
}

export function reduceExplore(
  state: ExploreState,
  event: ExploreEvent
): Transition<ExploreState, ExploreEffect> {
  const update: Update = {
    state: { ...state },
    effects: [],
    nowMs: event.nowMs,
  };
  switch (event.type) {
    case 'enabled':
      enableExplore(update);
      break;
    case 'disabled':
      disableExplore(update, event.cause);
      break;
    case 'fixReceived':
      if (!state.isEnabled) break;
      trackMovement(update, event.fix);
      if (canAnnounce(update, event)) announceNextPlace(update, event);
      break;
    case 'announcementEnded':
      endAnnouncement(update, event.wasSpoken);
      break;
    case 'otherSpeechEnded':
      update.state.lastSpeechEndedAtMs = event.nowMs;
      break;
    case 'tick':
      if (event.nowMs - state.movement.lastMovedAtMs >= INACTIVITY_TIMEOUT_MS)
        disableExplore(update, 'inactivity');
      break;
  }
  return { state: update.state, effects: update.effects };
}
