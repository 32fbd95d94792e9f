import { addListener } from '@reduxjs/toolkit';
import type { AppDispatch, AppThunk, RootState } from './types';

const addAppListener = addListener.withTypes<RootState, AppDispatch>();

/** Resolves with the first state, the current one included, that satisfies `predicate`. */
export function waitForState(
  predicate: (state: RootState) => boolean
): AppThunk<Promise<RootState>> {
  return async (dispatch, getState) => {
    if (predicate(getState())) return getState();
    return new Promise(resolve => {
      dispatch(
        addAppListener({
          predicate: (_action, state) => predicate(state),
          effect: (_action, listener) => {
            listener.unsubscribe();
            resolve(getState());
          },
        })
      );
    });
  };
}
