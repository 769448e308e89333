// These packages publish ES modules or Flow sources, which Jest must compile.
const compiledPackages = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'lucide-react-native',
  'make-plural',
  'mediabunny',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${compiledPackages.join('|')})/)`,
  ],
};

const reactNativeOptions = {
  ...sharedOptions,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpReanimated.ts'],
};

module.exports = {
  // Some suites decode video, and the first run compiles the whole app.
  testTimeout: 300_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts', '!**/*.native.test.ts'],
    },
    {
      ...reactNativeOptions,
      displayName: 'react-native',
      testMatch: ['**/*.test.tsx', '**/*.native.test.ts'],
    },
    {
      // The preset resolves iOS files. The whole-app test also runs with Android's.
      ...reactNativeOptions,
      displayName: 'android',
      haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
      testMatch: ['**/phoneApp.test.tsx'],
    },
  ],
};
