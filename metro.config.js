const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The pose models are bundled as assets.
config.resolver.assetExts.push('tflite', 'data');
// server/src/rules must resolve date-fns from the app's node_modules, or it is bundled twice.
config.resolver.blockList.push(/[\\/]server[\\/](node_modules|dist)[\\/]/);
// A release inlines this value, and Metro's cache would otherwise keep the previous one.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
