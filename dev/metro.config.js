const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source and packages are outside this Expo root.
config.watchFolders = [path.resolve(__dirname, '..')];
// The browser preview serves Lottie's renderer itself instead of loading it from a CDN.
config.resolver.assetExts.push('wasm');

// Metro cannot evaluate obscenity's ES module wrapper, so the browser gets the phones' entry point.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === 'obscenity'
      ? { ...context, unstable_conditionNames: ['react-native'] }
      : context,
    moduleName,
    platform,
  );

module.exports = config;
