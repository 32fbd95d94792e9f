// Advances a running app through simulated time, synchronized with the dev API's clock.

import type { AppRuntime } from '@shoreline/mobile/src/runtime/createAppRuntime';
import { selectIsSpeaking } from '@shoreline/mobile/src/store/core/speech/slice';
import { firstUseCompleted } from '@shoreline/mobile/src/store/features/firstUse/slice';
import { startSession } from '@shoreline/mobile/src/store/workflows/account/thunks';
import type { Coordinates, SessionResponse } from '@shoreline/shared';
import axios from 'axios';
import { yieldToEventLoop } from './clock';
import type { FakePlatform } from './createFakePlatform';

const DEFAULT_TIMEOUT_SEC = 3600;

export function createSimulation(
  { http, store }: AppRuntime,
  platform: FakePlatform
) {
  const devApi = axios.create({ baseURL: `${http.defaults.baseURL}/dev` });
  const pendingRequests = new Set<Promise<unknown>>();

  // Each request of the app is tracked, and preceded by setting the API's clock to the phone's.
  const sendRequest = axios.getAdapter(http.defaults.adapter);
  http.defaults.adapter = config => {
    const request = devApi
      .put('/clock', { nowMs: platform.clock.getWallTimeMs() })
      .then(() => sendRequest(config));
    pendingRequests.add(request);
    return request.finally(() => pendingRequests.delete(request));
  };

  async function waitForRequests(): Promise<void> {
    do {
      await Promise.allSettled(pendingRequests);
      await yieldToEventLoop();
    } while (pendingRequests.size > 0);
  }

  /** A request takes no simulated time: it completes before the next second. */
  async function advanceSeconds(durationSec: number): Promise<void> {
    await waitForRequests();
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 1) {
      await platform.clock.advanceTime(1000);
      if (pendingRequests.size > 0) await waitForRequests();
    }
  }

  async function advanceUntil(
    predicate: () => boolean,
    timeoutSec = DEFAULT_TIMEOUT_SEC
  ): Promise<void> {
    await waitForRequests();
    for (let elapsedSec = 0; !predicate(); elapsedSec += 1) {
      if (elapsedSec >= timeoutSec)
        throw new Error(
          `predicate is still false after timeoutSec=${timeoutSec}`
        );
      await advanceSeconds(1);
    }
  }

  async function openSession(session: SessionResponse): Promise<void> {
    await store.dispatch(startSession(session));
    store.dispatch(firstUseCompleted());
    await waitForRequests();
  }

  return {
    /** A client for the dev API's `/dev` endpoints. */
    devApi,
    waitForRequests,
    advanceSeconds,
    advanceUntil,
    openSession,
    finishSpeech: () => advanceUntil(() => !selectIsSpeaking(store.getState())),
    async walkPath(waypoints: Coordinates[], speedMps?: number): Promise<void> {
      platform.location.followPath(waypoints, speedMps);
      await advanceUntil(() => !platform.location.isMoving());
    },
    /** Signs in without the screens, and skips first use. */
    async signIn(credentials: {
      email: string;
      password: string;
    }): Promise<void> {
      const { data } = await http.post<SessionResponse>(
        '/auth/sign-in',
        credentials
      );
      await openSession(data);
    },
  };
}

export type Simulation = ReturnType<typeof createSimulation>;
