// Mocks every module that needs native code, as on a first launch. Import it before index.js.

jest.mock('@notifee/react-native', () => jest.requireActual('./notifeeMock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest')
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('@react-native-voice/voice', () => ({}));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));
jest.mock('react-native-ble-plx', () => ({
  BleManager: jest.fn(() => ({ onStateChange: jest.fn() })),
}));
jest.mock('react-native-config', () => ({
  API_URL: 'http://localhost:3000',
  SENTRY_DSN: 'https://key@sentry.example.com/1',
}));
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.0.0' }));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
  resetGenericPassword: jest.fn(),
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
);
jest.mock('react-native-tts', () => ({ addListener: jest.fn() }));
jest.mock('../../../../specs/NativeAccessibilityButton', () =>
  jest.requireActual('react-native').Platform.OS === 'android'
    ? { isServiceEnabled: async () => false, onPress: jest.fn() }
    : null
);
jest.mock('../../../../specs/NativeBilling', () => ({
  observePurchases: jest.fn(),
  onReceiptToken: jest.fn(),
}));
jest.mock('../../../../specs/NativeCompass', () => ({
  onReading: jest.fn(),
  start: jest.fn(),
}));
jest.mock('../../../../specs/NativeHeadset', () => ({}));
jest.mock('../../../../specs/NativeTicker', () => ({
  onTick: jest.fn(),
  setScreenKeptOn: jest.fn(),
  setWakeLockHeld: jest.fn(),
  start: jest.fn(),
}));
