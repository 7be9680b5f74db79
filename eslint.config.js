const { builtinModules } = require('node:module');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Imports go one way: dev → frontend → core ← backend. */
const FORBIDDEN_IMPORTS = {
  core: ['frontend', 'backend', 'dev'],
  backend: ['frontend', 'dev'],
  frontend: ['backend', 'dev'],
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'screenshots/', '*/ios/', '*/android/']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'dev/tsconfig.json' } },
    },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from })),
        },
      ],
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['*/tests/**'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: builtinModules, patterns: ['node:*', 'react*', 'expo*', '@expo/*'] },
      ],
      'no-restricted-globals': ['error', 'Date', 'performance', 'setTimeout', 'setInterval'],
    },
  },
  {
    // A log line could contain a position or a speed.
    files: ['core/src/**', 'frontend/src/**', 'frontend/index.ts'],
    rules: { 'no-console': 'error' },
  },
]);
