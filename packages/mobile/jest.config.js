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
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'process'],
    transform: { '\\.(m?js|tsx?)$': '<rootDir>/jest.transformer.js' },
    transformIgnorePatterns: [
      'node_modules/(?!(@?react-native|@react-navigation|@gorhom|lucide-react-native|react-redux|@reduxjs|immer|uuid|cheap-ruler|standard-navigation))',
      // These are already CommonJS.
      '/lib/commonjs/.*\\.js$',
      '/Libraries/Renderer/implementations/',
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
  // A worker waits while its API process runs, so the two share a core. The maximum limits database connections.
  maxWorkers: Math.min(availableParallelism(), 6),
  workerIdleMemoryLimit: '1.5GB',
  testTimeout: 120_000,
};
