// A zone behind UTC exposes a local date that was converted through UTC.
process.env.TZ = 'America/Bogota';

const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  'd3-',
  'expo',
  'make-plural',
  'nativewind',
  'react-native',
  'standard-navigation',
];
const transformIgnorePatterns = [
  `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  '/node_modules/react-native-(reanimated|worklets)/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

/** @param {'ios' | 'android'} platform */
function createScreenProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{acceptance,screens}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns,
    // Worklets are compiled from source, as Metro does.
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: [
      '<rootDir>/test/support/mockNativeModules.ts',
      '<rootDir>/test/support/setUpScreenTests.ts',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'lib',
      testMatch: ['<rootDir>/test/{lib,release}/**/*.test.ts'],
      transformIgnorePatterns,
      setupFiles: ['<rootDir>/test/support/seedPropertyTests.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
