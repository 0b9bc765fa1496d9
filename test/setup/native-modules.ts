import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return { randomUUID, getRandomBytesAsync: async (byteCount: number) => randomBytes(byteCount) };
});

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
  getAvailableVoicesAsync: jest.fn(async () => [{ language: 'en-GB' }, { language: 'pl-PL' }]),
}));

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));

// Jest has no layout, and FlashList renders no rows in a viewport without a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 80 }),
  };
});

// React Native's own Animated calls findNodeHandle, which logs an error under StrictMode.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  findNodeHandle: () => null,
}));

const reactNative = jest.requireActual('react-native');

// Each export is a getter that calls require on every access, which is slow in Jest. Cache its value.
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let value: unknown;
  if (get) Object.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}

// Every view is at the top of the window, so DeferredSections mounts all of its children.
reactNative.View.prototype.measureInWindow = (onMeasured) => onMeasured(0, 0, 0, 0);

// The emulators of the server tests run at the same time, and no screen test may reach them.
global.fetch = () => Promise.reject(new TypeError('Network request failed'));

// React captures a stack for the first 10,000 elements of each second of this clock, which would
// dominate a render. A test whose code reads this clock must use fake timers, which replace it.
performance.now = () => 0;
// Jest's default is 100 frames.
Error.stackTraceLimit = 10;
