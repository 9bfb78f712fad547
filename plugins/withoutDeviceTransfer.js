const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

async function copyRules(config) {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
    config.modRequest.projectRoot,
  );
  const fileName = `${RESOURCE_NAME}.xml`;
  await cp(path.join(__dirname, fileName), path.join(resourceDirectory, 'xml', fileName));
  return config;
}

function declareRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return config;
}

/** From Android 12, `allowBackup: false` no longer stops the copy of an app's data to a new phone. */
module.exports = function withoutDeviceTransfer(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', copyRules]), declareRules);
};
