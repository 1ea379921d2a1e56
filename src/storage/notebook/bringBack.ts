import { FOLDER_NAME_LIMIT } from '@/constants';
import { folderNameKey } from '@/model/notes';
import type { Folder, RecordRef } from '@/types';
import { cutText } from '@/utils/text';
import type { WriteQueue } from '../queue/createWriteQueue';

/** For a folder that comes back: another may have taken its name meanwhile. */
export function withFreeName(folder: Folder, others: readonly Folder[]): Folder {
  const takenNames = new Set(others.map(({ name }) => folderNameKey(name)));
  let { name } = folder;
  for (let number = 2; takenNames.has(folderNameKey(name)); number++) {
    name = `${cutText(folder.name, FOLDER_NAME_LIMIT - ` ${number}`.length)} ${number}`;
  }
  return { ...folder, name };
}

async function reopenFolder({ edits, deletions, view }: WriteQueue, id: string): Promise<void> {
  const folder = (await view.listAllFolders()).find((candidate) => candidate.id === id);
  if (folder) edits.folders.set(id, withFreeName(folder, await view.listFolders()));
  deletions.set({ kind: 'folder', id }, null);
}

/** Takes records out of Recently deleted. */
export async function bringBack(queue: WriteQueue, records: readonly RecordRef[]): Promise<void> {
  const { deletions, view, inTurn, saveNow } = queue;
  const isKept = (record: RecordRef) => deletions.has(record) && !deletions.isDue(record);

  await inTurn(async () => {
    const wantedIds = new Set(records.flatMap(({ kind, id }) => (kind === 'note' ? id : [])));
    const notes = await view.listDeletedNotes();
    for (const { id, folderId } of notes) {
      if (folderId === null || !wantedIds.has(id) || !isKept({ kind: 'folder', id: folderId })) continue;
      // The folder comes back for this note, so each of its notes now needs a mark of its own.
      for (const note of notes) {
        if (note.folderId === folderId) deletions.set({ kind: 'note', id: note.id }, deletions.timeOfNote(note));
      }
      await reopenFolder(queue, folderId);
    }
    for (const record of records.filter(isKept)) {
      if (record.kind === 'folder') await reopenFolder(queue, record.id);
      else deletions.set(record, null);
    }
  });
  await saveNow('notes', 'folders', 'boards', 'deleted');
}
