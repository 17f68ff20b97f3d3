const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite's browser build loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

config.resolver.resolveRequest = (context, name, platform) =>
  name === './wa-sqlite/sqlite-api'
    ? { type: 'sourceFile', filePath: require.resolve('./src/data/database/waSqliteApi.js') }
    : context.resolveRequest(context, name, platform);

// Settings are inlined into cached code, so a changed one has to miss the cache.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = config;
