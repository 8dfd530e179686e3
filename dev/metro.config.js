const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repository = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [repository];
config.resolver.assetExts.push('woff2');

module.exports = withNativeWind(config, {
  input: path.join(repository, 'global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
