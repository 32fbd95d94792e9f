// Runs the link machine and executes its effects.

import { reduceLink } from '../../domain/cane/linkMachine';
import type {
  LinkAnnouncement,
  LinkEffect,
  LinkEvent,
} from '../../domain/cane/types';
import type { WithoutTimestamp } from '../../domain/transition';
import { speakText } from '../speech/thunks';
import type { AppThunk } from '../types';
import { linkChanged, selectCane } from './slice';

/** Each announcement is made once, so it must outlast a long run of guidance prompts. */
const ANNOUNCEMENT_TTL_MS = 120_000;

function announceLink(announcement: LinkAnnouncement): AppThunk {
  return (dispatch, _getState, { t }) =>
    dispatch(
      speakText({
        text: t(`cane.announcements.${announcement}`),
        priority: announcement === 'disconnected' ? 'alert' : 'status',
        key: 'cane.link',
        ttlMs: ANNOUNCEMENT_TTL_MS,
      })
    );
}

function executeLinkEffect(effect: LinkEffect): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform, t }) => {
    const { caneLink, vibration } = platform;
    const sendEvent = (event: WithoutTimestamp<LinkEvent>) =>
      dispatch(sendLinkEvent(event));
    switch (effect.type) {
      case 'connect': {
        const { attemptId, cane } = effect;
        return caneLink.pair(cane.deviceId).then(
          ({ firmware }) =>
            sendEvent({ type: 'attemptSucceeded', attemptId, cane, firmware }),
          () => sendEvent({ type: 'attemptFailed', attemptId })
        );
      }
      case 'disconnect':
        return caneLink.disconnect();
      case 'readBattery':
        return caneLink.battery().then(
          batteryPct => sendEvent({ type: 'batteryReported', batteryPct }),
          // The charge stays unknown until the cane's next notification.
          () => {}
        );
      case 'writeSettings':
        return caneLink
          .writeSettings(effect.settings)
          .catch(() => sendEvent({ type: 'settingsWriteFailed' }));
      case 'vibratePhone':
        return vibration.vibrate(effect.pattern);
      case 'announceLink':
        return dispatch(announceLink(effect.announcement));
      case 'announceLowBattery': {
        const text = t('cane.announcements.lowBattery', {
          batteryPct: effect.batteryPct,
        });
        return dispatch(
          speakText({ text, priority: 'status', ttlMs: ANNOUNCEMENT_TTL_MS })
        );
      }
    }
  };
}

/** Updates the state synchronously. The promise resolves when the effects have completed, and never rejects. */
export function sendLinkEvent(
  event: WithoutTimestamp<LinkEvent>
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    const { state, effects } = reduceLink(selectCane(getState()), {
      ...event,
      nowMs: platform.clock.getNowMs(),
    });
    dispatch(linkChanged(state));
    await Promise.all(
      effects.map(effect => dispatch(executeLinkEffect(effect)))
    ).catch(platform.crashReporter.reportError);
  };
}
