import type { Folder } from '@/types';
import type { Notebook } from '../Notebook';
import type { WriteQueue } from '../queue/createWriteQueue';
import { bringBack, withFreeName } from './bringBack';

export function foldersOf(queue: WriteQueue) {
  const { store, edits, deletions, view, inTurn, saveNow } = queue;
  /** The folder whose notes were last moved to Unfiled, for Undo. */
  let dissolved: { readonly folder: Folder; readonly noteIds: string[] } | null = null;

  async function dissolve(id: string): Promise<void> {
    const folder = (await view.listFolders()).find((candidate) => candidate.id === id);
    if (!folder) return;
    const stored = await store.summarizeNotes({ ids: [], folderIds: [id] });
    dissolved = { folder, noteIds: stored.flatMap((note) => (edits.notes.has(note.id) ? [] : note.id)) };
    edits.folders.set(id, null);
    for (const note of edits.notes.values()) {
      if (note?.folderId !== id) continue;
      edits.notes.set(note.id, { ...note, folderId: null });
      dissolved.noteIds.push(note.id);
    }
  }

  async function refile({ folder, noteIds }: NonNullable<typeof dissolved>): Promise<void> {
    const notes = await view.getNotes(noteIds);
    edits.folders.set(folder.id, withFreeName(folder, await view.listFolders()));
    for (const note of notes.values()) {
      const latest = note && (edits.notes.get(note.id) ?? note);
      if (latest?.folderId === null) edits.notes.set(latest.id, { ...latest, folderId: folder.id });
    }
  }

  return {
    listFolders: () => inTurn(view.listFolders),

    saveFolder(folder) {
      edits.folders.set(folder.id, folder);
      void saveNow('folders');
    },

    async deleteFolder(id, mode) {
      if (mode === 'delete') deletions.set({ kind: 'folder', id }, Date.now());
      else await inTurn(() => dissolve(id));
      await saveNow('notes', 'folders', 'deleted');
    },

    async restoreDeleted(record) {
      const undone = record.kind === 'folder' && dissolved?.folder.id === record.id && dissolved;
      if (undone) {
        dissolved = null;
        await inTurn(() => refile(undone));
      }
      await bringBack(queue, [record]);
    },
  } satisfies Partial<Notebook>;
}
