import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';

const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@sayem314/react-native-keep-awake',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-share',
  'react-native-video',
  'react-native-volume-manager',
];

const NO_PREVIEW_CODE = {
  group: ['**/dev/**', '**/test/**', 'react-dom', 'react-native-web'],
  message: 'src/ is the phone app and imports no preview or test code.',
};
const NO_DEVICE_ACCESS = {
  group: [...NATIVE_LIBRARIES, '**/services/**'],
  message:
    'Use the services passed to <App>: useServices or the thunk extra argument.',
};
const NO_REACT = {
  group: ['react', 'react-redux', 'react-native*'],
  message: 'The domain is pure: it imports no React.',
};

const forbidLayers = layers => ({
  group: layers.map(layer => `**/${layer}/**`),
  message:
    'Imports point one way: screens, components and hooks, store, domain.',
});

const restrictImports = (directories, patterns) => ({
  files: directories.map(directory => `${directory}/**/*.js`),
  ignores: ['**/__tests__/**'],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [NO_PREVIEW_CODE, ...patterns] },
    ],
  },
});

const SCREEN_LAYERS = ['screens', 'navigation'];
const UI_LAYERS = [...SCREEN_LAYERS, 'components', 'hooks', 'context'];

export default [
  {
    ignores: [
      'android/',
      'ios/',
      'build/',
      'coverage/',
      'test-results/',
      'vendor/',
    ],
  },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: { 'simple-import-sort': importSort },
    settings: { react: { version: 'detect' } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'react/prop-types': 'off',
      'simple-import-sort/imports': 'error',
    },
  },
  { ...reactHooks.configs.flat.recommended, files: ['{src,dev,test}/**/*.js'] },
  {
    // Only the host functions that the app uses, so that a browser global is an error.
    files: ['index.js', 'src/**/*.js'],
    languageOptions: {
      globals: {
        AbortController: 'readonly',
        clearInterval: 'readonly',
        clearTimeout: 'readonly',
        setInterval: 'readonly',
        setTimeout: 'readonly',
      },
    },
  },
  {
    files: ['{dev,e2e,bench}/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['*.config.*', '.prettierrc.js', '{bench,e2e,scripts}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**', '**/__tests__/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  restrictImports(['src'], [NO_DEVICE_ACCESS]),
  restrictImports(
    ['src/services'],
    [forbidLayers([...UI_LAYERS, 'store', 'domain'])],
  ),
  restrictImports(
    ['src/components', 'src/hooks'],
    [NO_DEVICE_ACCESS, forbidLayers(SCREEN_LAYERS)],
  ),
  restrictImports(['src/store'], [NO_DEVICE_ACCESS, forbidLayers(UI_LAYERS)]),
  restrictImports(
    ['src/domain', 'src/utils', 'src/constants'],
    [NO_DEVICE_ACCESS, NO_REACT, forbidLayers([...UI_LAYERS, 'store'])],
  ),
];
