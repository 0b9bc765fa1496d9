const iosPreset = require('jest-expo/ios/jest-preset');

// These packages publish untranspiled or ES module code.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'jest-expo',
  '@shopify/flash-list',
  'standard-navigation',
  'firebase/',
  '@firebase',
  'd3-',
  'internmap',
];

const commonOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/output/'],
  transform: { '\\.(mjs|[jt]sx?)$': iosPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

const reactNativeOptions = {
  ...commonOptions,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup/native-modules.ts'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
    },
    {
      ...reactNativeOptions,
      displayName: 'screens',
      preset: 'jest-expo/ios',
      fakeTimers: {
        enableGlobally: true,
        doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
      },
      testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...reactNativeOptions,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    })),
    {
      ...commonOptions,
      displayName: 'emulator',
      testMatch: ['<rootDir>/test/emulator/**/*.test.ts'],
    },
  ],
};
