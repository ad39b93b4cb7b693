const preset = require('@react-native/jest-preset');

/** These packages ship untranspiled JSX or ES modules. */
const TRANSPILED_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gluestack-ui',
  '@shopify/flash-list',
  'nativewind',
  'toastify-react-native',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/native'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    './test/native/setup.cjs',
  ],
  transform: {
    '\\.(js|jsx|ts|tsx)$': 'babel-jest',
    '\\.(png|ttf)$': Object.values(preset.transform).at(-1),
  },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSPILED_PREFIXES.join('|')})`,
  ],
  clearMocks: true,
  maxWorkers: 1,
  // The app's throttle timers outlive the last test by up to a second.
  openHandlesTimeout: 5_000,
  testTimeout: 120_000,
};
