import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'bench/**'];
const PHYSICAL_EDGE =
  '/^((margin|padding)(Left|Right)|border(Top|Bottom)?(Left|Right)(Width|Color|Radius))$/';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'app/{ios,android,public}/', 'data/']),
  globalIgnores(['test-results/']),
  { files: ['app/**'], extends: [expo] },
  { ignores: ['app/**'], extends: [typescript.configs.base] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
  },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-empty': 'error',
      'no-console': 'error',
      // Import rules live in .dependency-cruiser.cjs, and tsc resolves names.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: `Property[key.name=${PHYSICAL_EDGE}]`,
          message: 'Use start and end edges, so that Arabic mirrors.',
        },
      ],
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'date-fns/locale', 'lucide-react-native'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import the single file: the index adds megabytes to the bundle.',
        })),
      ],
    },
  },
  {
    files: [...TESTS, 'scripts/**', 'app/scripts/**', 'server/src/main.ts', '**/*Command.ts'],
    rules: { 'no-console': 'off' },
  },
  {
    files: ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**/*.ts', 'bench/**/*.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
