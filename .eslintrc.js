// A directory imports only from the directories after it.
const LAYERS = [
  'native',
  'navigation',
  'views',
  'components',
  'helpers',
  'store',
  'services',
  'domain',
  'i18n',
];

const NATIVE_ONLY_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-iap',
  'react-native-keychain',
  'react-native-localize',
  'react-native-navigation',
];

const UNIT_TEST_FILES = ['*.test.js', '*.test.ts', '*.test.tsx'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  settings: {'import/ignore': ['node_modules']},
  ignorePatterns: ['build/', 'vendor/', 'ios/', 'android/', '!.*.js'],
  rules: {
    curly: 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/order': [
      'error',
      {alphabetize: {order: 'asc', caseInsensitive: true}},
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/consistent-type-imports': [
          'error',
          {fixStyle: 'inline-type-imports'},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: LAYERS.map(layer => `${layer}/**`),
      excludedFiles: UNIT_TEST_FILES,
      rules: {
        'import/no-default-export': 'error',
        'import/no-restricted-paths': [
          'error',
          {
            zones: LAYERS.map((layer, index) => ({
              target: layer,
              from: ['dev', 'test', 'scripts', ...LAYERS.slice(0, index)],
            })),
          },
        ],
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          'fetch',
          'WebSocket',
          'XMLHttpRequest',
        ],
        'no-restricted-imports': [
          'error',
          ...NATIVE_ONLY_PACKAGES,
          {
            name: 'react-native',
            importNames: ['AppState', 'BackHandler', 'Linking', 'Share'],
          },
        ],
      },
    },
    {
      files: ['native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {name: 'react-native', importNames: ['Share']},
        ],
      },
    },
    {
      files: ['native/specs/**'],
      rules: {'import/no-default-export': 'off'},
    },
    {files: ['dev/**', 'test/**'], env: {browser: true}},
    {files: ['test/**', ...UNIT_TEST_FILES], env: {jest: true, node: true}},
    {
      files: ['*.mjs', 'scripts/**'],
      env: {node: true, es2022: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
  ],
};
