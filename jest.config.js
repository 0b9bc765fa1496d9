const ESBUILD_TRANSFORMER = '<rootDir>/test/setup/esbuild-transformer.js';

// Prefixes of the packages that publish ES modules, and of those that also need Babel.
const ES_MODULE_PACKAGES = 'firebase/|@firebase/|d3-|internmap';
const REACT_NATIVE_PACKAGES =
  '@?react-native|@react-navigation|@?expo|jest-expo|@shopify/flash-list|standard-navigation';
// These use Flow types or inlined constants, so the jest-expo preset transforms them.
const PRESET_PACKAGES = 'react-native(-ble-plx)?/|@react-native|@?expo|jest-expo';

const commonOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  roots: ['<rootDir>/test'],
  // A global look-up is slow in Jest's sandbox. React, Drizzle and the signal code make millions.
  sandboxInjectedGlobals: [
    'Array',
    'Error',
    'Math',
    'Number',
    'Object',
    'Reflect',
    'RegExp',
    'String',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup/fail-on-logged-defect.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES}|${REACT_NATIVE_PACKAGES})`],
};

const nodeOptions = { ...commonOptions, transform: { '\\.(m?js|tsx?|sql)$': ESBUILD_TRANSFORMER } };

function getPhoneOptions(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: {
      [`/node_modules/(${ES_MODULE_PACKAGES}).*\\.m?js$`]: ESBUILD_TRANSFORMER,
      [`^(?!.*/node_modules/(${PRESET_PACKAGES})).*\\.([jt]sx?|sql)$`]: [
        '<rootDir>/test/setup/phone-transformer.js',
        { caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: [
      ...commonOptions.setupFilesAfterEnv,
      '<rootDir>/test/setup/native-modules.ts',
    ],
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...nodeOptions, displayName: 'unit', testMatch: ['<rootDir>/test/unit/**/*.test.ts'] },
    {
      ...getPhoneOptions('ios'),
      testMatch: ['<rootDir>/test/{screens,native}/**/*.test.{ts,tsx}'],
    },
    { ...getPhoneOptions('android'), testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'] },
    {
      ...nodeOptions,
      displayName: 'emulator',
      testMatch: ['<rootDir>/test/emulator/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/setup/webchannel-transport.ts'],
      setupFilesAfterEnv: [
        ...commonOptions.setupFilesAfterEnv,
        '<rootDir>/test/setup/clear-firestore.ts',
      ],
      moduleNameMapper: {
        ...commonOptions.moduleNameMapper,
        // Phones use WebChannel. The Node build uses gRPC, whose listen stream the emulator
        // intermittently corrupts: https://github.com/firebase/firebase-tools/issues/8654
        '^@firebase/firestore$': '<rootDir>/node_modules/@firebase/firestore/dist/index.cjs.js',
      },
    },
  ],
};
