import type { BackupFile, BackupJob, RestoreReport } from '@/types/notebook';
import type { Store } from '../Store';
import { createBoardRestorer } from './createBoardRestorer';
import { createNoteRestorer } from './createNoteRestorer';
import { createRecordReader } from './createRecordReader';
import { FILE_LIMIT_GB } from './format';
import { readLines } from './readLines';

async function* chunksOf(file: BackupFile) {
  try {
    yield* file.chunks();
  } catch (cause) {
    throw new Error('The file could not be read. Copy it to this device and try again.', { cause });
  }
}

/** Streams the file into one transaction, a chunk at a time. */
export async function restoreBackup(store: Store, file: BackupFile, job: BackupJob): Promise<RestoreReport> {
  if (file.size > FILE_LIMIT_GB * 2 ** 30) throw new Error(`A backup can be ${FILE_LIMIT_GB} GB at most.`);

  return store.transaction(async () => {
    const report = { added: { folders: 0, notes: 0, boards: 0 }, copies: 0, skipped: 0 };
    const reader = createRecordReader();
    const notes = await createNoteRestorer(store, report);
    const boards = createBoardRestorer(store, report);

    for await (const { lines, bytesRead } of readLines(chunksOf(file))) {
      for (const line of lines) {
        const record = reader.read(line);
        if (record?.kind === 'item') boards.addItem(record.value);
        else if (record?.kind === 'note') notes.addNote(record.value);
        else if (record?.kind === 'board') await boards.addBoard(record.value);
        else if (record?.kind === 'folder') await notes.addFolder(record.value);
      }
      await notes.writeWaiting();
      await boards.writeWaiting();
      job.onProgress(bytesRead / Math.max(file.size, bytesRead, 1));
      job.signal.throwIfAborted();
    }

    reader.finish();
    await boards.settleStaged(job);
    return report;
  });
}
