import { addListener } from '@reduxjs/toolkit';
import { hasElapsed } from '../domain/time';
import type { AppDispatch, AppThunk, RootState } from './types';

const addAppListener = addListener.withTypes<RootState, AppDispatch>();

/** Resolves with the first state, the current one included, that satisfies `predicate`, or with the state after `timeoutMs`. */
export function waitForState(
  predicate: (state: RootState) => boolean,
  timeoutMs = Infinity
): AppThunk<Promise<RootState>> {
  return async (dispatch, getState, { platform: { clock } }) => {
    const startedAtMs = clock.getNowMs();
    const isSettled = (state: RootState) =>
      predicate(state) || hasElapsed(startedAtMs, clock.getNowMs(), timeoutMs);

    if (isSettled(getState())) return getState();
    return new Promise(resolve => {
      dispatch(
        addAppListener({
          predicate: (_action, state) => isSettled(state),
          effect: (_action, listener) => {
            listener.unsubscribe();
            resolve(getState());
          },
        })
      );
    });
  };
}
