// Launches the whole app on a simulated phone against the real API.

import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { TEST_PASSWORD } from '@shoreline/dev/api/testLogins';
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
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../App';
import type { TabParamList } from '../src/navigation/types';
import {
  createAppRuntime,
  type AppRuntime,
} from '../src/runtime/createAppRuntime';
import type { AppDispatch, RootState } from '../src/store/types';
import { startTestApiProcess, type TestApiProcess } from './testApiProcess';

/** A fixed start makes departures and transcripts repeatable. */
export const TEST_START_MS = Date.parse('2027-03-02T13:05:00Z');

/** The tab navigator updates its state from a 32 ms timer. */
const TAB_TRANSITION_MS = 80;

export interface LaunchOptions extends Partial<
  Pick<
    FakePlatformOptions,
    'locale' | 'nowMs' | 'permissionStatus' | 'position'
  >
> {
  /** Signs in to this existing account instead of creating one. */
  email?: string;
  isRendered?: boolean;
  isSignedIn?: boolean;
  storedItems?: Record<string, string>;
  subscriptionStatus?: SubscriptionStatus;
}

export interface TestApp extends Simulation {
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

function wrapInAct<Args extends unknown[]>(
  operation: (...args: Args) => Promise<void>
) {
  return async (...args: Args): Promise<void> => {
    await act(() => operation(...args));
  };
}

/** Call once at the top level of a test file. */
export function setUpTestApi() {
  let api: TestApiProcess;
  let platforms: FakePlatform[] = [];

  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');

  beforeAll(async () => {
    api = await startTestApiProcess(TEST_START_MS);
  });
  afterAll(() => api.close());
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
    const runtime = createAppRuntime({ platform, apiUrl: api.url });
    const simulation = createSimulation(runtime, platform);
    await runtime.ready;

    if (isSignedIn) {
      const credentials = { email, password: TEST_PASSWORD };
      if (!options.email) {
        await runtime.http.post('/auth/sign-up', credentials);
        await simulation.devApi.put('/subscription', {
          email,
          status: subscriptionStatus,
        });
      }
      await simulation.signIn(credentials);
    }
    const view = isRendered ? render(<App runtime={runtime} />) : null;

    const app: TestApp = {
      email,
      platform,
      runtime,
      devApi: simulation.devApi,
      dispatch: runtime.store.dispatch,
      getState: runtime.store.getState,
      getSpeech: () => platform.log.getTexts('speech'),
      getStoredItems: storage.getAllItems,
      advanceSeconds: wrapInAct(simulation.advanceSeconds),
      advanceUntil: wrapInAct(simulation.advanceUntil),
      finishSpeech: wrapInAct(simulation.finishSpeech),
      signIn: wrapInAct(simulation.signIn),
      waitForRequests: wrapInAct(simulation.waitForRequests),
      walkPath: wrapInAct(simulation.walkPath),
      async runAction(action) {
        await act(async () => void action());
        // A second act, because the screens that `action` mounts start their requests when the first one ends.
        await app.waitForRequests();
      },
      async pressButton(name) {
        const button = await screen.findByRole('button', { name });
        await app.runAction(() => fireEvent.press(button));
      },
      async openTab(name) {
        fireEvent.press(await screen.findByLabelText(name));
        await act(() => delay(TAB_TRANSITION_MS));
        await app.waitForRequests();
      },
      restartApp(restartOptions) {
        view?.unmount();
        return launchApp({
          ...options,
          email,
          isSignedIn: false,
          nowMs: platform.clock.getNowMs(),
          position: platform.location.getPosition(),
          storedItems: storage.getAllItems(),
          ...restartOptions,
        });
      },
    };
    // Delivers the first location fix.
    await app.advanceSeconds(1);
    await app.waitForRequests();
    return app;
  }

  return { launchApp };
}
