import mitt from 'mitt';
import { Platform } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';
import type { CaneLink } from '../../caneLink';
import type { Clock } from '../../clock';
import type { Unsubscribe } from '../../system';
import {
  createCaneSession,
  type CaneEvents,
  type CaneSession,
} from './caneSession';
import { scanForCanes } from './scanForCanes';

const CONNECT_TIMEOUT_MS = 6000;
/** Covers connection, service discovery and the first read. It is shorter than the 10 s retry interval. */
const PAIR_TIMEOUT_MS = 9000;

function applyPairTimeout<Result>(result: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new Error(`The cane did not respond within ${PAIR_TIMEOUT_MS} ms`)
        ),
      PAIR_TIMEOUT_MS
    );
    void result.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function connectWithTimeout(session: CaneSession) {
  return applyPairTimeout(session.open(CONNECT_TIMEOUT_MS).then(session.start));
}

async function connectWhenInRange(session: CaneSession) {
  await session.open();
  return applyPairTimeout(session.start());
}

export function createBleCaneLink(clock: Clock): CaneLink {
  const events = mitt<CaneEvents>();
  let manager: BleManager | undefined;
  let currentSession: CaneSession | undefined;

  /** Construction can prompt for permission on iOS, so it is deferred until first use. */
  function getManager(): BleManager {
    manager ??= new BleManager({
      restoreStateIdentifier: 'app.shoreline.mobile.cane',
      // Restoration requires this callback. `pair` reuses the restored connection.
      restoreStateFunction: () => {},
    });
    return manager;
  }

  function getSession(): CaneSession {
    if (!currentSession) throw new Error('No cane is connected');
    return currentSession;
  }

  async function replaceSession(
    deviceId: string,
    connectSession: (session: CaneSession) => Promise<{ firmware: string }>
  ): Promise<{ firmware: string }> {
    const previousSession = currentSession;
    const session = createCaneSession({
      manager: getManager(),
      deviceId,
      events,
      clock,
    });
    currentSession = session;
    await previousSession?.close();
    try {
      return await connectSession(session);
    } catch (error) {
      void session.close();
      throw error;
    }
  }

  function subscribeToEvent<Name extends keyof CaneEvents>(
    name: Name,
    listener: (value: CaneEvents[Name]) => void
  ): Unsubscribe {
    events.on(name, listener);
    return () => events.off(name, listener);
  }

  return {
    onBluetoothChange(listener) {
      const subscription = getManager().onStateChange(state => {
        if (state !== State.Unknown) listener(state === State.PoweredOn);
      }, true);
      return () => subscription.remove();
    },
    scan: onDiscover => scanForCanes(getManager(), onDiscover),
    pair: deviceId => replaceSession(deviceId, connectWithTimeout),
    reconnect: deviceId =>
      replaceSession(
        deviceId,
        Platform.OS === 'ios' ? connectWhenInRange : connectWithTimeout
      ),
    disconnect: async () => currentSession?.close(),
    battery: async () => getSession().readBatteryPct(),
    vibrate: async (level, pattern) =>
      getSession().writeVibration(level, pattern),
    writeSettings: async settings => getSession().writeSettings(settings),
    onObstacle: listener => subscribeToEvent('obstacle', listener),
    onButton: listener => subscribeToEvent('button', listener),
    onBatteryChange: listener => subscribeToEvent('battery', listener),
    onLinkLoss: listener => subscribeToEvent('linkLoss', listener),
  };
}
