// A config plugin for Android's own backup. Its cloud backup drops an app that holds more than
// 25 MB, so photos go only from phone to phone. Secrets go nowhere: no other phone could read them.
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");
const { mkdir, writeFile } = require("node:fs/promises");
const { join } = require("node:path");

const JOURNAL = '<include domain="file" path="SQLite"/><include domain="database" path="."/>';
const PHOTOS = 'domain="file" path="photos"';

const RULES = [
  {
    // Android 12 and later.
    attribute: "android:dataExtractionRules",
    name: "data_extraction_rules",
    xml: `<data-extraction-rules>
      <cloud-backup>${JOURNAL}</cloud-backup>
      <device-transfer>${JOURNAL}<include ${PHOTOS}/></device-transfer>
    </data-extraction-rules>`,
  },
  {
    attribute: "android:fullBackupContent",
    name: "backup_rules",
    xml: `<full-backup-content>
      ${JOURNAL}<include ${PHOTOS} requireFlags="deviceToDeviceTransfer"/>
    </full-backup-content>`,
  },
];

function nameRules(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  for (const { attribute, name } of RULES) application.$[attribute] = `@xml/${name}`;
  return mod;
}

async function writeRules(mod) {
  const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
  await mkdir(folder, { recursive: true });
  for (const { name, xml } of RULES) await writeFile(join(folder, `${name}.xml`), xml);
  return mod;
}

module.exports = (config) =>
  withDangerousMod(withAndroidManifest(config, nameRules), ["android", writeRules]);
