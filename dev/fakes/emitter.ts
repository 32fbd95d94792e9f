import type { Unsubscribe } from '@shoreline/mobile/src/platform/system';

export function createEmitter<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(value: Value): void {
      for (const listener of [...listeners]) listener(value);
    },
  };
}

/** A value whose subscribers receive it at once and on each change. */
export function createObservableValue<Value>(initialValue: Value) {
  const changes = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value: Value): void {
      if (value === currentValue) return;
      currentValue = value;
      changes.emit(value);
    },
    onChange: changes.subscribe,
    subscribe(listener: (value: Value) => void): Unsubscribe {
      listener(currentValue);
      return changes.subscribe(listener);
    },
  };
}
