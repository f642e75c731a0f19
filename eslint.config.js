const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'testing/**', 'e2e/**'];

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  ['dev', 'testing', 'e2e', 'bench'],
  ['index.ts', 'app'],
  ['components'],
  ['hooks'],
  ['store'],
  ['api', 'services'],
  ['utils', 'constants', 'locales'],
];
const restrictedZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  // api/types.ts holds only type aliases, which every layer uses.
  except: ['./types.ts'],
}));

module.exports = defineConfig([
  globalIgnores(['dist', 'dev/dist-web', '**/.expo', '.cache', 'api/schema.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // TypeScript checks this, and the rule parses every dependency.
      'import/namespace': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: restrictedZones }],
    },
  },
  // Playwright's fixture callback is named `use`, which is not React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
