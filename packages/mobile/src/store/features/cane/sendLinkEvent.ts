// Runs the link machine and executes its effects.

import { reduceLink } from '../../../domain/cane/linkMachine';
import type {
  LinkAnnouncement,
  LinkEffect,
  LinkState,
} from '../../../domain/cane/types';
import { createEventSender } from '../../core/machineRunner';
import { speakText } from '../../core/speech/thunks';
import type { AppThunk } from '../../types';
import { linkChanged, selectCane } from './slice';

/** Each announcement is queued once, so its TTL must exceed a long sequence of guidance prompts. */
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

function executeLinkEffect(
  effect: LinkEffect,
  { status }: LinkState
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform, t }) => {
    const { caneLink, vibration } = platform;

    switch (effect.type) {
      case 'connect': {
        const { attemptId, cane } = effect;
        const connection =
          status === 'pairing'
            ? caneLink.pair(cane.deviceId)
            : caneLink.reconnect(cane.deviceId);
        return connection.then(
          ({ firmware }) =>
            dispatch(
              sendLinkEvent({
                type: 'attemptSucceeded',
                attemptId,
                cane,
                firmware,
              })
            ),
          () => dispatch(sendLinkEvent({ type: 'attemptFailed', attemptId }))
        );
      }
      case 'disconnect':
        return caneLink.disconnect();
      case 'readBattery':
        return caneLink.battery().then(
          batteryPct =>
            dispatch(sendLinkEvent({ type: 'batteryReported', batteryPct })),
          // The charge stays unknown until the cane's next notification.
          () => {}
        );
      case 'writeSettings':
        return caneLink
          .writeSettings(effect.settings)
          .catch(() =>
            dispatch(sendLinkEvent({ type: 'settingsWriteFailed' }))
          );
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

export const sendLinkEvent = createEventSender({
  reduce: reduceLink,
  selectState: selectCane,
  stateChanged: linkChanged,
  executeEffect: executeLinkEffect,
});
