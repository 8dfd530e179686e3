const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');
// Paper takes this 1.3 MB font if it can find it, although the app draws none of its icons.
config.resolver.blockList.push(/vector-icons[\\/]MaterialCommunityIcons\.js$/);
// A module runs when it is first used, so that opening Home does not run every other screen's code.
// React is used too often for that, and Metro would bundle the last two a second time.
const nonInlinedRequires = [
  'react',
  'react/jsx-runtime',
  'react-native',
  '@reduxjs/toolkit',
  'immer',
];
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (...given) => {
  const options = await getTransformOptions(...given);
  return {
    ...options,
    transform: { ...options.transform, inlineRequires: true, nonInlinedRequires },
  };
};
config.transformer.minifierPath = require.resolve('./scripts/minify');
// A release has these settings written into its code, and Metro's cache does not notice a change.
config.cacheVersion += Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .sort()
  .join();

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
