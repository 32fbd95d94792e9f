// The cane link: pairing, reconnection, settings and battery.

import type { Transition } from '../transition';
import type {
  DiscoveredCane,
  LinkEffect,
  LinkEvent,
  LinkState,
  ReconnectCause,
} from './types';

const RETRY_INTERVAL_MS = 10_000;
const RETRY_DURATION_MS = 120_000;
const LOW_BATTERY_PCT = 15;

export const INITIAL_LINK_STATE: LinkState = {
  status: 'disconnected',
  device: null,
  settings: { vibrationLevel: 3, sensitivity: 'medium' },
  hasUnwrittenSettings: false,
  batteryPct: null,
  hasAnnouncedLowBattery: false,
  isBluetoothOn: true,
  attempt: { id: 0, deviceId: null, startedAtMs: 0 },
  retries: null,
};

/** The transition under construction. `state` is a shallow copy. */
interface Update extends Transition<LinkState, LinkEffect> {
  nowMs: number;
}

export function isBatteryLow(batteryPct: number | null): boolean {
  return batteryPct !== null && batteryPct < LOW_BATTERY_PCT;
}

export function isConnecting({ status }: LinkState): boolean {
  return status === 'pairing' || status === 'reconnecting';
}

function isCurrentAttempt(state: LinkState, attemptId: number): boolean {
  return isConnecting(state) && state.attempt.id === attemptId;
}

function startAttempt(
  { state, effects, nowMs }: Update,
  cane: DiscoveredCane
): void {
  state.attempt = {
    id: state.attempt.id + 1,
    deviceId: cane.deviceId,
    startedAtMs: nowMs,
  };
  effects.push({ type: 'connect', attemptId: state.attempt.id, cane });
}

function startPairing(update: Update, cane: DiscoveredCane): void {
  const { state } = update;
  state.status = 'pairing';
  state.retries = null;
  state.batteryPct = null;
  startAttempt(update, cane);
}

function startRetries({ state, nowMs }: Update, cause: ReconnectCause): void {
  state.status = 'reconnecting';
  state.retries = { cause, endAtMs: nowMs + RETRY_DURATION_MS };
}

function reconnectDevice(update: Update, cause: ReconnectCause): void {
  const { device, status } = update.state;
  if (status === 'reconnecting' && cause === 'user')
    startRetries(update, cause);
  if (!device || status !== 'disconnected') return;
  startRetries(update, cause);
  startAttempt(update, device);
}

function writeSettings({ state, effects }: Update): void {
  state.hasUnwrittenSettings = false;
  if (state.status === 'connected')
    effects.push({ type: 'writeSettings', settings: state.settings });
}

function completeAttempt(
  update: Update,
  cane: DiscoveredCane,
  firmware: string
): void {
  const { state, effects, nowMs } = update;
  if (state.retries) {
    const announcement =
      state.retries.cause === 'linkLoss' ? 'reconnected' : 'connected';
    effects.push({ type: 'announceLink', announcement });
  }
  state.status = 'connected';
  state.retries = null;
  state.device = { ...cane, firmware, lastSeenAtMs: nowMs };
  effects.push({ type: 'readBattery' });
  writeSettings(update);
}

/** Ends a pairing, or the retries after their last attempt. */
function failAttempt({ state, effects }: Update): void {
  const { attempt, device, retries } = state;
  if (retries && attempt.startedAtMs < retries.endAtMs) return;
  state.status = device ? 'disconnected' : 'pairingFailed';
  state.retries = null;
  // An attempt that timed out could otherwise still connect.
  effects.push({ type: 'disconnect' });
  if (retries && retries.cause !== 'automatic')
    effects.push({ type: 'announceLink', announcement: 'retriesEnded' });
}

function handleLinkLoss(update: Update): void {
  const { state, effects, nowMs } = update;
  if (state.status !== 'connected' || !state.device) return;
  state.device = { ...state.device, lastSeenAtMs: nowMs };
  state.batteryPct = null;
  startRetries(update, 'linkLoss');
  effects.push(
    { type: 'announceLink', announcement: 'disconnected' },
    { type: 'vibratePhone', pattern: 'warning' }
  );
  // iOS can suspend the app before the next tick.
  startAttempt(update, state.device);
}

function recordBattery(
  { state, effects, nowMs }: Update,
  batteryPct: number
): void {
  if (state.status !== 'connected' || !state.device) return;
  state.device = { ...state.device, lastSeenAtMs: nowMs };
  state.batteryPct = batteryPct;
  if (!isBatteryLow(batteryPct) || state.hasAnnouncedLowBattery) return;
  state.hasAnnouncedLowBattery = true;
  effects.push({ type: 'announceLowBattery', batteryPct });
}

function unpairDevice(update: Update): void {
  const { attempt, isBluetoothOn, settings } = update.state;
  update.state = { ...INITIAL_LINK_STATE, attempt, isBluetoothOn, settings };
  update.effects.push({ type: 'disconnect' });
}

/** Switching the radio off cancels a pending connection, so the retries need a new one. */
function handleBluetoothOn(update: Update): void {
  const { device, isBluetoothOn: wasBluetoothOn, retries } = update.state;
  if (retries && device && !wasBluetoothOn) startAttempt(update, device);
  else reconnectDevice(update, 'automatic');
}

function handleTick(update: Update): void {
  const { state, nowMs } = update;
  if (state.hasUnwrittenSettings) writeSettings(update);
  if (
    !isConnecting(state) ||
    nowMs - state.attempt.startedAtMs < RETRY_INTERVAL_MS
  )
    return;
  // The adapter's own timeout is a JavaScript timer, which can stall on a locked phone.
  failAttempt(update);
  if (state.retries && state.device) startAttempt(update, state.device);
}

export function reduceLink(
  state: LinkState,
  event: LinkEvent
): Transition<LinkState, LinkEffect> {
  const update: Update = {
    state: { ...state },
    effects: [],
    nowMs: event.nowMs,
  };
  switch (event.type) {
    case 'pairRequested':
      startPairing(update, event.cane);
      break;
    case 'reconnectRequested':
      reconnectDevice(update, event.cause);
      break;
    case 'unpairRequested':
      unpairDevice(update);
      break;
    case 'attemptSucceeded':
      if (isCurrentAttempt(state, event.attemptId))
        completeAttempt(update, event.cane, event.firmware);
      break;
    case 'attemptFailed':
      if (isCurrentAttempt(state, event.attemptId)) failAttempt(update);
      break;
    case 'linkLost':
      handleLinkLoss(update);
      break;
    case 'bluetoothChanged':
      if (event.isBluetoothOn) handleBluetoothOn(update);
      update.state.isBluetoothOn = event.isBluetoothOn;
      break;
    case 'batteryReported':
      recordBattery(update, event.batteryPct);
      break;
    case 'settingsChanged':
      update.state.settings = { ...state.settings, ...event.settings };
      writeSettings(update);
      break;
    case 'settingsWriteFailed':
      update.state.hasUnwrittenSettings = true;
      break;
    case 'tick':
      handleTick(update);
      break;
  }
  return { state: update.state, effects: update.effects };
}
