import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { noImportCycle } from './dev/lint/no-import-cycle.js';

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**'];
const APPS = ['mobile', 'api', 'portal'];

/** Imports run one way: dev, tests and bench → apps → packages. */
function forbidImports(files, workspaces, others = []) {
  const group = [
    ...workspaces.flatMap((name) => [`@smidgen/${name}`, `../**/${name}/src/**`]),
    ...['dev', 'tests', 'bench'].map((folder) => `../**/${folder}/**`),
    '@smidgen/dev',
    ...others,
  ];
  const message = 'This layer may not import that. See docs/architecture.md.';
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

/** Each of these folders of the phone app may import only the ones before it. */
const PHONE_LAYERS = ['services', 'storage', 'sync', 'store'];
const PHONE_UI = ['components', 'hooks', 'features', 'shell'];

function forbidPhoneImports(files, folders = []) {
  const paths = folders.flatMap((folder) => [`../${folder}`, `../../${folder}`]);
  // @date-fns/tz gives NaN on Hermes.
  return forbidImports(files, ['api', 'portal'], ['@date-fns/tz', ...paths]);
}

/** Node and browsers have these, so no test here would fail on them. */
const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
  },
].map((builtIn) => ({ ...builtIn, message: 'The phone’s JavaScript engine, Hermes, lacks it.' }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'screenshots', '**/test-results']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { globals: globals.node },
    plugins: { smidgen: { rules: { 'no-import-cycle': noImportCycle } } },
    settings: { react: { version: '19.2' } },
    rules: {
      'no-nested-ternary': 'error',
      'smidgen/no-import-cycle': 'error',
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
  {
    files: ['apps/mobile/**', 'packages/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...MISSING_ON_HERMES] },
  },
  {
    files: ['apps/mobile/src/{features,shell}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "TemplateLiteral[quasis.0.value.raw='/patients/'][quasis.1.value.raw!='']",
          message: 'Use patientHref, which checks the screen’s name against the route files.',
        },
        {
          selector:
            'JSXElement[openingElement.name.name!=/^(Text|Hint|FinePrint|IconLine|GroupLabel)$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=Literal])',
          message: 'A phone draws text, even a space, only inside a Text.',
        },
      ],
    },
  },
  forbidImports(['packages/**'], APPS, ['react', 'react-native', 'node:*', '@date-fns/tz']),
  forbidPhoneImports(['apps/mobile/**']),
  PHONE_LAYERS.map((layer, index) =>
    forbidPhoneImports(
      [`apps/mobile/src/${layer}/**`],
      [...PHONE_LAYERS.slice(index + 1), ...PHONE_UI],
    ),
  ),
  forbidImports(['apps/api/**'], ['mobile', 'portal']),
  forbidImports(['apps/portal/**'], ['mobile', 'api']),
);
