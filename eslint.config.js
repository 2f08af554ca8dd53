import { defineConfig } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'DisplayNames',
    'ListFormat',
    'Locale',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
];

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', '.data/', 'test-results/', 'playwright-report/'] },
  typescriptConfigs.recommended,
  {
    files: ['frontend/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    extends: [expoConfig],
    // TypeScript checks these, and much faster.
    rules: Object.fromEntries(
      ['namespace', 'default', 'export', 'no-unresolved', 'no-named-as-default', 'no-named-as-default-member'].map(
        (name) => [`import/${name}`, 'off'],
      ),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
    },
  },
  {
    files: ['{domain,backend,frontend,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['{domain,frontend}/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_ON_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-globals': ['error', 'crypto', 'window', 'document', 'localStorage', 'navigator'],
    },
  },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
