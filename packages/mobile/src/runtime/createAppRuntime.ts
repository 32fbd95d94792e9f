// Builds everything that runs outside React, so that the app works with no screen mounted.

import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { createAppTranslator } from '../i18n';
import { createNavigator } from '../navigation/navigator';
import type { KeyValueStorage } from '../platform/system';
import type { Platform } from '../platform/types';
import { createHttpClient } from '../services/httpClient';
import { createTokenStore } from '../services/tokenStore';
import { selectIsOnline } from '../store/core/device/slice';
import { checkPermissions } from '../store/core/permissions/thunks';
import { createRootReducer } from '../store/rootReducer';
import { startListeners } from '../store/startListeners';
import type { AppDispatch, RootState, StoreDependencies } from '../store/types';
import { endSession, restoreSession } from '../store/workflows/account/thunks';
import { createRetryingStorage } from './retryingStorage';
import { createScheduler } from './scheduler';

function createStore(
  dependencies: StoreDependencies,
  storage: KeyValueStorage
) {
  const { crashReporter } = dependencies.platform;
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch
  >({
    onError: error => crashReporter.reportError(error),
  });
  const store = configureStore({
    reducer: createRootReducer(storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse the whole route on every location fix.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });
  return { store, startListening };
}

export function createAppRuntime({
  platform,
  apiUrl,
}: {
  platform: Platform;
  apiUrl: string;
}) {
  const translator = createAppTranslator();
  const scheduler = createScheduler(platform.clock);
  const tokenStore = createTokenStore(platform);
  const { storage, retryFailedWrites } = createRetryingStorage(platform);
  const dependencies: StoreDependencies = {
    platform,
    scheduler,
    tokenStore,
    t: translator.t,
    navigator: createNavigator(),
    flushStorage: () => persistor.flush().then(retryFailedWrites),
    http: createHttpClient({
      apiUrl,
      getToken: tokenStore.getToken,
      isOnline: () => selectIsOnline(store.getState()),
      onUnauthorized: () => void store.dispatch(endSession()),
      waitForDelay: scheduler.waitForDelay,
    }),
  };
  const { store, startListening } = createStore(dependencies, storage);
  const { dispatch, getState } = store;
  const persistor = persistStore(store);

  async function startRuntime(): Promise<void> {
    await new Promise<void>(resolve => {
      persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
    });
    // A keychain or permission error must not prevent the cane link or a stored journey from starting.
    await Promise.all([
      dispatch(restoreSession()).catch(platform.crashReporter.reportError),
      dispatch(checkPermissions()),
    ]);
    startListeners({ ...dependencies, dispatch, getState, startListening });
  }

  return {
    ...dependencies,
    store,
    translator,
    /** Resolves once the stored state is loaded and every listener runs. */
    ready: startRuntime(),
  };
}

export type AppRuntime = ReturnType<typeof createAppRuntime>;
