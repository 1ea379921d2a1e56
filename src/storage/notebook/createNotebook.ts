import { restoreBackup } from '../backup/restoreBackup';
import { writeBackup } from '../backup/writeBackup';
import { StoreWriteError } from '../errors';
import type { Notebook } from '../Notebook';
import { createTidying } from '../queue/createTidying';
import type { WriteQueue } from '../queue/createWriteQueue';
import { boardsOf } from './boards';
import { bringBack } from './bringBack';
import { earlierVersionsOf } from './earlierVersions';
import { foldersOf } from './folders';
import { notesOf } from './notes';
import { recentlyDeletedOf } from './recentlyDeleted';
import { searchNotebook } from './searchNotebook';

export function createNotebook(queue: WriteQueue): Notebook {
  const { store, deletions, view, status, inTurn, flush, subscribe } = queue;
  const tidy = createTidying(queue);
  // Finishes what the last launch left, and erases what has expired since.
  void tidy();

  return {
    ...notesOf(queue),
    ...foldersOf(queue),
    ...boardsOf(queue),
    ...earlierVersionsOf(queue, tidy),
    ...recentlyDeletedOf(queue, tidy),
    search: (query, limit) => inTurn(() => searchNotebook(view, query, limit)),
    bytesUsed: () => inTurn(store.bytesUsed),
    oldestChangeSince: (time) => inTurn(() => store.oldestChangeSince(time)),
    writeBackup: (stage, job, preferences) => inTurn(() => writeBackup(view, preferences, stage, job)),
    flush,
    subscribe,
    hasSaveFailed: status.hasSaveFailed,
    isBusy: status.isBusy,

    async restoreBackup(file, job) {
      if (!(await flush())) throw new StoreWriteError('There are unsaved edits.');
      await tidy();
      if (deletions.all().some(deletions.isDue)) throw new StoreWriteError('A record is half erased.');
      const { report, revived } = await inTurn(() => restoreBackup(queue, file, job));
      await bringBack(queue, revived);
      return report;
    },
  };
}
