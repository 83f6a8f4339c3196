const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The decoders that pdf.js needs for scanned plans.
config.resolver.assetExts.push('wasm');

// TypeBox's ES build declares its own `Object`, which breaks the code that Expo makes of exports.
config.resolver.resolveRequest = (context, name, platform) => {
  const asCommonJs = name.startsWith('@sinclair/typebox');
  return context.resolveRequest(
    asCommonJs ? { ...context, isESMImport: false } : context,
    name,
    platform,
  );
};

module.exports = config;
