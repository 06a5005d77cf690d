const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'uuid',
];

const createProject = (displayName, testPatterns) => ({
  displayName,
  preset: 'jest-expo',
  testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
  modulePaths: ['<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/jestSetup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('unit', [
      '{src,dev,scripts}/**/*.test.{ts,tsx}',
      'test/faults/*.test.{ts,tsx}',
    ]),
    createProject('gpsbabel', ['test/gpsbabel/*.test.ts']),
    createProject('reference', ['test/reference/*.test.ts']),
  ],
};
