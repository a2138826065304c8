const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source and packages are outside this Expo root.
config.watchFolders = [path.resolve(__dirname, '..')];
// The browser preview serves Lottie's renderer itself instead of loading it from a CDN.
config.resolver.assetExts.push('wasm');

// The browser preview prefers the same package entry points as the phones.
config.resolver.unstable_conditionsByPlatform.web = ['browser', 'react-native'];

// The browser bundle inlines the app config, which holds PORT, and Metro caches the result.
config.cacheVersion = `port:${process.env.PORT}`;

module.exports = config;
