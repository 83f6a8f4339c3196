const { resolver, transformer } = require('@emberseal/mobile/metro.config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = resolver.assetExts;
config.resolver.resolveRequest = resolver.resolveRequest;
config.transformer.getTransformOptions = transformer.getTransformOptions;
config.transformer.minifierPath = transformer.minifierPath;

module.exports = config;
