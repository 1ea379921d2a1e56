import { completeNote, isEmptyNote, summarizeNote } from '@/model/notes';
import type { FolderSummary, Note, NotePageRequest, NoteSummary } from '@/types';
import { holdsAll, noteSearchText } from '../matching';
import { compareFolders, inListOrder, isListedBy, mergePage, noteKey, recencyKey } from '../paging';
import type { Search, Store } from '../Store';
import type { Deletions } from './createDeletions';
import type { UnsavedEdits } from './UnsavedEdits';

/** Reads notes and folders as they will be once the unsaved edits are written. */
export function viewOfNotes(store: Store, edits: UnsavedEdits, deletions: Deletions) {
  const isLive = (note: Note) => deletions.timeOfNote(note) === null;
  const editedNotes = () =>
    [...edits.notes.values()].flatMap((note) => (note && !isEmptyNote(note) ? [completeNote(note)] : []));
  const deleted = () => ({ ids: deletions.idsOf('note'), folderIds: deletions.idsOf('folder') });
  const editedOrDeleted = () => ({ ...deleted(), ids: [...deletions.idsOf('note'), ...edits.notes.keys()] });

  function refiled<Row extends Note | NoteSummary>(note: Row): Row {
    return note.folderId !== null && edits.folders.get(note.folderId) === null ? { ...note, folderId: null } : note;
  }

  /** Deleted ones too. */
  async function listAllFolders(): Promise<FolderSummary[]> {
    const notes = editedNotes().filter(isLive);
    const stored = new Map((await store.listFolders(editedOrDeleted().ids)).map((row) => [row.id, row]));
    const countIn = (id: string) =>
      (stored.get(id)?.noteCount ?? 0) + notes.filter(({ folderId }) => folderId === id).length;
    return [...new Map([...stored, ...edits.folders]).values()]
      .flatMap((folder) => (folder ? { ...folder, noteCount: countIn(folder.id) } : []))
      .sort(compareFolders);
  }

  return {
    listAllFolders,
    listFolders: async () => (await listAllFolders()).filter(({ id }) => !deletions.has({ kind: 'folder', id })),

    async listNotes(page: NotePageRequest) {
      const inFolder = (note: NoteSummary) => isListedBy(page, note);
      const edited = editedNotes().filter(isLive).map(summarizeNote).filter(inFolder);
      const { rows, next } = await store.listNotes(page, editedOrDeleted());
      return mergePage({ rows: rows.map(refiled).filter(inFolder), next }, edited, noteKey, page.after);
    },

    async listDeletedNotes(): Promise<NoteSummary[]> {
      const stored = (await store.summarizeNotes(deleted())).filter(({ id }) => !edits.notes.has(id));
      return [...stored.map(refiled), ...editedNotes().flatMap((note) => (isLive(note) ? [] : summarizeNote(note)))];
    },

    /** A damaged note maps to null. */
    async getNotes(ids: readonly string[]) {
      const notes = new Map<string, Note | null>();
      for (const [id, note] of await store.getNotes(ids)) {
        if (!edits.notes.has(id) && (!note || isLive(note))) notes.set(id, note && refiled(note));
      }
      for (const note of editedNotes()) if (ids.includes(note.id) && isLive(note)) notes.set(note.id, note);
      return notes;
    },

    async searchNotes(search: Search) {
      const edited = editedNotes().filter((note) => isLive(note) && holdsAll(noteSearchText(note), search));
      const stored = await store.searchNotes(search, editedOrDeleted());
      return inListOrder([...stored, ...edited], recencyKey).slice(0, search.limit);
    },
  };
}
