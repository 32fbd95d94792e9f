import { pairCane, startScan } from '../steps/cane';
import { scrollToText } from '../steps/navigate';
import type { AppDriver } from '../support/appDriver';
import type { Scene } from '../support/scenes';

function moveOutOfRange(app: AppDriver): Promise<void> {
  return app.runInPage(({ platform }) => platform.caneLink.setInRange(false));
}

function turnBluetoothOff(app: AppDriver): Promise<void> {
  return app.runInPage(({ platform }) =>
    platform.caneLink.setBluetoothPoweredOn(false)
  );
}

async function startEmptyScan(app: AppDriver): Promise<void> {
  await moveOutOfRange(app);
  await startScan(app);
}

async function loseLink(app: AppDriver): Promise<void> {
  await pairCane(app);
  await moveOutOfRange(app);
}

export const scenes: Scene[] = [
  {
    name: 'unpaired',
    reachState: app => app.openScreen('Cane'),
    expectedText: 'Pair your cane',
  },
  {
    name: 'scanning',
    reachState: startEmptyScan,
    expectedText: 'Looking for your cane',
  },
  { name: 'results', reachState: startScan, expectedText: 'Choose your cane' },
  {
    name: 'none-found',
    expectedText: 'No cane found',
    async reachState(app) {
      await startEmptyScan(app);
      await app.advanceSeconds(10);
    },
  },
  {
    name: 'pairing',
    expectedText: 'Pairing Smart Cane',
    async reachState(app) {
      await app.runInPage(({ platform }) => {
        platform.caneLink.pair = () => new Promise(() => {});
      });
      await pairCane(app);
    },
  },
  {
    name: 'pairing-failed',
    launchOptions: { os: 'android' },
    expectedText: 'Could not pair',
    async reachState(app) {
      await startScan(app);
      await moveOutOfRange(app);
      await app.pressButton('Pair Smart Cane');
    },
  },
  { name: 'connected', reachState: pairCane, expectedText: 'Battery 72%' },
  {
    name: 'low-battery',
    expectedText: 'Battery low',
    async reachState(app) {
      await pairCane(app);
      await app.runInPage(({ platform }) => platform.caneLink.setBatteryPct(9));
    },
  },
  { name: 'reconnecting', reachState: loseLink, expectedText: 'Reconnecting' },
  {
    name: 'disconnected',
    expectedText: 'Not connected',
    async reachState(app) {
      await loseLink(app);
      await app.runInPage(({ advanceUntil, runtime }) =>
        advanceUntil(
          () => runtime.store.getState().cane.status === 'disconnected'
        )
      );
    },
  },
  {
    name: 'vibrations',
    expectedText: 'Learn the vibrations',
    async reachState(app) {
      await pairCane(app);
      await scrollToText(app, 'Unpair cane');
    },
  },
  {
    name: 'unpair-confirmation',
    expectedText: 'Unpair Smart Cane?',
    async reachState(app) {
      await pairCane(app);
      await app.pressButton('Unpair cane');
    },
  },
  {
    name: 'bluetooth-off',
    expectedText: 'Bluetooth is off',
    async reachState(app) {
      await turnBluetoothOff(app);
      await app.openScreen('Cane');
    },
  },
  {
    name: 'bluetooth-off-paired',
    expectedText: 'Bluetooth is off',
    async reachState(app) {
      await pairCane(app);
      await turnBluetoothOff(app);
    },
  },
  {
    name: 'bluetooth-refused',
    launchOptions: { permissionStatus: 'blocked' },
    reachState: app => app.openScreen('Cane'),
    expectedText: 'Bluetooth is not allowed',
  },
];
