const javascript = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const {defineConfig} = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** Forbids source files in `directory` from importing `dev/` and the given `src/` layers. */
function restrictImports(directory, forbiddenLayers) {
  const layerPattern = {
    regex: `^(\\.\\./)*(${forbiddenLayers.join('|')})(/|$)`,
    message: `${directory} must not import ${forbiddenLayers.join(', ')}.`,
  };
  const devPattern = {
    regex: '(^|/)dev/',
    message: 'src must not import dev.',
  };
  const iconPattern = {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import each icon from lucide-react-native/icons/<name>.',
  };
  const patterns = [devPattern, iconPattern];
  if (forbiddenLayers.length > 0) {
    patterns.push(layerPattern);
  }
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

/** What Hermes and React Native add to ECMAScript. tsconfig.json also declares the DOM and Node, for dev/. */
const phoneGlobals = [
  '__DEV__',
  'AbortController',
  'AbortSignal',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'performance',
  'process',
  'queueMicrotask',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
  'WebSocket',
];

const propertiesMissingOnPhone = [
  {object: 'AbortSignal'},
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
  },
  {object: 'process', allowProperties: ['env']},
  {object: 'signal', property: 'reason'},
  {property: 'throwIfAborted'},
  {property: 'toSorted'},
].map(rule => ({
  ...rule,
  message: 'It is missing on Hermes or in React Native.',
}));

const viewLayers = ['screens', 'components', 'hooks', 'navigation'];

module.exports = defineConfig(
  {ignores: ['android', 'ios', 'build', '.dev', 'test-results', '**/*.gen.ts']},
  javascript.configs.recommended,
  {files: ['**/*.js'], languageOptions: {globals: globals.node}},
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      // RTK Query and Immer reducers are written with these two forms.
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-dynamic-delete': 'off',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    languageOptions: {
      globals: Object.fromEntries(phoneGlobals.map(name => [name, 'readonly'])),
      parserOptions: {lib: ['es2022']},
    },
    rules: {
      'no-undef': 'error',
      'no-restricted-properties': ['error', ...propertiesMissingOnPhone],
    },
  },
  restrictImports('src', []),
  restrictImports('src/components', ['screens']),
  restrictImports('src/hooks', ['screens']),
  restrictImports('src/data', viewLayers),
  restrictImports('src/services', [...viewLayers, 'data']),
  restrictImports('src/features', [
    ...viewLayers,
    'data',
    'react',
    'react-native',
  ]),
);
