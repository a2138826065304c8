const typescriptPlugin = require('@typescript-eslint/eslint-plugin');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'test-results/',
    '**/*.generated.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      ...typescriptPlugin.configs['recommended-type-checked'].rules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // The compiler already checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development-only behaviour belongs in dev/.' },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './test', './server'] },
            { target: './src/design-system', from: './src', except: ['./design-system'] },
            {
              target: './src/services',
              from: ['components', 'contexts', 'hooks', 'navigation', 'screens'].map(
                (directory) => `./src/${directory}`,
              ),
            },
            { target: ['./src/components', './src/hooks', './src/utils'], from: './src/screens' },
          ],
        },
      ],
    },
  },
  {
    // A Playwright fixture must destructure its first parameter, and its `use` is not a React hook.
    files: ['test/e2e/**', 'dev/screenshots/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
