const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** For each directory of `src`, the other directories that it may import. */
const ALLOWED_LAYER_IMPORTS = {
  domain: [],
  i18n: ['domain'],
  services: ['domain'],
  platform: ['services', 'domain'],
  database: ['services', 'domain'],
  storage: ['services', 'domain'],
  pdf: ['i18n', 'domain'],
  archive: ['i18n', 'services', 'domain'],
  queries: ['database', 'storage', 'pdf', 'archive', 'services', 'domain'],
  commands: ['queries', 'database', 'storage', 'pdf', 'archive', 'services', 'domain'],
  ui: ['commands', 'queries', 'i18n', 'services', 'domain'],
};

const LAYER_ZONES = Object.entries(ALLOWED_LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
  message: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
}));

const MISSING_IN_HERMES = 'Hermes does not implement this API.';

function restrictGlobals(names, message) {
  return names.map((name) => ({ name, message }));
}

function restrictProperties(object, properties) {
  return properties.map((property) => ({ object, property, message: MISSING_IN_HERMES }));
}

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'ios', 'android', 'test-results', 'coverage']),
  expoConfig,
  {
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'dev/tsconfig.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...LAYER_ZONES,
            { target: './src/App.tsx', from: './src/platform' },
            { target: ['./src', './index.ts'], from: ['./dev', './tests'] },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...restrictGlobals(['Buffer', 'crypto', 'Temporal', 'WebAssembly'], MISSING_IN_HERMES),
        ...restrictGlobals(
          ['document', 'localStorage', 'navigator', 'window'],
          'DOM APIs do not exist on a phone.',
        ),
        ...restrictGlobals(
          ['EventSource', 'fetch', 'WebSocket', 'XMLHttpRequest'],
          'The app makes no network requests.',
        ),
      ],
      'no-restricted-properties': [
        'error',
        ...restrictProperties(undefined, ['toSorted', 'toHex', 'toBase64']),
        ...restrictProperties('Array', ['fromAsync']),
        ...restrictProperties('RegExp', ['escape']),
        ...restrictProperties('Symbol', ['dispose', 'asyncDispose']),
        ...restrictProperties('Uint8Array', ['fromBase64', 'fromHex']),
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
          message: MISSING_IN_HERMES,
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: MISSING_IN_HERMES },
        { selector: 'VariableDeclaration[kind=/using/]', message: MISSING_IN_HERMES },
      ],
    },
  },
]);
