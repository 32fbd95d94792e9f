// Warns during a journey when the phone may stop guiding.

import { selectIsVisible, tickReceived } from '../../core/device/slice';
import { waitForState } from '../../core/observeState';
import { sessionEnded } from '../../core/session/slice';
import { utteranceEnded } from '../../core/speech/slice';
import { speakText } from '../../core/speech/thunks';
import { playVibrationCue } from '../../features/cane/thunks';
import {
  journeyStarted,
  selectIsJourneyActive,
  selectJourneyStatus,
} from '../../features/journey/slice';
import type { AppThunk, ListenerContext } from '../../types';

/** A warning is queued once, so its TTL must exceed a long sequence of guidance prompts. */
const WARNING_TTL_MS = 60_000;
/** An app that the user launches becomes visible within this time. */
const VISIBILITY_TIMEOUT_MS = 3000;
const BATTERY_CHECK_INTERVAL_MS = 60_000;
/** Each level is announced once per journey. */
const LOW_BATTERY_LEVELS_PCT = [5, 10, 20];

function speakWarning(text: string): AppThunk {
  return speakText({ text, priority: 'status', ttlMs: WARNING_TTL_MS });
}

export function warnOfLowBattery({
  dispatch,
  getState,
  platform,
  startListening,
  t,
}: ListenerContext): void {
  let lastCheckAtMs = 0;
  let announcedLevelPct = Infinity;

  startListening({
    actionCreator: journeyStarted,
    effect: () => {
      lastCheckAtMs = 0;
      announcedLevelPct = Infinity;
    },
  });

  startListening({
    actionCreator: tickReceived,
    effect: async ({ payload: { nowMs } }) => {
      if (
        !selectIsJourneyActive(getState()) ||
        nowMs - lastCheckAtMs < BATTERY_CHECK_INTERVAL_MS
      )
        return;
      lastCheckAtMs = nowMs;
      const battery = await platform.deviceInfo.getBatteryState();
      if (!battery || battery.isCharging) return;
      const lowLevelPct = LOW_BATTERY_LEVELS_PCT.find(
        levelPct => battery.levelPct <= levelPct
      );
      if (lowLevelPct === undefined || lowLevelPct >= announcedLevelPct) return;
      announcedLevelPct = lowLevelPct;
      dispatch(
        speakWarning(t('journey.lowBattery', { levelPct: battery.levelPct }))
      );
    },
  });
}

export function warnOfSpeechFailure({
  dispatch,
  getState,
  startListening,
}: ListenerContext): void {
  startListening({
    actionCreator: utteranceEnded,
    effect: ({ payload: { outcome } }) => {
      const hasFailed = outcome === 'failed' || outcome === 'timedOut';
      if (hasFailed && selectJourneyStatus(getState()) !== 'idle')
        dispatch(playVibrationCue('warning'));
    },
  });
}

export function warnOfSessionExpiry({
  dispatch,
  getState,
  startListening,
  t,
}: ListenerContext): void {
  startListening({
    actionCreator: sessionEnded,
    effect: () => {
      if (selectIsJourneyActive(getState()))
        dispatch(speakWarning(t('journey.sessionExpired')));
    },
  });
}

/** Location cannot start in the background, so a stored journey depends on the user opening the app. */
export function warnOfBackgroundLaunch(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform, t }) => {
    const state = await dispatch(
      waitForState(selectIsVisible, VISIBILITY_TIMEOUT_MS)
    );
    if (selectIsVisible(state) || selectJourneyStatus(state) === 'idle') return;

    const content = {
      title: t('journey.restarted.title'),
      body: t('journey.restarted.body'),
    };
    dispatch(speakWarning(t('journey.restarted.spoken', content)));
    dispatch(playVibrationCue('warning'));
    await platform.notifications
      .showAlert(content)
      .catch(platform.crashReporter.reportError);
  };
}
