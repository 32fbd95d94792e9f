import type { ListenerContext, RootState } from './types';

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
