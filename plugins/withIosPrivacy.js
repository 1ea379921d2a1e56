const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions launchOptions:[^{]*\{\n/;
const CALL = '    keepDatabaseOutOfBackups()\n';

// The flag covers everything in the folder, files made later included. expo-sqlite keeps its databases there.
const DEFINITION = `
private func keepDatabaseOutOfBackups() {
  let files = FileManager.default
  var folder = files.urls(for: .documentDirectory, in: .userDomainMask)[0]
    .appendingPathComponent("SQLite", isDirectory: true)
  var values = URLResourceValues()
  values.isExcludedFromBackup = true
  do {
    try files.createDirectory(at: folder, withIntermediateDirectories: true)
    try folder.setResourceValues(values)
  } catch {
    NSLog("Could not keep the database out of backups: %@", error.localizedDescription)
  }
}
`;

function excludeAtLaunch(config) {
  const { contents } = config.modResults;
  if (contents.includes(CALL)) return config;
  if (!LAUNCH.test(contents)) throw new Error('AppDelegate has no launch method, so iCloud would back up the notes.');
  config.modResults.contents = contents.replace(LAUNCH, (opening) => opening + CALL) + DEFINITION;
  return config;
}

/** Keeps the database out of iCloud and computer backups, for which Expo has no setting. */
module.exports = (config) => withAppDelegate(config, excludeAtLaunch);
