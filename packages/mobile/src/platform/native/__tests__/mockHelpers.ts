import { setImmediate } from 'node:timers/promises';
import { Platform } from 'react-native';

/** Resolves after every pending promise callback has run, also under fake timers. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

/** Defines a suite in the Jest project of `os` only. */
export function describeOnPlatform(
  os: 'android' | 'ios',
  defineTests: () => void
): void {
  if (Platform.OS === os) describe(`on ${os}`, defineTests);
}

export function getLastArguments<Arguments extends unknown[]>(
  mockFunction: (...callArguments: Arguments) => unknown
): Arguments {
  const { lastCall } = (mockFunction as jest.Mock).mock;
  if (!lastCall) throw new Error('mockFunction has not been called');
  return lastCall;
}
