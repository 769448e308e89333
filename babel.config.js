const fs = require('node:fs');
const path = require('node:path');

// Each entry of src/ is importable by its name, as in `components/Button`.
const sourceAliases = Object.fromEntries(
  fs.readdirSync(path.join(__dirname, 'src')).map(entry => {
    const {name} = path.parse(entry);
    return [name, `./src/${name}`];
  }),
);

module.exports = api => {
  const isReleaseBundle =
    api.env('production') && api.caller(caller => caller?.name === 'metro');
  const apiUrl = process.env.THROUGHLINE_API_URL ?? '';
  if (isReleaseBundle && !apiUrl.startsWith('https://')) {
    throw new Error(
      `THROUGHLINE_API_URL must be an https URL in a release build, got "${apiUrl}"`,
    );
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['module-resolver', {cwd: __dirname, alias: sourceAliases}],
      [
        'transform-inline-environment-variables',
        {include: ['THROUGHLINE_API_URL']},
      ],
      // zod uses `export * as`, which the React Native preset does not compile.
      '@babel/plugin-transform-export-namespace-from',
      // The worklets plugin must run last.
      'react-native-worklets/plugin',
    ],
  };
};
