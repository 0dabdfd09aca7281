const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A production transform inlines EXPO_PUBLIC_ values, but Metro's cache key omits them.
config.cacheVersion += Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort()
    .join();

module.exports = config;
