import type { Folder, Note, NoteDraft } from '@/types';
import type { RestoreReport } from '@/types/notebook';
import { completeNote, folderNameKey, isEmptyNote } from '@/model/notes';
import type { Store } from '../Store';
import { asCopy, copyId } from './copies';

/** Pins, folders and dates do not make a note another note. Both bodies came through the schema, so keys line up. */
const contentOf = ({ title, body }: NoteDraft): string => JSON.stringify([title, body]);

export async function createNoteRestorer(store: Store, report: RestoreReport) {
  const existing = await store.listFolders([]);
  const folderIdByName = new Map(existing.map(({ id, name }) => [folderNameKey(name), id]));
  const takenFolderIds = new Set(existing.map(({ id }) => id));
  const localFolderIds = new Map<string | null, string>();
  let waiting: NoteDraft[] = [];

  /** Adds the notes whose id is free at this attempt, and returns those whose id holds something else. */
  async function place(notes: readonly NoteDraft[], attempt: number): Promise<NoteDraft[]> {
    const held = new Map(await store.getNotes(notes.map(({ id }) => copyId(id, attempt))));
    const added: Note[] = [];
    const displaced: NoteDraft[] = [];
    for (const note of notes) {
      const candidate = completeNote(asCopy(note, attempt));
      const holder = held.get(candidate.id);
      if (holder === undefined) {
        held.set(candidate.id, candidate);
        added.push(candidate);
      } else if (holder && contentOf(holder) === contentOf(candidate)) report.skipped += 1;
      else displaced.push(note);
    }
    await store.saveNotes(added);
    report.added.notes += added.length;
    if (attempt > 0) report.copies += added.length;
    return displaced;
  }

  return {
    /** A folder whose name is taken joins the folder that has it. */
    async addFolder(folder: Folder): Promise<void> {
      const key = folderNameKey(folder.name);
      let id = folderIdByName.get(key);
      if (id === undefined) {
        id = folder.id;
        for (let attempt = 1; takenFolderIds.has(id); attempt++) id = copyId(folder.id, attempt);
        await store.saveFolder({ ...folder, id });
        folderIdByName.set(key, id);
        takenFolderIds.add(id);
        report.added.folders += 1;
      } else report.skipped += 1;
      localFolderIds.set(folder.id, id);
    },

    addNote(note: NoteDraft): void {
      if (!isEmptyNote(note)) waiting.push({ ...note, folderId: localFolderIds.get(note.folderId) ?? null });
    },

    async writeWaiting(): Promise<void> {
      for (let attempt = 0; waiting.length > 0; attempt++) waiting = await place(waiting, attempt);
    },
  };
}
