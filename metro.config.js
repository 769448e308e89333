const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const path = require('node:path');

const ignoredDirectories = ['.dev', 'build', 'server', 'test-results'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the API address, so a new address must not reuse cached modules.
  cacheVersion: `api-url=${process.env.THROUGHLINE_API_URL ?? ''}`,
  resolver: {
    blockList: ignoredDirectories.map(directory => {
      const prefix = path.join(__dirname, directory, path.sep);
      return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
    }),
  },
});
