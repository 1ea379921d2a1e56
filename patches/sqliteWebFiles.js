import { AccessHandlePoolVFS as BrowserFiles } from '../node_modules/expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS';
import { SQLITE_FULL, SQLITE_IOERR } from '../node_modules/expo-sqlite/web/wa-sqlite/sqlite-constants';

const POOL_SIZE = 6;

function asResultCode(operation) {
  try {
    return operation();
  } catch (error) {
    return error.name === 'QuotaExceededError' ? SQLITE_FULL : SQLITE_IOERR;
  }
}

/**
 * Metro gives this to expo-sqlite's web worker in place of its own file system, which lets the browser's
 * exceptions unwind through SQLite. After one full disk, that connection never reports a successful write again.
 */
export class AccessHandlePoolVFS extends BrowserFiles {
  static async create(name, module) {
    const vfs = await super.create(name, module);
    for (const method of ['jWrite', 'jTruncate', 'jSync']) {
      const operate = vfs[method].bind(vfs);
      vfs[method] = (...args) => asResultCode(() => operate(...args));
    }
    // The original fills its pool of files only when that is empty, so a first launch that was cut short leaves too few
    // for good. Where there is no room to add any, those at hand may still do.
    await vfs.addCapacity(POOL_SIZE - vfs.getCapacity()).catch(console.warn);
    return vfs;
  }
}
