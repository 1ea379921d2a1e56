const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Development builds need these to reach Metro and show its overlay, so `blockedPermissions` cannot remove them.
const DEVELOPMENT_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'SYSTEM_ALERT_WINDOW'];

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
${DEVELOPMENT_PERMISSIONS.map((name) => `  <uses-permission android:name="android.permission.${name}" tools:node="remove"/>`).join('\n')}
</manifest>
`;

// From Android 12, `allowBackup="false"` alone no longer stops a transfer to another device.
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="."/>`).join('\n');
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const FILES = {
  'app/src/release/AndroidManifest.xml': RELEASE_MANIFEST,
  'app/src/main/res/xml/data_extraction_rules.xml': EXTRACTION_RULES,
};

async function writeFiles(config) {
  for (const [name, contents] of Object.entries(FILES)) {
    const file = path.join(config.modRequest.platformProjectRoot, name);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, contents);
  }
  return config;
}

function nameExtractionRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** Takes the network away from release builds, and keeps the app's files out of backups and device transfers. */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeFiles]), nameExtractionRules);
