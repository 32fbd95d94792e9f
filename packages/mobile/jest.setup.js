jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

// A factory, so that a test without components does not load the library.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  // The bottom sheet otherwise logs a development-only warning for each hook.
  reanimated.configureReanimatedLogger({
    level: reanimated.ReanimatedLogLevel.error,
  });
  return reanimated;
});

// React captures a stack for each element that it creates, and Jest raises this limit to 100.
Error.stackTraceLimit = 5;

// The preset's `now` is a mock function, which records each of React's many calls.
performance.now = Date.now;
