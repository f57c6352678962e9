const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/**
 * Puts the database in Android's cloud backup, and the database and photos in a device transfer.
 * Photos stay out of the cloud backup, which stops entirely above 25 MB. Secure-store values stay
 * out of both, because another device cannot decrypt them.
 */
module.exports = function withAndroidBackupRules(config) {
  const configWithManifest = withAndroidManifest(config, referenceRuleFiles);
  return withDangerousMod(configWithManifest, ['android', copyRuleFiles]);
};

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

async function copyRuleFiles(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.cp(path.join(__dirname, 'backup-rules'), outputDirectory, { recursive: true });
  return config;
}
