const expoConfig = require('eslint-config-expo/flat');
const lingui = require('eslint-plugin-lingui');
const { defineConfig, globalIgnores } = require('eslint/config');
const { readdirSync } = require('node:fs');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

// Each directory of src, with the directories that it may import.
const ALLOWED_IMPORTS = {
  domain: [],
  services: ['domain'],
  database: ['domain', 'services'],
  storage: ['database', 'domain', 'services'],
  i18n: ['domain', 'services'],
  ui: ['domain', 'i18n', 'services'],
  exports: ['domain', 'i18n', 'services'],
  platform: ['domain', 'i18n', 'services', 'ui'],
  features: ['database', 'domain', 'exports', 'i18n', 'routes.ts', 'services', 'storage', 'ui'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `src/${directory}`,
    from: 'src',
    except: [directory, ...allowedDirectories],
  })),
  ...readdirSync(`${__dirname}/src/features`).map((feature) => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [...new Set([feature, 'shared'])],
  })),
  { target: 'src/*.{ts,tsx}', from: 'src/platform' },
  { target: ['src', 'index.ts'], from: ['dev', 'test', 'bench'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this API on both platforms.';
const missingHermesProperties = [
  ...['toSorted', 'formatRange', 'formatToParts'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['ListFormat', 'DisplayNames', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/]' +
  '[object.arguments.length=0][property.name!="next"]';

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'android', 'ios', 'screenshots']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // The type checker covers these four, and each parses every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['{src,dev,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    plugins: { lingui },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-properties': ['error', ...missingHermesProperties],
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>: the index bundles every icon.',
        },
      ],
      'lingui/t-call-in-function': 'error',
      'lingui/no-expression-in-message': 'error',
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'kysely', '@lingui/*'] }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
]);
