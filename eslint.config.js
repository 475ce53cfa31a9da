const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Each layer of src/ may import only from the layers after it. */
const LAYERS = [
  ['features'],
  ['components'],
  ['i18n'],
  ['user-data'],
  ['corpus'],
  ['services'],
  ['theme', 'text'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((name) => `./src/${name}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((name) => `./src/${name}`),
}));

const NO_COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
  message: 'Colors belong in src/theme.',
};

const NO_SQL = {
  selector: 'CallExpression[callee.property.name=/^(getAllAsync|getFirstAsync|runAsync|execAsync)$/]',
  message: 'SQL belongs in src/corpus and src/user-data.',
};

module.exports = defineConfig([
  {
    ignores: [
      'assets/generated/',
      '**/.expo/',
      '.cache/',
      '**/dist/',
      'dev/public/',
      'src/i18n/locales/',
      'android/',
      'ios/',
    ],
  },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'import/no-unresolved': ['error', { ignore: ['/assets/generated/'] }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.tsx', 'app/**', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./index.tsx', './app', './src'],
              from: ['./dev', './test', './tools', './e2e', './bench'],
            },
            ...layerZones,
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'document',
        'window',
        'localStorage',
      ],
      'no-console': 'error',
    },
  },
  {
    files: ['src/features/**', 'src/components/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', NO_COLOR_LITERAL, NO_SQL] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // jest.mock factories are hoisted above imports, so they must call require.
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
