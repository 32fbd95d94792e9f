import { TEST_PASSWORD } from '@shoreline/dev/api/testLogins';
import type { SubscriptionStatus } from '@shoreline/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { selectUser } from '../../src/store/core/session/slice';
import { selectIsJourneyActive } from '../../src/store/features/journey/slice';
import { runWhenEntitled } from '../../src/store/features/subscription/runWhenEntitled';
import { selectSubscription } from '../../src/store/features/subscription/slice';
import {
  expectText,
  getScreenName,
  openScreen,
  pressButtons,
  resumeApp,
  setServerSubscription,
} from '../authSteps';
import {
  delayNextRequest,
  failNextRequest,
  openRoutesTo,
  pressControl,
  setOnline,
} from '../navigateSteps';
import { setUpTestApi, type TestApp } from '../testApp';

const { launchApp } = setUpTestApi();

function getStatus(app: TestApp): SubscriptionStatus | undefined {
  return selectSubscription(app.getState())?.status;
}

function recordStorePurchase(app: TestApp, purchaserApp = app): void {
  app.platform.billing.recordPurchase(
    String(selectUser(purchaserApp.getState())?.id)
  );
}

async function launchPage(
  subscriptionStatus: SubscriptionStatus = 'none'
): Promise<TestApp> {
  const app = await launchApp({ subscriptionStatus });
  await openScreen(app, 'Subscription');
  return app;
}

async function startRouteWhileExpired(): Promise<TestApp> {
  const app = await launchApp({ subscriptionStatus: 'expired' });
  app.platform.billing.setTrialEligible(false);
  await openRoutesTo(app, 'Market Drugs');
  await app.pressButton(/^Start/);
  return app;
}

/** Signs a subscriber in on a new phone, and starts a feature before the status arrives. */
async function startFeatureDuringFirstFetch() {
  const { email } = await launchApp({ isRendered: false });
  const app = await launchApp({ email, isSignedIn: false });
  const releaseRequest = delayNextRequest(app, '/subscription');
  await app.signIn({ email, password: TEST_PASSWORD });
  const startFeature = jest.fn();
  await app.runAction(() => app.dispatch(runWhenEntitled(startFeature)));
  return { app, releaseRequest, startFeature };
}

describe('gate', () => {
  it('explains a press of Voice on the page', async () => {
    const app = await launchPage();

    await app.pressButton('Voice');

    expect(app.getSpeech()).toEqual(['That needs a subscription.']);
  });

  it('starts the route after a purchase, also after a press of Voice', async () => {
    const app = await startRouteWhileExpired();
    await app.pressButton('Voice');

    await app.pressButton('Subscribe');

    expect(getScreenName(app)).toBe('Guidance');
  });

  it('does not start the route after the page has closed', async () => {
    const app = await startRouteWhileExpired();
    await app.pressButton('Back');

    await openScreen(app, 'Subscription');
    await app.pressButton('Subscribe');

    expectText('You’re subscribed');
    expect(selectIsJourneyActive(app.getState())).toBe(false);
  });

  it('does not start a feature when the entitlement arrives 10 minutes later', async () => {
    const app = await launchApp({
      subscriptionStatus: 'none',
      isRendered: false,
    });
    const startFeature = jest.fn();
    await app.runAction(() => app.dispatch(runWhenEntitled(startFeature)));

    await app.advanceSeconds(600);
    await setServerSubscription(app, 'active');
    await resumeApp(app);

    expect(getStatus(app)).toBe('active');
    expect(startFeature).not.toHaveBeenCalled();
  });

  it('waits for the first fetch instead of opening the page', async () => {
    const { app, releaseRequest, startFeature } =
      await startFeatureDuringFirstFetch();

    expect(getScreenName(app)).toBe('Navigate');
    await releaseRequest();

    expect(startFeature).toHaveBeenCalledTimes(1);
  });

  it('shows no offer while a slow first fetch continues', async () => {
    const { app, startFeature } = await startFeatureDuringFirstFetch();
    const releaseRequest = delayNextRequest(app, '/subscription');

    await app.advanceSeconds(3);
    expect(
      screen.getByLabelText('Checking your subscription')
    ).toBeOnTheScreen();
    await releaseRequest();

    expect(startFeature).toHaveBeenCalledTimes(1);
  });
});

describe('refresh', () => {
  it.each<[string, (app: TestApp) => Promise<unknown>]>([
    ['resume', resumeApp],
    [
      'reconnect',
      app => setOnline(app, false).then(() => setOnline(app, true)),
    ],
  ])('fetches the status on %s', async (_name, triggerRefresh) => {
    const app = await launchApp({ isRendered: false });
    await setServerSubscription(app, 'grace');

    await triggerRefresh(app);

    expect(getStatus(app)).toBe('grace');
  });

  it('fetches the status at launch', async () => {
    const app = await launchApp({ isRendered: false });
    await app.runtime.flushStorage();
    await setServerSubscription(app, 'grace');

    expect(getStatus(await app.restartApp())).toBe('grace');
  });

  it('fetches the status when the stored expiry passes', async () => {
    const firstApp = await launchApp({ isRendered: false });
    await firstApp.runtime.flushStorage();
    const expiresAtMs = Date.parse(
      String(selectSubscription(firstApp.getState())?.expiresAt)
    );
    const app = await firstApp.restartApp({ nowMs: expiresAtMs - 90_000 });
    expect(getStatus(app)).toBe('trial');

    await app.advanceSeconds(90);

    expect(getStatus(app)).toBe('expired');
  });

  it('keeps the last known status until a retry succeeds', async () => {
    const app = await launchApp({ isRendered: false });
    await setServerSubscription(app, 'active');
    failNextRequest(app, '/subscription', 'offline');

    await resumeApp(app);
    expect(getStatus(app)).toBe('trial');
    await app.advanceSeconds(60);

    expect(getStatus(app)).toBe('active');
  });

  it('submits and finishes an unfinished receipt on resume', async () => {
    const app = await launchApp({
      subscriptionStatus: 'none',
      isRendered: false,
    });
    recordStorePurchase(app);

    await resumeApp(app);

    expect(getStatus(app)).toBe('trial');
    expect(await app.platform.billing.getUnfinishedReceipts()).toEqual([]);
  });
});

describe('page', () => {
  it.each<[SubscriptionStatus, RegExp]>([
    ['none', /^The first 14 days are free/],
    ['trial', /^Trial ends March 1\d$/],
    ['active', /^Paid until April \d, 2027$/],
    ['grace', /^Your last payment failed$/],
  ])('shows status %s with the renewal terms', async (status, expectedText) => {
    await launchPage(status);

    expectText(expectedText);
    expectText(/Renews automatically unless you cancel/);
  });

  it('shows no trial when the offer has none', async () => {
    const app = await launchApp({ subscriptionStatus: 'none' });
    app.platform.billing.setTrialEligible(false);

    await openScreen(app, 'Subscription');

    expectText('$4.99 a month');
    expect(screen.queryByText(/trial|are free/i)).toBeNull();
  });

  it('purchases the selected one of two offers', async () => {
    const app = await launchApp({ subscriptionStatus: 'none' });
    const { billing } = app.platform;
    const [monthlyOffer] = await billing.getOffers();
    const yearlyOffer = { ...monthlyOffer, period: 'year' } as const;
    jest
      .spyOn(billing, 'getOffers')
      .mockResolvedValue([monthlyOffer, yearlyOffer]);
    const purchaseSpy = jest.spyOn(billing, 'purchase');
    await openScreen(app, 'Subscription');

    await pressControl(app, 'radio', /^Yearly/);
    await app.pressButton('Start free trial');

    expect(purchaseSpy).toHaveBeenCalledWith(
      yearlyOffer,
      selectUser(app.getState())?.id
    );
  });

  it('offers Retry while the store is unreachable', async () => {
    const app = await launchApp({ subscriptionStatus: 'none' });
    app.platform.billing.setStoreAvailable(false);
    await openScreen(app, 'Subscription');
    expectText(/^Can’t reach (the App Store|Google Play)$/);

    app.platform.billing.setStoreAvailable(true);
    await pressButtons(app, 'Retry', 'Start free trial');

    expect(getStatus(app)).toBe('trial');
  });

  it('links to the Terms of Use and the Privacy Policy', async () => {
    const { legalUrls, log } = (await launchPage()).platform;

    fireEvent.press(screen.getByRole('link', { name: 'Terms of Use' }));
    fireEvent.press(screen.getByRole('link', { name: 'Privacy Policy' }));

    expect(log.getTexts('link')).toEqual([
      legalUrls.termsOfUse,
      legalUrls.privacyPolicy,
    ]);
  });
});

describe('purchase', () => {
  it.each([
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'The purchase didn’t go through'],
  ] as const)('explains a %s purchase', async (status, expectedText) => {
    const app = await launchPage();
    app.platform.billing.setPurchaseStatus(status);

    await app.pressButton('Start free trial');

    expectText(expectedText);
    expect(getStatus(app)).toBe('none');
  });

  it('completes a pending purchase when its receipt arrives', async () => {
    const app = await launchPage();
    app.platform.billing.setPurchaseStatus('pending');
    await app.pressButton('Start free trial');
    expectText('Waiting for approval');

    await app.runAction(app.platform.billing.completePendingPurchase);

    expectText('Your free trial is on');
  });

  it('shows a pending purchase again when the page reopens', async () => {
    const app = await launchPage();
    app.platform.billing.setPurchaseStatus('pending');
    await pressButtons(app, 'Start free trial', 'Back');

    await openScreen(app, 'Subscription');

    expectText('Waiting for approval');
  });

  it('leaves a receipt unfinished until the server has stored it', async () => {
    const app = await launchPage();
    const { getUnfinishedReceipts } = app.platform.billing;
    failNextRequest(app, '/subscription/receipts', 'store_unavailable');

    await app.pressButton('Start free trial');
    expectText('Confirming your purchase');
    expect(await getUnfinishedReceipts()).toHaveLength(1);
    await app.advanceSeconds(60);

    expectText('Your free trial is on');
    expect(await getUnfinishedReceipts()).toEqual([]);
  });

  it('starts no purchase while offline', async () => {
    const app = await launchPage();
    await setOnline(app, false);

    await app.pressButton('Start free trial');

    expectText('Offline');
    expect(await app.platform.billing.getUnfinishedReceipts()).toEqual([]);
  });
});

describe('restore', () => {
  it('sends the receipts of the store', async () => {
    const app = await launchPage();
    recordStorePurchase(app);

    await app.pressButton('Restore purchases');

    expectText('Your free trial is on');
  });

  it('asks for a new attempt after a 503, and leaves Subscribe enabled', async () => {
    const app = await launchPage();
    recordStorePurchase(app);
    failNextRequest(app, '/subscription/receipts', 'store_unavailable');

    await app.pressButton('Restore purchases');

    expectText(/Choose Restore purchases again/);
    expect(
      screen.getByRole('button', { name: 'Start free trial' })
    ).toBeEnabled();
  });

  it.each(['none', 'grace'] as const)(
    'with status %s reports that there is no purchase to restore',
    async status => {
      const app = await launchPage(status);

      await app.pressButton('Restore purchases');

      expectText('Nothing to restore');
    }
  );

  it('reports a purchase that belongs to another account', async () => {
    const purchaserApp = await launchApp({ isRendered: false });
    const app = await launchPage();
    recordStorePurchase(app, purchaserApp);

    await app.pressButton('Restore purchases');

    expectText('Bought with another account');
  });
});
