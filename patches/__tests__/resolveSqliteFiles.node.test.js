const path = require('node:path');
const { resolveSqliteFiles } = require('../resolveSqliteFiles');

const inSqlite = (file) => path.join(__dirname, '../../node_modules/expo-sqlite/web', file);
const FILE_SYSTEM = inSqlite('wa-sqlite/AccessHandlePoolVFS.js');

const resolve = (originModulePath, name, filePath = FILE_SYSTEM) =>
  resolveSqliteFiles({ originModulePath, resolveRequest: () => ({ filePath }) }, name, 'web').filePath;

test("SQLite's worker gets the patch, and the patch gets the original", () => {
  const patch = resolve(inSqlite('worker.ts'), './wa-sqlite/AccessHandlePoolVFS');
  expect(path.basename(patch)).toBe('sqliteWebFiles.js');
  expect(resolve(patch, '../node_modules/expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS')).toBe(FILE_SYSTEM);
  const inMemory = inSqlite('wa-sqlite/MemoryVFS.js');
  expect(resolve(inSqlite('worker.ts'), './wa-sqlite/MemoryVFS', inMemory)).toBe(inMemory);
});

test('the build fails when the file system is imported by another name', () => {
  expect(() => resolve(inSqlite('worker.ts'), './vfs/Pool')).toThrow('"./vfs/Pool"');
});
