// The native modules of a phone on which the app has just been installed.

import type { StorePlatform } from '@shoreline/shared';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** The result serves as a promise and as a subscription. */
function createDefaultResult(): unknown {
  return Object.assign(Promise.resolve(null), { remove() {} });
}

/** Returns `members`, extended by `defaultMethod` under every other name. */
export function createNativeObject(
  members: object,
  defaultMethod = createDefaultResult
): object {
  return new Proxy(members, {
    get: (target, name) =>
      Reflect.get(target, name) ??
      (typeof name === 'string' ? defaultMethod : undefined),
  });
}

function defineConstants(constants: object) {
  return { ...constants, getConstants: () => constants };
}

/** A null module is one whose JavaScript has a default for its absence. */
function listModuleMembers(os: StorePlatform): Record<string, object | null> {
  return {
    AppState: defineConstants({ initialAppState: 'active' }),
    Appearance: { getColorScheme: () => 'light' },
    BlobModule: null,
    DeviceInfo: defineConstants({
      Dimensions: { window: WINDOW, screen: WINDOW },
    }),
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: null,
    // An undefined flag has its default value.
    NativeReactNativeFeatureFlagsCxx: createNativeObject({}, () => undefined),
    PlatformConstants: defineConstants({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      ...(os === 'ios' ? { osVersion: '27.0' } : { Version: 36 }),
    }),
    RNAsyncStorage: { legacy_multiGet: async () => [] },
    RNCConfigModule: {
      getConfig: () => ({
        config: {
          API_URL: 'https://api.example.com',
          PRIVACY_POLICY_URL: 'https://example.com/privacy',
          TERMS_OF_USE_URL: 'https://example.com/terms',
        },
      }),
    },
    RNCNetInfo: {
      getCurrentState: async () => ({ type: 'none', isConnected: false }),
    },
    RNPermissions: {
      check: async () => 'denied',
      checkMultiple: async (names: string[]) =>
        Object.fromEntries(names.map(name => [name, 'denied'])),
      checkNotifications: async () => ({ status: 'denied' }),
    },
    SourceCode: defineConstants({ scriptURL: 'file:///main.jsbundle' }),
  };
}

export function createNativeModuleProxy(os: StorePlatform): object {
  const membersByName = listModuleMembers(os);
  return new Proxy(membersByName, {
    get(_target, name: string) {
      const isAbsent =
        membersByName[name] === null ||
        (os === 'ios' && name.endsWith('Android'));
      return isAbsent ? null : createNativeObject(membersByName[name] ?? {});
    },
  });
}

export const SAFE_AREA_EVENT = {
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
  frame: { x: 0, y: 0, ...WINDOW },
};
