// Native modules that jest-expo does not cover. A test may replace any of them with its own mock.
require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The list's own mock is broken. Given sizes, the real list renders.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}));

jest.mock('expo-crypto', () => {
  const { createHash, randomBytes, randomUUID, webcrypto } = require('node:crypto');
  const hash = (algorithm, data) => createHash(algorithm.replace('-', '')).update(data);
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    CryptoEncoding: { HEX: 'hex', BASE64: 'base64' },
    randomUUID,
    getRandomBytes: (count) => new Uint8Array(randomBytes(count)),
    getRandomValues: (array) => webcrypto.getRandomValues(array),
    digest: async (algorithm, data) =>
      new Uint8Array(hash(algorithm, new Uint8Array(data)).digest()).buffer,
    digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
      hash(algorithm, text).digest(encoding),
  };
});

jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  createVideoPlayer: jest.fn(),
  useVideoPlayer: jest.fn(() => ({
    status: 'readyToPlay',
    play: jest.fn(),
    pause: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  })),
}));
jest.mock('react-native-signature-canvas', () => 'SignatureCanvas');

// Animations need the real clock, so it cannot be held still here. No slice ends, all the same.
jest.mock('@emberseal/mobile/src/db/slices', () => ({
  ...jest.requireActual('@emberseal/mobile/src/db/slices'),
  sliceIsSpent: () => false,
  giveWay: () => undefined,
  eachInSlices: async (things, visit) => [...things].forEach((thing) => visit(thing)),
}));
