import type { PurchaseResult } from '@shoreline/mobile/src/platform/billing';
import type { SubscriptionStatus } from '@shoreline/shared';
import { startSetup } from '../steps/auth';
import type { AppDriver } from '../support/appDriver';
import type { Scene } from '../support/scenes';

function createStatusScene(
  subscriptionStatus: SubscriptionStatus,
  expectedText: string
): Scene {
  return {
    name: subscriptionStatus,
    launchOptions: { subscriptionStatus },
    expectedText,
    reachState: app => app.openScreen('Subscription'),
  };
}

async function startPurchase(
  app: AppDriver,
  status: PurchaseResult['status']
): Promise<void> {
  await app.runInPage(
    ({ platform }, value) => platform.billing.setPurchaseStatus(value),
    status
  );
  await app.openScreen('Subscription');
  await app.pressButton('Start free trial');
}

const offerScenes: Scene[] = [
  {
    name: 'pending',
    expectedText: 'Waiting for approval',
    reachState: app => startPurchase(app, 'pending'),
  },
  {
    name: 'cancelled',
    expectedText: 'Purchase cancelled',
    reachState: app => startPurchase(app, 'cancelled'),
  },
  {
    name: 'failed',
    expectedText: 'didn’t go through',
    reachState: app => startPurchase(app, 'failed'),
  },
  {
    name: 'unconfirmed',
    expectedText: 'Confirming your purchase',
    async reachState(app) {
      await app.failRequests('/subscription/receipts');
      await startPurchase(app, 'purchased');
    },
  },
  {
    name: 'nothing-to-restore',
    expectedText: 'Nothing to restore',
    async reachState(app) {
      await app.openScreen('Subscription');
      await app.pressButton('Restore purchases');
    },
  },
  {
    name: 'store-unreachable',
    expectedText: 'Can’t reach the App Store',
    async reachState(app) {
      await app.runInPage(({ platform }) =>
        platform.billing.setStoreAvailable(false)
      );
      await app.openScreen('Subscription');
    },
  },
];

export const scenes: Scene[] = [
  createStatusScene('none', 'Start free trial'),
  createStatusScene('trial', 'Trial ends March 16'),
  createStatusScene('active', 'Paid until April 1, 2027'),
  createStatusScene('grace', 'Your last payment failed'),
  {
    ...createStatusScene('expired', 'Your subscription has ended'),
    async reachState(app) {
      await app.runInPage(({ platform }) =>
        platform.billing.setTrialEligible(false)
      );
      await app.openScreen('Subscription');
    },
  },
  ...offerScenes.map((scene): Scene => ({
    ...scene,
    launchOptions: { subscriptionStatus: 'none' },
  })),
  {
    name: 'checking',
    launchOptions: { isSignedIn: false },
    expectedText: 'Checking your subscription',
    async reachState(app) {
      await app.stallRequests('/subscription');
      await startSetup(app);
      await app.pressButton('I understand');
    },
  },
  {
    name: 'unknown',
    launchOptions: { isSignedIn: false },
    expectedText: 'Something went wrong on our side',
    async reachState(app) {
      await app.failRequests('/subscription');
      await startSetup(app);
      await app.pressButton('I understand');
    },
  },
];
