import { addListener } from '@reduxjs/toolkit';
import type {
  AppDispatch,
  AppThunk,
  ListenerContext,
  RootState,
} from '../types';

const addAppListener = addListener.withTypes<RootState, AppDispatch>();

/** Resolves with the first state, the current one included, that satisfies `predicate`, or with the state after `timeoutMs`. */
export function waitForState(
  predicate: (state: RootState) => boolean,
  timeoutMs = Infinity
): AppThunk<Promise<RootState>> {
  return async (dispatch, getState, { platform: { clock } }) => {
    const startedAtMs = clock.getNowMs();
    const isSettled = (state: RootState) =>
      predicate(state) || clock.getNowMs() - startedAtMs >= timeoutMs;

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

/** Calls `onChange` with the selected value now, and again whenever it changes. */
export function watchState<Value>(
  { getState, startListening }: ListenerContext,
  selectValue: (state: RootState) => Value,
  onChange: (value: Value) => void
): void {
  let currentValue = selectValue(getState());
  startListening({
    // The predicate's own state argument is outdated after a nested dispatch.
    predicate: () => selectValue(getState()) !== currentValue,
    effect: () => {
      currentValue = selectValue(getState());
      onChange(currentValue);
    },
  });
  onChange(currentValue);
}
