import { isConnecting } from '../../../domain/cane/linkMachine';
import type { Unsubscribe } from '../../../platform/system';
import { tickReceived, visibilityChanged } from '../../core/device/slice';
import { watchState } from '../../core/observeState';
import { selectIsPermissionGranted } from '../../core/permissions/slice';
import { userDataCleared } from '../../core/persistence';
import type { ListenerContext } from '../../types';
import { sendLinkEvent } from './sendLinkEvent';
import { sendVibrationEvent } from './sendVibrationEvent';
import { caneButtonPressed, selectCane } from './slice';
import { reconnectCane } from './thunks';

/** The first report that the radio is on reconnects a paired cane at launch. */
function watchBluetooth(context: ListenerContext): void {
  const { dispatch, getState, platform, startListening } = context;
  let unsubscribe: Unsubscribe | null = null;

  function renewSubscription(): void {
    unsubscribe?.();
    // On iOS, subscribing without the permission would prompt for it.
    unsubscribe = selectIsPermissionGranted(getState(), 'bluetooth')
      ? platform.caneLink.onBluetoothChange(
          isBluetoothOn =>
            void dispatch(
              sendLinkEvent({ type: 'bluetoothChanged', isBluetoothOn })
            )
        )
      : null;
  }

  watchState(
    context,
    state => selectIsPermissionGranted(state, 'bluetooth'),
    renewSubscription
  );
  // The reset of the slice also discards the radio state.
  startListening({ actionCreator: userDataCleared, effect: renewSubscription });
}

export function startCaneListeners(context: ListenerContext): void {
  const { dispatch, getState, platform, startListening } = context;
  const { caneLink } = platform;

  caneLink.onObstacle(obstacle =>
    dispatch(sendVibrationEvent({ type: 'obstacleDetected', ...obstacle }))
  );
  caneLink.onButton(gesture => dispatch(caneButtonPressed(gesture)));
  caneLink.onBatteryChange(
    batteryPct =>
      void dispatch(sendLinkEvent({ type: 'batteryReported', batteryPct }))
  );
  caneLink.onLinkLoss(() => void dispatch(sendLinkEvent({ type: 'linkLost' })));
  watchBluetooth(context);

  startListening({
    actionCreator: tickReceived,
    effect: () => {
      const cane = selectCane(getState());
      if (isConnecting(cane) || cane.hasUnwrittenSettings)
        void dispatch(sendLinkEvent({ type: 'tick' }));
    },
  });
  startListening({
    actionCreator: visibilityChanged,
    effect: ({ payload: isVisible }) => {
      if (isVisible) dispatch(reconnectCane('automatic'));
    },
  });
  startListening({
    actionCreator: userDataCleared,
    effect: () => caneLink.disconnect(),
  });
}
