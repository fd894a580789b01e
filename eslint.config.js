import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**'];
const APPS = ['mobile', 'api', 'portal'];

/** Imports run one way: dev, tests and bench → apps → packages. */
function forbidImports(files, workspaces, libraries = []) {
  const group = [
    ...workspaces.flatMap((name) => [`@smidgen/${name}`, `../**/${name}/src/**`]),
    ...['dev', 'tests', 'bench'].map((folder) => `../**/${folder}/**`),
    '@smidgen/dev',
    ...libraries,
  ];
  const message = 'This layer may not import that. See docs/architecture.md.';
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'screenshots', '**/test-results']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { globals: globals.node },
    settings: { react: { version: '19.2' } },
    rules: {
      'no-nested-ternary': 'error',
      // TypeScript checks imports, and far faster.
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
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  forbidImports(['packages/**'], APPS, ['react', 'react-native', 'node:*', '@date-fns/tz']),
  // @date-fns/tz gives NaN on Hermes.
  forbidImports(['apps/mobile/**'], ['api', 'portal'], ['@date-fns/tz']),
  forbidImports(['apps/api/**'], ['mobile', 'portal']),
  forbidImports(['apps/portal/**'], ['mobile', 'api']),
);
