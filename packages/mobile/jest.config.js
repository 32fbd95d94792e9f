const { availableParallelism } = require('node:os');

/** The other tests do not depend on the OS, and run as iOS only. */
const ANDROID_TESTS = [
  '<rootDir>/src/components/__tests__/*.test.tsx',
  '<rootDir>/src/platform/native/**/*.test.{ts,tsx}',
  '<rootDir>/test/acceptance/*.test.tsx',
  '<rootDir>/test/runtime/{background,journey,recovery}.test.tsx',
];
const ALL_TESTS = ['<rootDir>/{scripts,src,test}/**/*.test.{ts,tsx}'];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch,
    // Vitest runs the domain tests, which need no React Native.
    testPathIgnorePatterns: ['<rootDir>/src/domain/'],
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
    transform: { '\\.(m?js|tsx?)$': '<rootDir>/jest.transformer.js' },
    transformIgnorePatterns: [
      'node_modules/(?!(@?react-native|@react-navigation|@gorhom|lucide-react-native|react-redux|@reduxjs|immer|uuid|cheap-ruler|standard-navigation))',
    ],
  };
}

module.exports = {
  projects: [
    createProject('ios', ALL_TESTS),
    createProject('android', ANDROID_TESTS),
  ],
  globalSetup: '<rootDir>/test/globalSetup.ts',
  globalTeardown: '<rootDir>/test/globalTeardown.ts',
  // Each worker has an API process of its own, which needs CPU time and database connections.
  maxWorkers: Math.min(Math.ceil(availableParallelism() * 0.75), 6),
  workerIdleMemoryLimit: '1.5GB',
  testTimeout: 120_000,
};
