const { getDefaultConfig } = require('expo/metro-config');

// The dev projects use this file too, each from its own folder.
const config = getDefaultConfig(process.cwd());

// A module runs when it is first used, so launch pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
