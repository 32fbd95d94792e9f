// Launches the whole app on a simulated phone against the real API.

import { TEST_PASSWORD } from '@shoreline/dev/api/testLogins';
import { batchRenders } from '@shoreline/dev/fakes/batchRenders';
import {
  createFakePlatform,
  type FakePlatform,
  type FakePlatformOptions,
} from '@shoreline/dev/fakes/createFakePlatform';
import {
  createSimulation,
  type Simulation,
} from '@shoreline/dev/fakes/simulation';
import { createMemoryStorage } from '@shoreline/dev/fakes/storage';
import type { StorePlatform, SubscriptionStatus } from '@shoreline/shared';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { Platform } from 'react-native';
import { App } from '../App';
import type { TabParamList } from '../src/navigation/types';
import {
  createAppRuntime,
  type AppRuntime,
} from '../src/runtime/createAppRuntime';
import { sendSignUp } from '../src/services/auth';
import type { AppDispatch, RootState } from '../src/store/types';

/** A fixed start makes departures and transcripts repeatable. */
export const TEST_START_MS = Date.parse('2027-03-02T13:05:00Z');

/** Set by globalSetup.ts. */
const API_URL = String(
  process.env[`TEST_API_URL_${process.env.JEST_WORKER_ID}`]
);

const SOCKET_CLOSE_DELAY_MS = 50;
const TAB_TIMER_DELAY_MS = 40;

// A wait can include real timers, and the first load of a module on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

export interface LaunchOptions extends Partial<
  Pick<
    FakePlatformOptions,
    | 'isOnline'
    | 'isVisible'
    | 'locale'
    | 'nowMs'
    | 'permissionStatus'
    | 'position'
    | 'storeAccount'
  >
> {
  apiUrl?: string;
  /** Signs in to this existing account instead of creating one. */
  email?: string;
  isRendered?: boolean;
  isSignedIn?: boolean;
  storedItems?: Record<string, string>;
  subscriptionStatus?: SubscriptionStatus;
}

export interface TestApp extends Omit<Simulation, 'openSession'> {
  email: string;
  platform: FakePlatform;
  runtime: AppRuntime;
  dispatch: AppDispatch;
  getState(): RootState;
  getSpeech(): string[];
  getStoredItems(): Record<string, string>;
  /** Runs `action`, then waits for the requests and renders that it causes. */
  runAction(action: () => unknown): Promise<void>;
  pressButton(name: string | RegExp): Promise<void>;
  openTab(name: keyof TabParamList): Promise<void>;
  /** Kills the app and launches it again from what it had stored. */
  restartApp(options?: LaunchOptions): Promise<TestApp>;
}

/** The tab navigator ends its animation on one timer, and then updates its state on a second one of 32 ms. */
export async function waitForTabTransition(): Promise<void> {
  await act(() => delay(TAB_TIMER_DELAY_MS));
  await act(() => delay(TAB_TIMER_DELAY_MS));
}

/** Call once at the top level of a test file. */
export function setUpTestApi() {
  let platforms: FakePlatform[] = [];

  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');

  // Loading modules blocks the event loop, which must then discard the idle sockets that the API has closed.
  beforeAll(() => delay(SOCKET_CLOSE_DELAY_MS));
  afterEach(() => {
    // redux-persist's write timers would keep Jest from exiting.
    for (const { value } of setIntervalSpy.mock.results) clearInterval(value);
    setIntervalSpy.mockClear();

    const reportedErrors = platforms.flatMap(({ log }) =>
      log.getTexts('error')
    );
    platforms = [];
    expect(reportedErrors).toEqual([]);
  });

  async function launchApp(options: LaunchOptions = {}): Promise<TestApp> {
    const {
      apiUrl = API_URL,
      isRendered = true,
      isSignedIn = true,
      subscriptionStatus = 'trial',
    } = options;
    const email = options.email ?? `${randomUUID()}@shoreline.test`;
    const storage = createMemoryStorage(options.storedItems);
    const platform = createFakePlatform({
      os: Platform.OS as StorePlatform,
      nowMs: TEST_START_MS,
      ...options,
      storage,
    });
    platforms.push(platform);
    const runtime = createAppRuntime({ platform, apiUrl });
    const simulation = createSimulation(runtime, platform);
    await runtime.ready;

    const credentials = { email, password: TEST_PASSWORD };
    if (isSignedIn && options.email) {
      await simulation.signIn(credentials);
    } else if (isSignedIn) {
      const session = await sendSignUp(runtime.http, credentials);
      await simulation.devApi.put('/subscription', {
        email,
        status: subscriptionStatus,
      });
      await simulation.openSession(session);
    }
    const batched = batchRenders(runtime, simulation, platform.clock);
    const view = isRendered ? render(<App runtime={batched.runtime} />) : null;

    function wrapInAct<Args extends unknown[]>(
      operation: (...args: Args) => Promise<void>
    ) {
      return async (...args: Args): Promise<void> => {
        await act(() => operation(...args));
        // A second act, because the screens start their requests when the first one ends.
        await act(simulation.waitForRequests);
      };
    }

    const app: TestApp = {
      email,
      platform,
      runtime,
      devApi: simulation.devApi,
      dispatch: runtime.store.dispatch,
      getState: runtime.store.getState,
      getSpeech: () => platform.log.getTexts('speech'),
      getStoredItems: storage.getAllItems,
      advanceSeconds: wrapInAct(batched.simulation.advanceSeconds),
      advanceUntil: wrapInAct(batched.simulation.advanceUntil),
      finishSpeech: wrapInAct(batched.simulation.finishSpeech),
      signIn: wrapInAct(simulation.signIn),
      waitForRequests: wrapInAct(simulation.waitForRequests),
      walkPath: wrapInAct(batched.simulation.walkPath),
      runAction: wrapInAct(async action => void action()),
      async pressButton(name) {
        const button = await screen.findByRole('button', { name });
        await app.runAction(() => fireEvent.press(button));
      },
      async openTab(name) {
        fireEvent.press(await screen.findByLabelText(name));
        await waitForTabTransition();
        await app.waitForRequests();
      },
      restartApp(restartOptions) {
        view?.unmount();
        return launchApp({
          ...options,
          email,
          isSignedIn: false,
          nowMs: platform.clock.getWallTimeMs(),
          position: platform.location.getPosition(),
          storeAccount: platform.billing.getStoreAccount(),
          storedItems: storage.getAllItems(),
          ...restartOptions,
        });
      },
    };
    // Delivers the first location fix.
    await app.advanceSeconds(1);
    if (view) await waitForTabTransition();
    await app.waitForRequests();
    return app;
  }

  return { launchApp };
}
