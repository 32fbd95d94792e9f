import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import type { Navigator } from '../navigation/navigator';
import type { Platform } from '../platform/types';
import type { Scheduler } from '../runtime/scheduler';
import type { HttpClient } from '../services/httpClient';
import type { TokenStore } from '../services/tokenStore';
import type { createRootReducer } from './rootReducer';

/** The third argument of every thunk. */
export interface StoreDependencies {
  platform: Platform;
  http: HttpClient;
  navigator: Navigator;
  scheduler: Scheduler;
  t: TFunction;
  tokenStore: TokenStore;
  /** Writes pending state to storage without waiting for a timer. */
  flushStorage(): Promise<void>;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

export type AppDispatch = ThunkDispatch<
  RootState,
  StoreDependencies,
  UnknownAction
>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;

/** The argument of each feature's `start…Listeners`, which runs once after the stored state is loaded. */
export interface ListenerContext extends StoreDependencies {
  dispatch: AppDispatch;
  getState(): RootState;
  startListening: TypedStartListening<RootState, AppDispatch>;
}
