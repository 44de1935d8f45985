const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

const PRODUCT_FILES = ['index.ts', 'start.tsx', '{app,components,hooks,lib}/**/*.{ts,tsx}'];
const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

// A layer imports only from the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'lib/journal', 'lib/ports', 'lib/kakeibo'];
const ADAPTERS = ['lib/db', 'lib/device'];
const PRESENTATION = ['lib/i18n', 'lib/theme'];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: [...ADAPTERS, ...PRESENTATION],
    from: ['app', 'components', 'hooks', 'lib/journal'],
    message: 'Adapters, i18n and the theme depend only on lib/ports and lib/kakeibo.',
  },
  {
    target: ['lib/journal', 'lib/ports', 'lib/kakeibo', ...ADAPTERS],
    from: PRESENTATION,
    message: 'Pass translated text and colours as arguments.',
  },
  {
    target: ['start.tsx', ...LAYERS, ...PRESENTATION],
    from: ADAPTERS,
    message: 'Only entry points import lib/db and lib/device.',
  },
  {
    target: '.',
    from: ['dev', 'test', 'bench', 'scripts'],
    message: 'Product code must not import development code.',
  },
];

const HERMES_MESSAGE = 'Hermes lacks this API or implements it differently on iOS and Android.';
const HERMES_MISSING_PROPERTIES = [
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'supportedValuesOf' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));
const HERMES_MISSING_SYNTAX = [
  'Literal[regex.flags=/v/]',
  'Property[key.name=/^(signDisplay|notation|roundingMode|trailingZeroDisplay)$/]',
].map((selector) => ({ selector, message: HERMES_MESSAGE }));

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  message: 'Colours belong in lib/theme.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'playwright-report']),
  expoConfig,
  {
    // These rules parse every imported package, and tsc reports the same errors.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', '.*[hH]int', 'title', 'placeholder', 'message', 'caption'],
          },
          callees: { exclude: ['.*'] },
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['Iterator', 'Temporal'].map((name) => ({ name, message: HERMES_MESSAGE })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network requests.',
        })),
        ...['__DEV__', 'document', 'window'].map((name) => ({
          name,
          message: 'Inject development and browser behaviour from dev/index.ts.',
        })),
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...['date-fns', 'date-fns/locale', '@expo/vector-icons'].map((name) => ({
              name,
              allowTypeImports: true,
              message: 'Import from a subpath: Metro bundles every export of the index.',
            })),
            { name: 'react-native', importNames: ['Alert'], message: 'Use the kit dialog.' },
          ],
          patterns: [{ group: ['@react-navigation/*'], message: 'Import from expo-router.' }],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES,
        { object: 'StyleSheet', property: 'absoluteFillObject', message: 'Use absoluteFill.' },
      ],
      'no-restricted-syntax': ['error', ...HERMES_MISSING_SYNTAX, COLOR_LITERAL],
    },
  },
  {
    files: ['lib/theme/**/*.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', ...HERMES_MISSING_SYNTAX] },
  },
  {
    // jest.mock factories are hoisted above imports, so they must use require.
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
