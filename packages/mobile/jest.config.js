function createProject(platform) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/{scripts,src,test}/**/*.test.{ts,tsx}'],
    // Vitest runs the domain tests, which need no React Native.
    testPathIgnorePatterns: ['<rootDir>/src/domain/'],
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/jest.setup.js',
    ],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      'node_modules/(?!(@?react-native|@react-navigation|@gorhom|lucide-react-native|react-redux|@reduxjs|immer|uuid|cheap-ruler|standard-navigation))',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
};
