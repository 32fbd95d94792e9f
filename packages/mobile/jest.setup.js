const {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} = require('react-native-reanimated');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

// The bottom sheet otherwise logs a development-only warning for each hook.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
