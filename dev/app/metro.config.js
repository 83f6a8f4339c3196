const { assetExts, resolveRequest } = require('@emberseal/mobile/metro.config').resolver;
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
Object.assign(config.resolver, { assetExts, resolveRequest });

module.exports = config;
