import type { BackupFile, BackupJob } from '@/types';
import type { WriteQueue } from '../queue/createWriteQueue';
import { createBoardRestorer } from './createBoardRestorer';
import { createFolderRestorer } from './createFolderRestorer';
import { createNoteRestorer } from './createNoteRestorer';
import { createRecordReader } from './createRecordReader';
import { FILE_LIMIT_GB } from './format';
import { readLines } from './readLines';
import type { Restoring } from './Restoring';

async function* chunksOf(file: BackupFile) {
  try {
    yield* file.chunks();
  } catch (cause) {
    throw new Error('The file could not be read. Copy it to this device and try again.', { cause });
  }
}

/** Streams the file into one transaction, a chunk at a time. */
export async function restoreBackup({ store, deletions }: WriteQueue, file: BackupFile, job: BackupJob) {
  if (file.size > FILE_LIMIT_GB * 2 ** 30) throw new Error(`A backup can be ${FILE_LIMIT_GB} GB at most.`);

  return store.transaction(async () => {
    const report = { added: { folders: 0, notes: 0, boards: 0 }, copies: 0, skipped: 0 };
    const restoring: Restoring = { store, deletions, signal: job.signal, report, revived: [] };
    const reader = createRecordReader();
    const folders = await createFolderRestorer(restoring);
    const notes = createNoteRestorer(restoring, folders);
    const boards = createBoardRestorer(restoring);

    for await (const { lines, bytesRead } of readLines(chunksOf(file))) {
      for (const line of lines) {
        const record = reader.read(line);
        if (record?.kind === 'item') boards.addItem(record.value);
        else if (record?.kind === 'note') notes.addNote(record.value);
        else if (record?.kind === 'board') await boards.addBoard(record.value);
        else if (record?.kind === 'folder') folders.addFolder(record.value);
        else if (record?.kind === 'preferences') restoring.report.preferences = record.value;
      }
      await notes.writeWaiting();
      await boards.writeWaiting();
      job.onProgress(bytesRead / Math.max(file.size, bytesRead, 1));
      job.signal.throwIfAborted();
    }

    reader.finish();
    await boards.finish();
    await folders.addEmptyOnes();
    job.signal.throwIfAborted();
    return restoring;
  });
}
