import javascript from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const OUTSIDE_SERVER = ['**/dev/**', '**/mobile/**'];
const HTTP_LAYER = ['express', '**/routes/**', '**/middleware/**'];
const POSTGRES = ['pg', 'drizzle-orm', '**/postgres/**'];

const FORBIDDEN_IMPORTS_BY_DIRECTORY = {
  routes: [...POSTGRES, '**/repositories/**'],
  middleware: [...POSTGRES, '**/repositories/**', '**/routes/**'],
  services: [...POSTGRES, ...HTTP_LAYER],
  repositories: [...HTTP_LAYER, '**/services/**'],
  '{domain,validations,config}': [
    ...POSTGRES,
    ...HTTP_LAYER,
    '**/services/**',
    '**/repositories/**',
  ],
};

function restrictImports(patterns) {
  const message = 'Imports run routes → services → repositories, and stay within server/.';
  return {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group: [...OUTSIDE_SERVER, ...patterns], message }] },
    ],
  };
}

export default defineConfig(
  globalIgnores(['dist']),
  javascript.configs.recommended,
  typescriptConfigs.recommended,
  { languageOptions: { parserOptions: { tsconfigRootDir: import.meta.dirname } } },
  {
    files: ['src/**/*.ts', 'scripts/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      ...restrictImports([]),
    },
  },
  Object.entries(FORBIDDEN_IMPORTS_BY_DIRECTORY).map(([directory, patterns]) => ({
    files: [`src/${directory}/**/*.ts`],
    rules: restrictImports(patterns),
  })),
  {
    files: ['src/routes/**/*.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'repositories', message: 'A route calls a service.' },
      ],
    },
  },
);
