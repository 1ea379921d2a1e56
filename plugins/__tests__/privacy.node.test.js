const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { XML } = require('expo/config-plugins');
const { NODE, ROOT } = require('../../scripts/lib/run');

// Prebuild writes the native projects as text, with no mobile SDK. It runs on a copy, because it edits package.json.
const project = fs.mkdtempSync(path.join(tmpdir(), 'notebook-prebuild-'));
const find = (pattern, cwd = project) => fs.globSync(pattern, { cwd }).map((file) => path.join(cwd, file));
const read = (pattern) => fs.readFileSync(find(pattern)[0], 'utf8');
const readXml = (file) => XML.parseXMLAsync(fs.readFileSync(file, 'utf8'));
const manifestOf = (variant) => find(`android/app/src/${variant}/AndroidManifest.xml`)[0];

const prebuild = (...args) =>
  execFileSync(NODE, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', ...args], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_NO_GIT_STATUS: '1' },
    stdio: 'pipe',
  });

/** Follows Gradle's merge: libraries, then the main manifest, then the variant's, where a later one may remove. */
async function permissionsOf(variant) {
  const libraries = find('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml', ROOT);
  const asked = new Set();
  for (const file of [...libraries, manifestOf('main'), manifestOf(variant)]) {
    for (const { $: entry } of (await readXml(file)).manifest['uses-permission'] ?? []) {
      const name = entry['android:name'].replace('android.permission.', '');
      if (entry['tools:node'] === 'remove') asked.delete(name);
      else asked.add(name);
    }
  }
  return [...asked];
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'plugins', 'assets']) {
    fs.cpSync(path.join(ROOT, name), path.join(project, name), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  prebuild();
});

afterAll(() => fs.rmSync(project, { recursive: true }));

describe('Android', () => {
  test('a release build asks only to vibrate', async () => {
    expect(await permissionsOf('release')).toEqual(['VIBRATE']);
  });

  test('a development build still reaches Metro', async () => {
    expect(await permissionsOf('debug')).toContain('INTERNET');
  });

  test('no file goes into a backup or to another device', async () => {
    const [application] = (await readXml(manifestOf('main'))).manifest.application;
    expect(application.$['android:allowBackup']).toBe('false');

    const resource = application.$['android:dataExtractionRules'].replace('@', '');
    const rules = (await readXml(find(`android/app/src/main/res/${resource}.xml`)[0]))['data-extraction-rules'];
    const everything = ['root', 'file', 'database', 'sharedpref', 'external'];
    const excluded = [{ exclude: everything.map((domain) => ({ $: { domain, path: '.' } })) }];
    expect(rules).toEqual({ 'cloud-backup': excluded, 'device-transfer': excluded });
  });

  test('over-the-air updates are off', () => {
    expect(read('android/app/src/main/AndroidManifest.xml')).toMatch(/updates\.ENABLED" android:value="false"/);
  });
});

// Expo does not write iOS projects on Windows.
(process.platform === 'win32' ? describe.skip : describe)('iOS', () => {
  test('the folder that expo-sqlite uses is excluded from backups at launch', () => {
    const library = fs.readFileSync(path.join(ROOT, 'node_modules/expo-sqlite/ios/SQLiteModule.swift'), 'utf8');
    expect(library).toContain('documentDirectory?.appendingPathComponent("SQLite")');

    const delegate = read('ios/*/AppDelegate.swift');
    expect(delegate).toMatch(/launchOptions: [^{]*\{\s+keepDatabaseOutOfBackups\(\)/);
    expect(delegate).toMatch(/\.documentDirectory[^]*"SQLite"[^]*isExcludedFromBackup = true/);
  });

  test('a second prebuild changes nothing', () => {
    const before = read('ios/*/AppDelegate.swift');
    prebuild('--platform', 'ios', '--no-clean');
    expect(read('ios/*/AppDelegate.swift')).toBe(before);
  });

  test('the only permission is to add an exported picture to Photos', () => {
    expect(read('ios/*/Info.plist').match(/\w+UsageDescription/g)).toEqual(['NSPhotoLibraryAddUsageDescription']);
  });

  test('over-the-air updates are off', () => {
    expect(read('ios/*/Supporting/Expo.plist')).toMatch(/EXUpdatesEnabled<\/key>\s*<false\/>/);
  });
});

test('no update, build or push service is part of the project', () => {
  const { packages } = require('../../package-lock.json');
  const services = /node_modules\/(expo-(updates|insights|notifications|observe)|eas-cli)$/;
  expect(Object.keys(packages).filter((place) => services.test(place))).toEqual([]);
});
