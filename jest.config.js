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
  testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
  modulePaths: ['<rootDir>/src'],
  setupFilesAfterEnv: ['<rootDir>/test/jestSetup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('unit', ['{src,dev,scripts,test/faults}/**/*.test.ts']),
    {
      ...createProject('native', ['{src,test/faults}/**/*.test.tsx']),
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      // Metro loads these from source. Their prebuilt copies hold worklets of another version.
      moduleNameMapper: {
        '^react-native-draggable-flatlist$':
          'react-native-draggable-flatlist/src',
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
    },
    createProject('gpsbabel', ['test/gpsbabel/*.test.ts']),
    createProject('reference', ['test/reference/*.test.ts']),
  ],
};
