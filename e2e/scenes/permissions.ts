import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'allowed',
    expectedText: 'Location all the time',
    reachState: app => app.openScreen('Permissions'),
  },
  {
    name: 'limited',
    expectedText: 'Approximate only',
    async reachState(app) {
      await app.runInPage(async ({ setPermission }) => {
        await setPermission('location', 'approximate');
        await setPermission('backgroundLocation', 'denied');
        await setPermission('bluetooth', 'blocked');
      });
      await app.openScreen('Permissions');
    },
  },
  {
    name: 'disclosure',
    launchOptions: { os: 'android', permissionStatus: 'denied' },
    expectedText: 'Agree and open Settings',
    async reachState(app) {
      await app.openScreen('Permissions');
      await app.pressButton(/^Voice shortcut/);
    },
  },
  {
    name: 'location-disclosure',
    launchOptions: { os: 'android', permissionStatus: 'denied' },
    expectedText: 'even when the app is closed or not in use',
    async reachState(app) {
      await app.openScreen('Permissions');
      await app.pressButton(/^Location all the time/);
    },
  },
  {
    name: 'blocked',
    launchOptions: { os: 'android', permissionStatus: 'blocked' },
    expectedText: 'Voice is off',
    async reachState(app) {
      await app.openScreen('Permissions');
      await app.pressButton(/^Microphone/);
    },
  },
];
