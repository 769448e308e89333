module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {root: ['./src'], extensions: ['.ts', '.tsx', '.json']},
    ],
    // zod uses `export * as`, which the React Native preset does not compile.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must run last.
    'react-native-worklets/plugin',
  ],
};
