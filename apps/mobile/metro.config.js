const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The decoders that pdf.js needs for scanned plans.
config.resolver.assetExts.push('wasm');

config.resolver.resolveRequest = (context, name, platform) => {
  // TypeBox's ES build declares its own `Object`, which breaks the code that Expo makes of exports.
  const asCommonJs = name.startsWith('@sinclair/typebox');
  return context.resolveRequest(
    asCommonJs ? { ...context, isESMImport: false } : context,
    name,
    platform,
  );
};

// Each module is evaluated on first use, and not in one long task with all that a screen imports.
config.transformer.getTransformOptions = async (_, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

config.transformer.minifierPath = require.resolve('./minifier');

module.exports = config;
