const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

// `file` holds the database and the photos; `sharedpref` holds the pairing key and the text of reminders.
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const EXCLUSIONS_XML = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join(
  '\n',
);

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS_XML}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS_XML}
  </device-transfer>
</data-extraction-rules>
`;

async function writeRulesFile(modConfig) {
  const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(outputDirectory, { recursive: true });
  await fs.writeFile(path.join(outputDirectory, `${RESOURCE_NAME}.xml`), RULES_XML);
  return modConfig;
}

function referenceRulesFile(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return modConfig;
}

/** From Android 12, `allowBackup: false` stops cloud backups but not device-to-device transfer. */
module.exports = function withoutAndroidDataExtraction(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeRulesFile]), referenceRulesFile);
};
