const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These are React Native's defaults. Babel's module transform gives smaller bytecode than Expo's,
// and inline requires keep the page parser and the backup libraries from loading at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
