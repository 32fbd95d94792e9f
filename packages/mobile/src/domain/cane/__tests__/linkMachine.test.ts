import { describe, expect, it } from 'vitest';
import type { WithoutTimestamp } from '../../transition';
import { INITIAL_LINK_STATE, reduceLink } from '../linkMachine';
import type { LinkEffect, LinkEvent, LinkState } from '../types';

const CANE = { deviceId: 'cane-1', name: 'Cane 4F2A' };
const PAIRED_STATE: LinkState = {
  ...INITIAL_LINK_STATE,
  device: { ...CANE, firmware: '1.0', lastSeenAtMs: 0 },
};
const CONNECTED_STATE: LinkState = {
  ...PAIRED_STATE,
  status: 'connected',
  batteryPct: 72,
};

function createLink(initialState: LinkState) {
  let state = initialState;
  let nowSec = 0;
  const effects: (LinkEffect & { atSec: number })[] = [];

  function sendEvent(event: WithoutTimestamp<LinkEvent>): void {
    const transition = reduceLink(state, { ...event, nowMs: nowSec * 1000 });
    state = transition.state;
    effects.push(
      ...transition.effects.map(effect => ({ ...effect, atSec: nowSec }))
    );
  }

  return {
    sendEvent,
    getState: () => state,
    getEffects: (type: LinkEffect['type']) =>
      effects.filter(effect => effect.type === type),
    completeAttempt: (attemptId = state.attempt.id) =>
      sendEvent({
        type: 'attemptSucceeded',
        attemptId,
        cane: CANE,
        firmware: '2.0',
      }),
    failAttempt: (attemptId = state.attempt.id) =>
      sendEvent({ type: 'attemptFailed', attemptId }),
    setClockBack(durationSec: number): void {
      nowSec -= durationSec;
    },
    advanceSeconds(durationSec: number, tickIntervalSec = 1): void {
      for (
        let elapsedSec = 0;
        elapsedSec < durationSec;
        elapsedSec += tickIntervalSec
      ) {
        nowSec += tickIntervalSec;
        sendEvent({ type: 'tick' });
      }
    },
  };
}

function createPairingLink() {
  const link = createLink(INITIAL_LINK_STATE);
  link.sendEvent({ type: 'pairRequested', cane: CANE });
  return link;
}

function createLostLink(initialState = CONNECTED_STATE) {
  const link = createLink(initialState);
  link.sendEvent({ type: 'linkLost' });
  return link;
}

describe('pairing', () => {
  it('stores the cane and its firmware', () => {
    const link = createPairingLink();

    link.completeAttempt();

    expect(link.getState()).toMatchObject({
      status: 'connected',
      device: { ...CANE, firmware: '2.0' },
    });
  });

  it('stores no cane after a failure', () => {
    const link = createPairingLink();

    link.failAttempt();

    expect(link.getState()).toMatchObject({
      status: 'pairingFailed',
      device: null,
    });
  });

  it('fails and disconnects after 10 s without a result', () => {
    const link = createPairingLink();

    link.advanceSeconds(30);

    expect(link.getState().status).toBe('pairingFailed');
    expect(link.getEffects('disconnect')).toMatchObject([{ atSec: 10 }]);
  });

  it('ignores the success of a cancelled attempt', () => {
    const link = createPairingLink();
    link.sendEvent({ type: 'unpairRequested' });

    link.completeAttempt();

    expect(link.getState().device).toBeNull();
  });

  it('ignores the failure of a superseded attempt', () => {
    const link = createPairingLink();
    const firstAttemptId = link.getState().attempt.id;
    link.sendEvent({ type: 'unpairRequested' });
    link.sendEvent({ type: 'pairRequested', cane: CANE });

    link.failAttempt(firstAttemptId);

    expect(link.getState().status).toBe('pairing');
  });
});

describe('link loss', () => {
  it('retries at once, then every 10 s for 2 minutes', () => {
    const link = createLostLink();

    link.advanceSeconds(600);

    expect(link.getEffects('connect').map(({ atSec }) => atSec)).toEqual([
      0, 10, 20, 30, 40, 50, 60, 70, 80, 90, 100, 110, 120,
    ]);
  });

  it('announces the end of the retries when the last one fails', () => {
    const link = createLostLink();
    link.advanceSeconds(120);

    link.failAttempt();

    expect(link.getEffects('announceLink')).toMatchObject([
      { announcement: 'disconnected', atSec: 0 },
      { announcement: 'retriesEnded', atSec: 120 },
    ]);
  });

  it('makes one more attempt after a suspension longer than the retry period', () => {
    const link = createLostLink();

    link.advanceSeconds(900, 300);

    expect(link.getEffects('connect')).toMatchObject([
      { atSec: 0 },
      { atSec: 300 },
    ]);
  });

  it('stops retrying after a reconnection', () => {
    const link = createLostLink();
    link.advanceSeconds(10);

    link.completeAttempt();
    link.advanceSeconds(300);

    expect(link.getEffects('connect')).toHaveLength(2);
  });

  it('stops retrying after unpairing', () => {
    const link = createLostLink();

    link.sendEvent({ type: 'unpairRequested' });
    link.advanceSeconds(300);

    expect(link.getEffects('connect')).toHaveLength(1);
  });

  it('retries without a tick when Bluetooth is switched on', () => {
    const link = createLostLink({ ...CONNECTED_STATE, isBluetoothOn: false });

    link.sendEvent({ type: 'bluetoothChanged', isBluetoothOn: true });

    expect(link.getEffects('connect')).toHaveLength(2);
  });

  it('discards the battery level', () => {
    expect(createLostLink().getState().batteryPct).toBeNull();
  });
});

it.each([
  ['automatic', []],
  ['user', [{ announcement: 'retriesEnded' }]],
] as const)(
  'after failed %s retries, announces %j',
  (cause, expectedEffects) => {
    const link = createLink(PAIRED_STATE);

    link.sendEvent({ type: 'reconnectRequested', cause });
    link.advanceSeconds(300);

    expect(link.getEffects('announceLink')).toMatchObject(expectedEffects);
  }
);

describe('settings', () => {
  it('writes a change that was made without a link on reconnection', () => {
    const link = createLostLink();
    link.sendEvent({
      type: 'settingsChanged',
      settings: { sensitivity: 'far' },
    });
    link.advanceSeconds(10);

    link.completeAttempt();

    expect(link.getEffects('writeSettings')).toMatchObject([
      { atSec: 10, settings: { vibrationLevel: 3, sensitivity: 'far' } },
    ]);
  });

  it('repeats a failed write once', () => {
    const link = createLink(CONNECTED_STATE);

    link.sendEvent({ type: 'settingsWriteFailed' });
    link.advanceSeconds(5);

    expect(link.getEffects('writeSettings')).toHaveLength(1);
  });
});

describe('battery', () => {
  it('announces only the first level below 15%', () => {
    const link = createLink(CONNECTED_STATE);

    for (const batteryPct of [16, 15, 14, 15, 13])
      link.sendEvent({ type: 'batteryReported', batteryPct });

    expect(link.getEffects('announceLowBattery')).toMatchObject([
      { batteryPct: 14 },
    ]);
  });

  it('does not announce it again after a reconnection', () => {
    const link = createLostLink({
      ...CONNECTED_STATE,
      hasAnnouncedLowBattery: true,
    });
    link.advanceSeconds(10);
    link.completeAttempt();

    link.sendEvent({ type: 'batteryReported', batteryPct: 9 });

    expect(link.getEffects('announceLowBattery')).toEqual([]);
  });
});
