import type { PermissionStatus } from '@shoreline/mobile/src/platform/permissions';
import { FRESH_INSTALL, startSetup } from '../steps/auth';
import type { AppDriver } from '../support/appDriver';
import type { Scene } from '../support/scenes';

/** In the order of the steps. */
const PERMISSION_SCENES = [
  { name: 'location', expectedText: 'Find where you are' },
  { name: 'background-location', expectedText: 'Keep guiding' },
  { name: 'microphone', expectedText: 'Ask instead of typing' },
  { name: 'bluetooth', expectedText: 'Connect a smart cane' },
  { name: 'notifications', expectedText: 'Know when your stop is near' },
  { name: 'accessibility-service', expectedText: 'Agree and open Settings' },
];

async function grantPermissions(
  app: AppDriver,
  permissionCount: number
): Promise<void> {
  await startSetup(app);
  await app.pressButton('I understand');
  for (let index = 0; index < permissionCount; index += 1)
    await app.pressButton(/^(Continue|Agree)/);
}

async function answerLocationPrompt(
  app: AppDriver,
  status: PermissionStatus
): Promise<void> {
  await app.runInPage(
    ({ platform }, answer) =>
      platform.permissions.setAnswer('location', answer),
    status
  );
  await grantPermissions(app, 1);
}

const androidScenes: Scene[] = [
  { name: 'safety', expectedText: 'I understand', reachState: startSetup },
  {
    name: 'speech-channel',
    expectedText: 'My screen reader',
    async reachState(app) {
      await app.enableScreenReader();
      await grantPermissions(app, 0);
    },
  },
  ...PERMISSION_SCENES.map((scene, index): Scene => ({
    ...scene,
    reachState: app => grantPermissions(app, index),
  })),
  {
    name: 'accessibility-service-off',
    expectedText: 'The voice shortcut is off',
    reachState: app => grantPermissions(app, PERMISSION_SCENES.length),
  },
  {
    name: 'location-denied',
    expectedText: 'Continue without it',
    reachState: app => answerLocationPrompt(app, 'denied'),
  },
  {
    name: 'location-blocked',
    expectedText: 'Open Settings',
    reachState: app => answerLocationPrompt(app, 'blocked'),
  },
  {
    name: 'location-approximate',
    expectedText: 'Precise location is off',
    reachState: app => answerLocationPrompt(app, 'approximate'),
  },
];

export const scenes: Scene[] = [
  ...androidScenes.map((scene): Scene => ({
    ...scene,
    launchOptions: { ...FRESH_INSTALL, os: 'android' },
  })),
  {
    name: 'trial-offer',
    launchOptions: { isSignedIn: false },
    expectedText: 'Start free trial',
    reachState: app => grantPermissions(app, 0),
  },
];
