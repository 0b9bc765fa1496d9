const { cpSync } = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_NAME = 'data_extraction_rules';

function copyRules(modConfig) {
  const { projectRoot, platformProjectRoot } = modConfig.modRequest;
  cpSync(
    path.join(projectRoot, `plugins/${RULES_NAME}.xml`),
    path.join(platformProjectRoot, `app/src/main/res/xml/${RULES_NAME}.xml`),
  );
  return modConfig;
}

function referenceRules(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
  return modConfig;
}

/**
 * From Android 12, allowBackup does not stop a transfer to a new phone. That would copy the
 * keychain's entries without their Keystore keys, and every keychain read would then fail.
 */
module.exports = function withNoDeviceTransfer(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', copyRules]), referenceRules);
};
