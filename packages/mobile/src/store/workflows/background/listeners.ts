// Synchronizes the location watch, compass, wake locks, headset buttons and foreground service with the state.

import { getTurnAngleDeg } from '@shoreline/shared';
import type { LocationMode } from '../../../platform/location';
import type { Unsubscribe } from '../../../platform/system';
import {
  compassHeadingChanged,
  fixReceived,
  locationModeChanged,
  selectIsOnScreen,
  selectIsVisible,
  tickReceived,
} from '../../core/device/slice';
import { watchState } from '../../core/observeState';
import { selectIsPermissionGranted } from '../../core/permissions/slice';
import type { ListenerContext, RootState } from '../../types';
import { sendOpeningEvent } from '../voice/thunks';
import {
  selectForegroundServiceTypes,
  selectIsAudioInUse,
  selectIsHeadsetActive,
  selectLocationMode,
  selectNeedsScreenOn,
  selectNeedsWakeLock,
} from './selectors';
import { formatServiceNotification } from './serviceNotification';

const MIN_COMPASS_CHANGE_DEG = 4;

/** Runs the compass only while the app is on screen: in a pocket, the phone does not point where the user faces. */
function controlCompass(context: ListenerContext): void {
  const { dispatch, getState, platform } = context;
  let stopCompass: Unsubscribe | null = null;

  function handleHeading(headingDeg: number | null): void {
    const previousDeg = getState().device.compassHeadingDeg;
    const hasChanged =
      headingDeg === null || previousDeg === null
        ? headingDeg !== previousDeg
        : Math.abs(getTurnAngleDeg(previousDeg, headingDeg)) >=
          MIN_COMPASS_CHANGE_DEG;
    if (hasChanged) dispatch(compassHeadingChanged(headingDeg));
  }

  watchState(context, selectIsOnScreen, isOnScreen => {
    stopCompass?.();
    handleHeading(null);
    stopCompass = isOnScreen ? platform.compass.start(handleHeading) : null;
  });
}

function controlLocation(context: ListenerContext): void {
  const { dispatch, getState } = context;
  const { location } = context.platform;
  let currentMode: LocationMode = 'off';

  // iOS suspends a locked app without a watch, so a running watch stops only after the last utterance.
  function selectNextMode(state: RootState): LocationMode {
    const mode = selectLocationMode(state);
    const isStopDeferred =
      mode === 'off' &&
      currentMode !== 'off' &&
      selectIsAudioInUse(state) &&
      selectIsPermissionGranted(state, 'backgroundLocation');
    return isStopDeferred ? 'standby' : mode;
  }

  location.onFix(fix => {
    // A standby fix can have an error of hundreds of meters.
    if (selectLocationMode(getState()) === 'navigation')
      dispatch(fixReceived(fix));
  });
  watchState(context, selectNextMode, mode => {
    currentMode = mode;
    location.setMode(mode);
    dispatch(locationModeChanged(mode));
  });
  // A watch that was requested while the phone was locked has not started.
  watchState(context, selectIsVisible, () => location.setMode(currentMode));
}

function controlForegroundService(context: ListenerContext): void {
  const { getState, platform, startListening, t } = context;
  const { crashReporter, foregroundService } = platform;
  let service: { typesKey: string; notificationJson: string } | null = null;

  // Android lets the service start, or change its types, only while the app is visible.
  watchState(
    context,
    state =>
      selectIsVisible(state) ? selectForegroundServiceTypes(state).join() : '',
    typesKey => {
      if (typesKey === '' || typesKey === service?.typesKey) return;
      const notification = formatServiceNotification(getState(), t);
      const previousService = service;
      // The next tick updates the notification, which enables its actions on the lock screen.
      service = { typesKey, notificationJson: '' };
      foregroundService
        .start(selectForegroundServiceTypes(getState()), notification)
        .catch(error => {
          service = previousService;
          crashReporter.reportError(error);
        });
    }
  );

  startListening({
    actionCreator: tickReceived,
    effect: async () => {
      if (!service) return;
      const state = getState();
      if (selectForegroundServiceTypes(state).length === 0) {
        // Without the service, Android mutes the arrival announcement.
        if (selectIsAudioInUse(state)) return;
        service = null;
        await foregroundService.stop();
        return;
      }
      const notification = formatServiceNotification(state, t);
      const notificationJson = JSON.stringify(notification);
      if (notificationJson === service.notificationJson) return;
      const updatedService = service;
      if (await foregroundService.updateNotification(notification))
        updatedService.notificationJson = notificationJson;
    },
  });
}

function controlHeadset(context: ListenerContext): void {
  const { dispatch, platform } = context;
  let stopHeadset: Unsubscribe | null = null;

  function handlePress(pressCount: number): void {
    dispatch(sendOpeningEvent({ type: 'headsetButtonPressed', pressCount }));
  }

  // On iOS, stopping deactivates the audio session, which would cut off the last utterance.
  function selectNeedsHeadset(state: RootState): boolean {
    return (
      selectIsHeadsetActive(state) ||
      (stopHeadset !== null && selectIsAudioInUse(state))
    );
  }

  watchState(context, selectNeedsHeadset, isActive => {
    stopHeadset?.();
    stopHeadset = isActive ? platform.headset.start(handlePress) : null;
  });
}

export function startBackgroundListeners(context: ListenerContext): void {
  watchState(context, selectNeedsWakeLock, isHeld =>
    context.platform.ticker.setWakeLockHeld(isHeld)
  );
  watchState(context, selectNeedsScreenOn, isKeptOn =>
    context.platform.ticker.setScreenKeptOn(isKeptOn)
  );
  controlHeadset(context);
  controlLocation(context);
  controlCompass(context);
  controlForegroundService(context);
}
