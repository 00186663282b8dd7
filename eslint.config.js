const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'server/test/**'];
const UI_LAYERS = ['App.tsx', 'screens', 'navigation', 'components', 'theme'];

function forbidLayerImports(layers, forbiddenLayers) {
  const getLayerPath = (layer) => `./src/${layer}`;
  return { target: layers.map(getLayerPath), from: forbiddenLayers.map(getLayerPath) };
}

module.exports = defineConfig([
  globalIgnores(['ios', 'android', '**/dist', '**/.expo', '**/build', '**/.build', 'coverage']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './test', './server'] },
            forbidLayerImports(['domain'], ['services', 'database', 'stores', 'i18n', 'reports']),
            forbidLayerImports(['services', 'adapters', 'i18n', 'reports'], ['database', 'stores']),
            forbidLayerImports(['database'], ['stores']),
            forbidLayerImports(
              ['domain', 'services', 'adapters', 'database', 'stores', 'i18n', 'reports'],
              UI_LAYERS,
            ),
            forbidLayerImports(UI_LAYERS, ['database']),
            forbidLayerImports(['components', 'theme'], ['screens']),
            forbidLayerImports(
              ['domain', 'services', 'database', 'stores', 'i18n', 'reports', ...UI_LAYERS],
              ['adapters'],
            ),
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|mobx|expo|i18next)' }] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: TEST_FILES,
    rules: { 'import/no-restricted-paths': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
