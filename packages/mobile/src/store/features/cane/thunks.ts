import type {
  CaneSettings,
  DiscoveredCane,
  VibrationPattern,
} from '../../../domain/cane/types';
import { selectIsVisible } from '../../core/device/slice';
import { waitForState } from '../../core/observeState';
import {
  selectIsPermissionGranted,
  selectPermissionStatus,
} from '../../core/permissions/slice';
import { requestPermission } from '../../core/permissions/thunks';
import type { AppThunk, RootState } from '../../types';
import { sendLinkEvent } from './sendLinkEvent';
import { sendVibrationEvent } from './sendVibrationEvent';
import {
  caneDiscovered,
  scanCleared,
  scanEnded,
  scanStarted,
  selectCane,
  selectIsScanning,
} from './slice';

const SCAN_TIMEOUT_MS = 10_000;
/** A cane advertises at least twice a second, so any other in range follows within this time. */
const SCAN_IDLE_TIMEOUT_MS = 2000;

function selectIsBluetoothAvailable(state: RootState): boolean {
  return (
    selectIsPermissionGranted(state, 'bluetooth') &&
    selectCane(state).isBluetoothOn
  );
}

/** Plays `pattern` on the cane, or on the phone when the cane cannot. */
export function playVibrationCue(pattern: VibrationPattern): AppThunk {
  return (dispatch, _getState, { platform }) =>
    dispatch(
      sendVibrationEvent({
        type: 'cueRequested',
        pattern,
        atMs: platform.clock.getNowMs(),
      })
    );
}

/** Returns false, and plays nothing, when the cane is not connected. */
export function testCaneVibration(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const isConnected = selectCane(getState()).status === 'connected';
    if (isConnected) dispatch(playVibrationCue('obstacle'));
    return isConnected;
  };
}

function runScan(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    const isEnded = (state: RootState) => !selectIsScanning(state);
    const hasResult = (state: RootState) =>
      Boolean(selectCane(state).scan?.canes.length);

    dispatch(scanStarted());
    const stopScan = platform.caneLink.scan(cane =>
      dispatch(caneDiscovered(cane))
    );
    await dispatch(
      waitForState(state => isEnded(state) || hasResult(state), SCAN_TIMEOUT_MS)
    );
    if (hasResult(getState()))
      await dispatch(waitForState(isEnded, SCAN_IDLE_TIMEOUT_MS));
    stopScan();
    dispatch(scanEnded());
  };
}

/** Resolves to the canes in range, or to null when Bluetooth is off or refused. */
export function scanForCanes(): AppThunk<Promise<DiscoveredCane[] | null>> {
  return async (dispatch, getState) => {
    if (
      selectPermissionStatus(getState(), 'bluetooth') === 'denied' &&
      selectIsVisible(getState())
    )
      await dispatch(requestPermission('bluetooth'));
    if (!selectIsBluetoothAvailable(getState())) return null;

    if (!selectIsScanning(getState())) void dispatch(runScan());
    await dispatch(waitForState(state => !selectIsScanning(state)));
    return selectCane(getState()).scan?.canes ?? [];
  };
}

/** Resolves to true when `cane` is connected. */
export function pairCane(cane: DiscoveredCane): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { flushStorage }) => {
    dispatch(scanEnded());
    await dispatch(sendLinkEvent({ type: 'pairRequested', cane }));
    void flushStorage();
    return selectCane(getState()).status === 'connected';
  };
}

/** Starts the retries for a paired cane that is disconnected. */
export function reconnectCane(cause: 'user' | 'automatic' = 'user'): AppThunk {
  return (dispatch, getState) => {
    if (selectIsBluetoothAvailable(getState()))
      void dispatch(sendLinkEvent({ type: 'reconnectRequested', cause }));
  };
}

/** Also cancels a scan or a pairing in progress. */
export function unpairCane(): AppThunk {
  return (dispatch, _getState, { flushStorage }) => {
    dispatch(scanCleared());
    void dispatch(sendLinkEvent({ type: 'unpairRequested' }));
    void flushStorage();
  };
}

export function changeCaneSettings(settings: Partial<CaneSettings>): AppThunk {
  return dispatch =>
    void dispatch(sendLinkEvent({ type: 'settingsChanged', settings }));
}
