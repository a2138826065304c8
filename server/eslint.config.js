import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const toolingImports = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Production source must not import from dev/, test/ or bench/.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [toolingImports, ...patterns] }] },
  };
}

export default defineConfig(
  { ignores: ['dist', '.data', '**/*.generated.ts'] },
  eslint.configs.recommended,
  {
    files: ['**/*.ts'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  restrictImports(['src/**']),
  restrictImports(['src/modules/**/*queries.ts'], {
    group: ['**/*routes.js', '**/*service.js'],
    message: 'Imports point from routes to services to queries.',
  }),
  restrictImports(['src/modules/**/*service.ts'], {
    group: ['**/*routes.js'],
    message: 'Imports point from routes to services to queries.',
  }),
);
