const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const phoneRules = require('./scripts/lint/phoneRules');

const TESTS = '**/__tests__/**';
const inApp = (...layers) => layers.map((layer) => `apps/mobile/src/${layer}/**`);
const folders = (...names) => `^(\\.\\./)+(${names.join('|')})(/|$)`;

const devAndTests = {
  regex: `${folders('dev', 'test', 'bench', 'scripts')}|^@emberseal/dev-app`,
  message: 'The product must work with dev/ and test/ deleted. Hand this in from an entry point.',
};
const firebase = {
  regex: '^@?firebase(/|$)',
  message: 'Only src/sync talks to Firebase. Call a use case in src/application.',
};
const apps = {
  regex: '^@emberseal/(mobile|functions)(/|$)',
  message: 'Packages know nothing of the apps that use them. Take what you need as an argument.',
};
const platforms = {
  regex: '^(react|@react-|expo|@expo|@?firebase|node:|@emberseal/reports)',
  message: 'The domain runs unchanged on phone, browser and server. Do this in the caller.',
};
const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

/** Imports point one way: screens → application → db, sync, media → domain. */
const layer = (targets, sources, message) => ({
  target: targets.map((name) => `apps/mobile/src/${name}`),
  from: sources.map((name) => `apps/mobile/src/${name}`),
  message,
});
const interfaceLayers = ['screens', 'components', 'navigation', 'theme'];
const deviceLayers = ['db', 'sync', 'media'];
const zones = [
  layer(interfaceLayers, deviceLayers, 'Call a hook or use case in src/application instead.'),
  layer(['components', 'theme'], ['screens'], 'Move the shared piece to src/components.'),
  layer(['application'], ['screens', 'components'], 'Return data, and let the screen show it.'),
  layer(
    deviceLayers,
    [...interfaceLayers, 'application'],
    'Lower layers know nothing of their callers. Take what you need as an argument.',
  ),
];

const clock = 'The domain has no clock. Take the time from the command or as an argument.';
const impurities = [
  {
    selector: 'MemberExpression[object.name=/^(Date|performance)$/][property.name=now]',
    message: clock,
  },
  { selector: 'NewExpression[callee.name=Date][arguments.length=0]', message: clock },
  { selector: 'CallExpression[callee.name=dayjs][arguments.length=0]', message: clock },
  { selector: 'CallExpression[callee.object.name=dayjs][arguments.length=0]', message: clock },
  {
    selector:
      'MemberExpression:matches([object.name=Math][property.name=random], [object.name=crypto])',
    message: 'The domain has no randomness. Take ids and seeds as arguments.',
  },
];

/** What runs on a phone. The rest of these folders runs in a browser, a web view or Node. */
const onPhones = {
  files: ['apps/mobile/{App.tsx,index.ts}', '{apps/mobile,packages/*}/src/**/*.{ts,tsx}'],
  ignores: [
    TESTS,
    '**/*.{web,worker}.*',
    'packages/reports/src/cli/**',
    'apps/mobile/src/media/{Background,files/BlobFile,files/browserDigest,pictures/canvasPicture,capture/Webcam,plans/cutTiles}.ts',
    'apps/mobile/src/media/pdf/{canvas,drawInWorker,imageElement,openImage}.ts',
  ],
};

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'coverage', 'dev/.data', 'test-results']),
  expo,
  {
    // TypeScript already checks these, and they are most of the linter's running time.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // A schema and its type share a name. TypeScript catches real clashes.
      '@typescript-eslint/no-redeclare': 'off',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf|wasm)$'] }],
    },
  },
  {
    // What these name with require() is evaluated on first use.
    files: ['**/later*.ts', '**/reports/{fileFormats,src/loading}.ts', TESTS],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright reads a fixture's needs from its first parameter, even when it has none.
  { files: ['test/e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['test/native/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
  { ...onPhones, rules: phoneRules },
  { files: ['apps/**'], ignores: [TESTS], rules: forbidImports(devAndTests) },
  {
    files: ['apps/mobile/**'],
    ignores: [TESTS, ...inApp('sync')],
    rules: forbidImports(devAndTests, firebase),
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: [TESTS],
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  { files: ['packages/**'], ignores: [TESTS], rules: forbidImports(devAndTests, apps, firebase) },
  {
    files: ['packages/domain/**'],
    ignores: [TESTS],
    rules: {
      ...forbidImports(devAndTests, apps, platforms),
      'no-restricted-syntax': ['error', ...impurities],
    },
  },
  {
    files: [`{apps,packages}/${TESTS}`],
    rules: forbidImports({
      regex: '^(\\.\\./)+(dev/|test/(?!support/))',
      message: 'Unit tests share code through test/support only.',
    }),
  },
);
