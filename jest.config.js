const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const generated = ['<rootDir>/apps/[^/]+/dist/', '<rootDir>/\\.cache/', '<rootDir>/dev/\\.data/'];
const source = '\\.m?[jt]sx?$';

/** Dependencies that ship only ES modules, which jest has to compile. */
const modulesOnly = [
  '@exodus',
  '@noble',
  '@react-native-async-storage',
  'brotli',
  'dfa',
  'fontkit',
  'linebreak',
  'saxen',
  'unicode-',
];
const reactNative = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
];
/** These resolve to ES modules or TypeScript on a phone, and need nothing that only Babel does. */
const plainOnPhone = [
  ...modulesOnly,
  '@?firebase',
  'pdfkit',
  'png-js',
  'react-native-reanimated/',
  '@react-navigation/',
];
const swc = [
  '@swc/jest',
  { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
];
const compileOnly = (packages) => `/node_modules/(?!.*node_modules/)(?!${packages.join('|')})`;

// Counts from two compilers do not add up, so each folder's coverage comes from one of them.
const onNode = {
  coveragePathIgnorePatterns: ['<rootDir>/apps/mobile/src/(?!db/|sync/)'],
  testEnvironment: 'node',
  transform: { [source]: swc },
  transformIgnorePatterns: [compileOnly(modulesOnly)],
  modulePathIgnorePatterns: generated,
};

function onPhone(platform, { watchPlugins, ...preset }, files) {
  const babel = {
    presets: ['babel-preset-expo'],
    plugins: ['babel-plugin-dynamic-import-node'],
    caller: { name: 'metro', platform },
  };
  const { '\\.[jt]sx?$': withoutPreset, ...assets } = preset.transform;
  return {
    ...preset,
    displayName: platform,
    testMatch: files.map((file) => `<rootDir>/{apps/mobile,dev}/**/${file}`),
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      [`/node_modules/(${plainOnPhone.join('|')}).*${source}`]: swc,
      [source]: ['babel-jest', babel],
      ...assets,
    },
    transformIgnorePatterns: [
      compileOnly([...plainOnPhone, ...reactNative]),
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    coveragePathIgnorePatterns: ['<rootDir>/(packages|apps/functions|apps/mobile/src/(db|sync))/'],
    setupFilesAfterEnv: ['<rootDir>/test/native/mocks.js'],
    modulePathIgnorePatterns: generated,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...onNode,
      displayName: 'node',
      setupFiles: ['<rootDir>/test/support/stillClock.ts'],
      testMatch: ['<rootDir>/{apps,packages,dev,test,bench,scripts}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(emulator|e2e)/', '\\.native\\.'],
    },
    onPhone('ios', iosPreset, ['*.test.tsx', '*.native.test.ts']),
    onPhone('android', androidPreset, ['*.native.test.{ts,tsx}']),
    {
      ...onNode,
      displayName: 'emulator',
      testMatch: ['<rootDir>/test/emulator/**/*.test.ts'],
      globalSetup: '<rootDir>/test/stack/jestSetup.ts',
      globalTeardown: '<rootDir>/test/stack/jestTeardown.ts',
    },
  ],
  collectCoverageFrom: ['{apps,packages}/*/src/**/*.{ts,tsx}', '!**/__tests__/**', '!**/*.d.ts'],
  // Highest where a fault costs most. Screens and browser twins are also covered by browser tests.
  coverageThreshold: {
    './packages/domain/': { branches: 90, lines: 95 },
    './apps/mobile/src/db/': { branches: 90, lines: 95 },
    './apps/mobile/src/sync/': { branches: 90, lines: 92 },
    './apps/functions/': { branches: 80, lines: 88 },
    './packages/reports/': { branches: 78, lines: 92 },
    './apps/mobile/src/application/': { branches: 45, lines: 65 },
    './apps/mobile/src/components/': { branches: 55, lines: 62 },
    './apps/mobile/src/screens/': { branches: 40, lines: 50 },
    './apps/mobile/src/media/': { branches: 35, lines: 35 },
  },
  coverageReporters: ['text-summary', 'json-summary', 'html'],
};
