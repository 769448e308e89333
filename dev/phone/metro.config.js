const {mergeConfig} = require('@react-native/metro-config');
const baseConfig = require('../../metro.config');

// A debug build always requests `index`. This server answers with the dev entry.
module.exports = mergeConfig(baseConfig, {
  server: {
    rewriteRequestUrl: url =>
      url.replace(
        /^(\w+:\/\/[^/]+)?\/index\.bundle/,
        '$1/dev/phone/index.bundle',
      ),
  },
});
