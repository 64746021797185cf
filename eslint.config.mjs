import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'mobile/test/**', 'e2e/**'];

/** Each layer of mobile/src with the layers that it must not import. */
const FORBIDDEN_LAYERS = {
  screens: ['navigation', 'sync', 'database', 'api'],
  features: ['navigation', 'screens'],
  sync: ['navigation', 'screens', 'features', 'store'],
  database: ['navigation', 'screens', 'features', 'store', 'sync'],
  api: ['navigation', 'screens', 'features', 'store', 'sync', 'database'],
  components: ['navigation', 'screens', 'features', 'store', 'sync', 'database', 'api'],
  services: ['navigation', 'screens', 'features', 'store', 'sync', 'database', 'api'],
  domain: [
    'navigation',
    'screens',
    'features',
    'store',
    'sync',
    'database',
    'components',
    'services',
  ],
};

const layerZones = Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
  target: `./mobile/src/${layer}`,
  from: forbiddenLayers.map((forbiddenLayer) => `./mobile/src/${forbiddenLayer}`),
}));

const hermesMessage = 'Hermes does not implement this.';

export default defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', '**/*.generated.ts', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptConfigs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // TypeScript checks these, at a fraction of the cost.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [...layerZones, { target: './mobile', from: ['./dev', './server'] }],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns', 'date-fns/locale', 'lodash'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import the single module: Metro bundles the whole barrel.',
          })),
        },
      ],
      'no-restricted-globals': ['error', { name: 'crypto', message: hermesMessage }],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'RelativeTimeFormat', message: hermesMessage },
        { object: 'Intl', property: 'PluralRules', message: hermesMessage },
        { object: 'Intl', property: 'ListFormat', message: hermesMessage },
        { object: 'Intl', property: 'Segmenter', message: hermesMessage },
        { object: 'Intl', property: 'DisplayNames', message: hermesMessage },
        { object: 'Object', property: 'groupBy', message: hermesMessage },
        { object: 'Map', property: 'groupBy', message: hermesMessage },
        { object: 'Array', property: 'fromAsync', message: hermesMessage },
        { property: 'toSorted', message: hermesMessage },
        { property: 'formatRange', message: hermesMessage },
        { property: 'formatToParts', message: 'Hermes implements this on Android only.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/] > CallExpression[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
        },
      ],
    },
  },
]);
