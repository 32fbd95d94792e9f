// Warns during a journey when the phone may stop guiding.

import { playVibrationCue } from '../cane/thunks';
import { tickReceived } from '../device/slice';
import { utteranceEnded } from '../speech/slice';
import { speakText } from '../speech/thunks';
import type { ListenerContext } from '../types';
import {
  journeyStarted,
  selectIsJourneyActive,
  selectJourneyStatus,
} from './slice';

const BATTERY_CHECK_INTERVAL_MS = 60_000;
/** Each level is announced once per journey. */
const LOW_BATTERY_LEVELS_PCT = [5, 10, 20];

export function warnOfLowBattery({
  dispatch,
  getState,
  platform,
  startListening,
  t,
}: ListenerContext): void {
  let nextCheckAtMs = 0;
  let announcedLevelPct = Infinity;

  startListening({
    actionCreator: journeyStarted,
    effect: () => {
      nextCheckAtMs = 0;
      announcedLevelPct = Infinity;
    },
  });

  startListening({
    actionCreator: tickReceived,
    effect: async ({ payload: nowMs }) => {
      if (!selectIsJourneyActive(getState()) || nowMs < nextCheckAtMs) return;
      nextCheckAtMs = nowMs + BATTERY_CHECK_INTERVAL_MS;
      const battery = await platform.deviceInfo.getBatteryState();
      if (!battery || battery.isCharging) return;
      const lowLevelPct = LOW_BATTERY_LEVELS_PCT.find(
        levelPct => battery.levelPct <= levelPct
      );
      if (lowLevelPct === undefined || lowLevelPct >= announcedLevelPct) return;
      announcedLevelPct = lowLevelPct;
      const text = t('journey.lowBattery', { levelPct: battery.levelPct });
      dispatch(
        speakText({
          text,
          priority: 'status',
          ttlMs: BATTERY_CHECK_INTERVAL_MS,
        })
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
      if (outcome === 'failed' && selectJourneyStatus(getState()) !== 'idle')
        dispatch(playVibrationCue('warning'));
    },
  });
}
