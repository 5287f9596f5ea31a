// Expected clock times in the tests are in UTC.
process.env.TZ = 'UTC';

const UNTRANSPILED_PACKAGES = [
  '@dr.pogodin',
  '@react-native.*',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  'immer',
  'react-native.*',
  'react-redux',
  'uuid',
];

const SHARED_CONFIG = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  projects: [
    { ...SHARED_CONFIG, displayName: 'ios', testMatch: ['**/*.test.js'] },
    {
      ...SHARED_CONFIG,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: [
        '**/services/**/*.test.js',
        '**/{acceptance,phoneEntry}.test.js',
      ],
    },
  ],
  // The first render in a file also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
};
