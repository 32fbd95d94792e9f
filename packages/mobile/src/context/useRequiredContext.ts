import { useContext, type Context } from 'react';

/** Returns the value of `context`, and throws when no `providerName` is above the caller. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`The component has no ${providerName} ancestor`);
  }
  return value;
}
