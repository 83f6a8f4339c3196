const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** On a phone set to Arabic or Urdu, Android would lay a plan's tiles out from right to left. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:supportsRtl'] = 'false';
    return mod;
  });
