// The app runs under Expo's preset. All else runs as the ES modules that it is.
const APP_FOLDERS = ['acceptance', 'device', 'mapViews', 'screens', 'store'];
const APP_PATHS = APP_FOLDERS.map((name) => `<rootDir>/__tests__/${name}/`);

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@rnmapbox',
  '@shopify',
  'flatbush',
  'flatqueue',
  'p-queue',
  'polylabel',
  'tinyqueue',
  'react-error-boundary',
  'p-timeout',
  'uuid',
];

const shared = { modulePathIgnorePatterns: ['<rootDir>/(build|dist)/'] };

module.exports = {
  testTimeout: 300_000,
  globalSetup: '<rootDir>/__tests__/support/buildDemo.js',
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
      testPathIgnorePatterns: APP_PATHS,
      transform: {},
    },
    {
      ...shared,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: APP_PATHS.map((folder) => `${folder}**/*.test.js`),
      setupFiles: ['<rootDir>/__tests__/support/appSetup.js'],
      moduleNameMapper: {
        '^#campus/(.*)$': '<rootDir>/build/test/demo/$1',
        // Metro builds these from source too, which is what turns their callbacks into worklets.
        '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
        '^react-native-gesture-handler/(ReanimatedSwipeable)$':
          'react-native-gesture-handler/src/components/$1',
      },
      modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/build/(?!test/demo/|icons/)'],
      transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    },
  ],
};
