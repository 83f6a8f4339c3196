const root = require('./package.json');

const librariesOf = (workspace) => Object.keys(require(`./${workspace}/package.json`).dependencies);
const TESTS = '**/*.test.{ts,tsx}';

/** Dev tooling and tests must run the product's own copy of a library, so they list no second. */
const productLibraries = ['apps/mobile', 'apps/functions', 'packages/domain', 'packages/reports']
  .flatMap(librariesOf)
  .filter((name) => !(name in root.devDependencies));

module.exports = {
  ignoreExportsUsedInFile: { interface: true, type: true },
  // Knip expects this of every Expo app. Ours takes no updates over the air.
  ignoreDependencies: ['expo-updates'],
  workspaces: {
    '.': {
      entry: [
        // Each of these is started or bundled by its path.
        'bench/jobs/**/*.{ts,tsx}',
        '{bench,dev,test}/**/main.ts',
        'scripts/contracts/formats.ts',
      ],
      playwright: { config: ['playwright.config.ts', 'test/tour/playwright.config.ts'] },
      ignoreBinaries: ['expo'],
      // jest.config.js names these in ways that Knip does not follow, or takes them from jest-expo.
      ignoreDependencies: [...productLibraries, /^babel-/, /^@jest\//, '@react-native/jest-preset'],
      ignoreUnresolved: ['babel-jest', 'react-native-worklets/jest/resolver.js'],
    },
    'apps/mobile': {
      entry: [
        TESTS,
        '{index.ts,metro.config.js,minifier.js,plugins/*.js,web/*.js}',
        // Metro takes a `.web` file in place of its twin, so nothing imports one by name.
        '**/*.web.{ts,tsx}',
        // Each is started by its address.
        '**/*.worker.ts',
        // These are evaluated on first use, in ways that Knip does not follow.
        'src/screens/*/*Screen.tsx',
        'src/navigation/{laterScreens.ts,Rehearsal.tsx}',
        'src/sync/firebase/sdk/*.ts',
      ],
      ignoreDependencies: [
        // A native module of Bugsnag's, which Expo links only if the app lists it.
        'expo-application',
        // Used by tests alone.
        'fflate',
        'jsdom',
      ],
    },
    'apps/functions': { entry: [TESTS, 'src/index.ts'], includeEntryExports: true },
    'packages/*': { entry: [TESTS], includeEntryExports: true },
    'dev/app': { entry: ['metro.config.js'], ignoreDependencies: librariesOf('apps/mobile') },
  },
  // Firebase deploys each of its exports.
  ignoreIssues: { 'apps/functions/src/index.ts': ['exports'] },
};
