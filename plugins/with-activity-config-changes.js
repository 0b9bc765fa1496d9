const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** `navigation` changes when a Bluetooth keyboard or barcode scanner connects. */
const CONFIG_CHANGES = ['layoutDirection', 'locale', 'navigation'];

/**
 * Android recreates the activity for a configuration change that it does not declare. That unmounts
 * a running test, and expo-speech shuts its engine down until the process restarts.
 */
module.exports = function withActivityConfigChanges(config) {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const changes = new Set([...attributes['android:configChanges'].split('|'), ...CONFIG_CHANGES]);
    attributes['android:configChanges'] = [...changes].join('|');
    return modConfig;
  });
};
