const { readFileSync } = require('node:fs');

const PATCH = require.resolve('./sqliteWebFiles.js');
const SQLITE_SOURCE = /[\\/]expo-sqlite[\\/].*\.[cm]?[jt]s$/;

const opensBrowserFiles = (file = '') =>
  SQLITE_SOURCE.test(file) && readFileSync(file, 'utf8').includes('.createSyncAccessHandle(');

/** Metro's resolver. It fails the build if expo-sqlite reaches its file system by any way but the patch. */
function resolveSqliteFiles(context, name, platform) {
  if (name === './wa-sqlite/AccessHandlePoolVFS') return { type: 'sourceFile', filePath: PATCH };
  const resolved = context.resolveRequest(context, name, platform);
  if (context.originModulePath !== PATCH && opensBrowserFiles(resolved.filePath))
    throw new Error(`expo-sqlite now imports its file system as "${name}". Update patches/ to match.`);
  return resolved;
}

module.exports = { resolveSqliteFiles };
