// Explore mode: its announcements, the state of the GPS signal, and the automatic switch-off.

import {
  checkFixTimeout,
  createGpsHealth,
  recordFixAccuracy,
} from '../guidance/position/gpsHealth';
import { INITIAL_COURSE_TRACK, updateCourseTrack } from './course';
import type { LocationFix } from '../location/types';
import type { Transition } from '../transition';
import {
  ANNOUNCEMENT_RADIUS_M,
  chooseAnnouncement,
  isPlaceSuppressed,
} from './announcements';
import { chooseIntersection, MIN_LEAD_DISTANCE_M } from './chooseIntersection';
import { createMovement, updateMovement } from './movement';
import type {
  Announcement,
  AnnouncementContext,
  ExploreEffect,
  ExploreEvent,
  ExploreState,
  SwitchOffCause,
  Update,
} from './types';

const INACTIVITY_TIMEOUT_MS = 60 * 60_000;
const MAX_FIX_AGE_MS = 8000;
/** A faster user is in a vehicle. */
const MAX_PEDESTRIAN_SPEED_MPS = 5;

export const INITIAL_EXPLORE_STATE: ExploreState = {
  isEnabled: false,
  wasEnabled: false,
  enabledAtMs: 0,
  switchOffCause: null,
  movement: createMovement(null, 0),
  track: INITIAL_COURSE_TRACK,
  gps: createGpsHealth(0),
  hasWarnedOfGps: false,
  announcement: null,
  lastSpeechEndedAtMs: null,
  spokenAtMsByPlaceId: {},
  pendingPlaceIds: [],
  spokenIntersections: [],
};

/** Returns true when `fix` cannot tell whether a place is within the announcement radius. */
export function isWeakFix({ accuracyM }: LocationFix): boolean {
  return accuracyM > ANNOUNCEMENT_RADIUS_M;
}

function enableExplore(update: Update): void {
  const { isEnabled, spokenAtMsByPlaceId } = update.state;
  if (isEnabled) return;
  update.state = {
    ...INITIAL_EXPLORE_STATE,
    isEnabled: true,
    wasEnabled: true,
    movement: createMovement(null, update.nowMs),
    gps: createGpsHealth(update.nowMs),
    enabledAtMs: update.nowMs,
    spokenAtMsByPlaceId,
  };
}

function disableExplore(
  { state, effects }: Update,
  cause?: SwitchOffCause
): void {
  if (!state.wasEnabled) return;
  state.isEnabled = false;
  state.wasEnabled = false;
  state.switchOffCause = cause ?? null;
  state.track = INITIAL_COURSE_TRACK;
  if (state.announcement) effects.push({ type: 'cancelAnnouncement' });
  if (cause) effects.push({ type: 'announceSwitchOff', cause });
}

function startAnnouncement(
  { state, effects }: Update,
  announcement: Announcement
): void {
  state.announcement = announcement;
  effects.push({ type: 'announce', announcement });
}

function endAnnouncement({ state, nowMs }: Update, wasSpoken: boolean): void {
  const { announcement } = state;
  state.announcement = null;
  state.lastSpeechEndedAtMs = nowMs;
  if (!announcement || !wasSpoken) return;
  if (announcement.type === 'gps') {
    state.hasWarnedOfGps = announcement.quality !== 'good';
  } else if (announcement.type === 'places') {
    const { places, omittedPlaces } = announcement;
    // Expired entries are removed only here, because each change is a storage write.
    state.spokenAtMsByPlaceId = Object.fromEntries([
      ...Object.entries(state.spokenAtMsByPlaceId).filter(([id]) =>
        isPlaceSuppressed(state, id)
      ),
      ...places.map(({ id }) => [id, nowMs] as const),
    ]);
    state.pendingPlaceIds = state.pendingPlaceIds.filter(
      id => ![...places, ...omittedPlaces].some(place => place.id === id)
    );
  } else {
    state.spokenIntersections = [
      ...state.spokenIntersections,
      announcement.intersection,
    ];
  }
}

function handleFix(update: Update, context: AnnouncementContext): void {
  const { state, nowMs } = update;
  const { fix, streets } = context;
  if (nowMs - fix.timestampMs > MAX_FIX_AGE_MS) return;
  state.gps = recordFixAccuracy(state.gps, fix.accuracyM, nowMs);
  state.movement = updateMovement(state.movement, fix, nowMs);
  if (isWeakFix(fix)) return;

  state.track = updateCourseTrack(state.track, fix);
  if ((fix.speedMps ?? 0) > MAX_PEDESTRIAN_SPEED_MPS) {
    state.pendingPlaceIds = [];
    return;
  }
  if (
    state.announcement?.type === 'places' &&
    streets &&
    chooseIntersection(state, streets, fix, MIN_LEAD_DISTANCE_M)
  ) {
    // The places stay pending, and the next fix announces the intersection.
    state.announcement = null;
    update.effects.push({ type: 'cancelAnnouncement' });
    return;
  }
  const announcement = chooseAnnouncement(update, context);
  if (announcement) startAnnouncement(update, announcement);
}

function handleTick(update: Update, canReportGps: boolean): void {
  const { state, nowMs } = update;
  if (nowMs - state.movement.lastMovedAtMs >= INACTIVITY_TIMEOUT_MS) {
    const hasSignal = state.gps.quality === 'good';
    disableExplore(update, hasSignal ? 'inactivity' : 'noSignal');
    return;
  }
  state.gps = checkFixTimeout(state.gps, nowMs);
  const { quality } = state.gps;
  const hasChanged = (quality !== 'good') !== state.hasWarnedOfGps;
  if (hasChanged && canReportGps && !state.announcement)
    startAnnouncement(update, { type: 'gps', quality });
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
    case 'launched':
      disableExplore(update, 'restart');
      break;
    case 'enabled':
      enableExplore(update);
      break;
    case 'disabled':
      disableExplore(update, event.cause);
      break;
    case 'fixReceived':
      if (state.isEnabled) handleFix(update, event);
      break;
    case 'announcementEnded':
      endAnnouncement(update, event.wasSpoken);
      break;
    case 'otherSpeechEnded':
      update.state.lastSpeechEndedAtMs = event.nowMs;
      break;
    case 'tick':
      if (state.isEnabled) handleTick(update, event.canReportGps);
      break;
  }
  return { state: update.state, effects: update.effects };
}
