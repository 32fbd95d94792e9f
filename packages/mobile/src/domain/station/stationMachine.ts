// The steps through a station. No sensor can follow them, so the user's reports move the step index.
// docs/stations.md lists the rules.

import {
  getDistanceM,
  getSpokenStopName,
  isPathMapped,
  listOutageStepTypes,
  type ServiceAlert,
  type StationStep,
} from '@shoreline/shared';
import type { LocationFix } from '../location/types';
import { joinSentences } from '../speech/speechText';
import type { SpeechRequest } from '../speech/types';
import type { Transition } from '../transition';
import {
  formatGoal,
  formatIntroduction,
  formatNumberedStep,
  formatOutageNotice,
} from './formatSteps';
import type {
  StationArea,
  StationCommand,
  StationEffect,
  StationEvent,
  StationPlan,
  StationState,
} from './types';

type StationTransition = Transition<StationState, StationEffect>;

export const STATION_KEY_PREFIX = 'station.';
export const STEP_SPEECH_KEY = `${STATION_KEY_PREFIX}step`;
const SPEECH_TTL_MS = 90_000;
/** A second Next within this time is a double press, which would skip a step unheard. */
const DEBOUNCE_MS = 1000;
/** A less accurate fix can come from Wi-Fi inside the station. */
const MAX_OUTDOOR_ACCURACY_M = 20;

export function createStationState(plan: StationPlan): StationState {
  return { ...plan, stepIndex: 0, changedAtMs: null, isAnnounced: false };
}

export function isFinished({ path, stepIndex }: StationState): boolean {
  return stepIndex >= path.steps.length;
}

/** These commands also apply to a finished path. */
export function isBackwardCommand(command: StationCommand): boolean {
  return command === 'previousRequested' || command === 'reopened';
}

export function createStationSpeech(text: string): SpeechRequest {
  const key = `${STATION_KEY_PREFIX}notice`;
  return { text, key, priority: 'alert', ttlMs: SPEECH_TTL_MS };
}

function speakStep(
  state: StationState,
  { format }: StationEvent,
  prefix?: string
): StationTransition {
  const text = joinSentences([
    prefix,
    formatNumberedStep(state, state.stepIndex, format),
  ]);
  const request = {
    ...createStationSpeech(text),
    key: STEP_SPEECH_KEY,
    interruptsSameKey: true,
  };
  return {
    state: { ...state, isAnnounced: true },
    effects: [{ type: 'speak', request }],
  };
}

function createSpeechEffects(
  text: string | null,
  priority: SpeechRequest['priority'] = 'alert'
): StationEffect[] {
  if (!text) return [];
  return [
    { type: 'speak', request: { ...createStationSpeech(text), priority } },
  ];
}

function finishPath(
  state: StationState,
  text: string | null
): StationTransition {
  return {
    state: { ...state, stepIndex: state.path.steps.length },
    effects: [...createSpeechEffects(text), { type: 'reportCompletion' }],
  };
}

function moveToStep(
  previous: StationState,
  stepIndex: number,
  event: StationEvent
): StationTransition {
  const { format, nowMs } = event;
  const state = {
    ...previous,
    stepIndex: Math.max(0, stepIndex),
    changedAtMs: nowMs,
  };
  if (stepIndex < 0)
    return speakStep(state, event, format.t('station.speech.firstStep'));
  if (!isFinished(state)) return speakStep(state, event);
  return finishPath(
    state,
    state.path.type === 'leave'
      ? format.t('station.speech.outside')
      : format.t('station.speech.onPlatform', {
          goal: formatGoal(state, format),
        })
  );
}

function isBeyondArea({ center, radiusM }: StationArea, fix: LocationFix) {
  return getDistanceM(center, fix) - fix.accuracyM > radiusM;
}

/** The way out can end too early, by one Next too many or by a signal on the stairs. Only a later fix beyond the station rules that out. */
export function canReopenExit(
  state: StationState,
  lastFix: LocationFix | null
): boolean {
  const { area, changedAtMs, path } = state;
  if (!area || !isPathMapped(path) || !isFinished(state)) return false;
  return (
    !lastFix ||
    lastFix.timestampMs < (changedAtMs ?? 0) ||
    !isBeyondArea(area, lastFix)
  );
}

/** The return of the signal counts only for a user who ignores the steps, since it can precede the last stairs. */
export function isOutside(
  { area, changedAtMs }: Pick<StationState, 'area' | 'changedAtMs'>,
  fix: LocationFix
): boolean {
  if (!area || fix.accuracyM > MAX_OUTDOOR_ACCURACY_M) return false;
  return (!area.hasSignal && changedAtMs === null) || isBeyondArea(area, fix);
}

function announcePath(
  state: StationState,
  event: StationEvent
): StationTransition {
  const { format, hasCane } = event;
  const name = getSpokenStopName(state.path.station);
  return speakStep(
    state,
    event,
    state.changedAtMs === null
      ? formatIntroduction(state, hasCane, format)
      : format.t('station.speech.resumed', { name })
  );
}

function speakNotice(
  state: StationState,
  name: 'platformChanged' | 'boardingAssumed',
  { format }: StationEvent
): StationTransition {
  const text = format.t(`station.speech.${name}`);
  return { state, effects: createSpeechEffects(text) };
}

/** Marks the steps of outages that began after planning. Until the path is announced, its introduction gives the notice. */
function applyOutages(
  state: StationState,
  alerts: ServiceAlert[],
  { format }: StationEvent
): StationTransition {
  const { path, stepIndex, isAnnounced } = state;
  const steps = path.steps.map(step => {
    const outage = alerts.find(
      alert =>
        alert.stopIds?.includes(path.platformId) &&
        listOutageStepTypes(alert).includes(step.type)
    );
    return outage && !step.outageHeader
      ? { ...step, outageHeader: outage.header }
      : step;
  });
  const isChanged = (step: StationStep) => !path.steps.includes(step);
  if (!steps.some(isChanged)) return { state, effects: [] };
  const notice = formatOutageNotice(
    { ...path, steps: steps.slice(stepIndex).filter(isChanged) },
    format
  );
  return {
    state: { ...state, path: { ...path, steps } },
    // A higher priority would interrupt the service alert itself.
    effects: isAnnounced ? createSpeechEffects(notice, 'status') : [],
  };
}

export function reduceStation(
  state: StationState,
  event: StationEvent
): StationTransition {
  const { stepIndex, changedAtMs, path } = state;
  const unchanged = { state, effects: [] };
  if (event.type === 'platformChanged')
    return speakNotice(
      { ...state, path: { ...path, steps: [] } },
      event.type,
      event
    );
  if (event.type === 'previousRequested')
    return moveToStep(state, stepIndex - 1, event);
  if (event.type === 'reopened')
    return moveToStep(state, Math.min(stepIndex, path.steps.length - 1), event);
  if (isFinished(state)) return unchanged;

  switch (event.type) {
    case 'announcementDue':
      return announcePath(state, event);
    case 'alertsReceived':
      return applyOutages(state, event.alerts, event);
    case 'boardingAssumed':
      return speakNotice({ ...state, isAnnounced: false }, event.type, event);
    case 'repeatRequested':
      return speakStep(state, event);
    case 'nextRequested':
      return changedAtMs !== null &&
        Math.abs(event.nowMs - changedAtMs) < DEBOUNCE_MS
        ? speakStep(state, event)
        : moveToStep(state, stepIndex + 1, event);
    case 'endReported':
      return moveToStep(state, path.steps.length, event);
    case 'fixReceived':
      if (!isOutside(state, event.fix)) return unchanged;
      return finishPath(
        state,
        state.isAnnounced ? event.format.t('station.speech.surfaced') : null
      );
  }
}
