/** The runtime tests that do not involve background operation run on iOS only, which shortens the run. */
const IOS_ONLY_TESTS = '<rootDir>/test/runtime/(?!background|journey|recovery)';

function createProject(platform, ignoredPaths = []) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/{scripts,src,test}/**/*.test.{ts,tsx}'],
    // Vitest runs the domain tests, which need no React Native.
    testPathIgnorePatterns: ['<rootDir>/src/domain/', ...ignoredPaths],
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/jest.setup.js',
    ],
    // Reading a global is slow inside Jest's sandbox.
    sandboxInjectedGlobals: [
      'Array',
      'Error',
      'Math',
      'Object',
      'Symbol',
      'process',
    ],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      'node_modules/(?!(@?react-native|@react-navigation|@gorhom|lucide-react-native|react-redux|@reduxjs|immer|uuid|cheap-ruler|standard-navigation))',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android', [IOS_ONLY_TESTS])],
  globalSetup: '<rootDir>/test/globalSetup.ts',
  globalTeardown: '<rootDir>/test/globalTeardown.ts',
  // Each worker has an API process of its own.
  maxWorkers: 2,
  workerIdleMemoryLimit: '1.5GB',
  testTimeout: 120_000,
};
