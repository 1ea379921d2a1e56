import { PAGE_ROWS } from '@/constants';
import type { Note, NoteSummary } from '@/types';
import { completeNote, summarizeNote } from '@/model/notes';
import { bodySchema } from '../bodySchema';
import { noteSearchText } from '../matching';
import { inListOrder, noteKey, readCursor, recencyKey, toPage } from '../paging';
import { parseJson } from '../parseJson';
import type { NoteSet, Store } from '../Store';
import { containing, fromTextColumn, HOLDS_WORD, IN_IDS, toJsonColumn, updatingOnConflict } from './columns';
import type { SqlDatabase } from './SqlDatabase';
import type { Write } from './transactions';

type SummaryRow = Omit<NoteSummary, 'pinned'> & { readonly pinned: number };
type NoteRow = SummaryRow & { readonly body: string };

const SUMMARY = 'title, folderId, pinned, pinnedAt, checkTotal, checkDone, createdAt, updatedAt, preview';
const FIELDS = `${SUMMARY}, listedAt, body`;

// Rows arrive as one JSON parameter, so that a restore writes hundreds of notes in a call.
const PUT_NOTES = `
  INSERT INTO notes (id, ${FIELDS})
  SELECT value ->> 'id', value -> 'title', (SELECT id FROM folders WHERE folders.id = value ->> 'folderId'),
    value ->> 'pinned', value ->> 'pinnedAt', value ->> 'checkTotal', value ->> 'checkDone',
    value ->> 'createdAt', value ->> 'updatedAt', value -> 'preview', value ->> 'listedAt', value -> 'body'
  FROM json_each(?) WHERE true ${updatingOnConflict(FIELDS)}`;
const PUT_SEARCH_TEXTS = `
  INSERT INTO note_search (noteId, updatedAt, searchText)
  SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?) WHERE true ${updatingOnConflict('updatedAt, searchText')}`;

function toSummary(row: SummaryRow): NoteSummary {
  return { ...row, title: fromTextColumn(row.title), preview: fromTextColumn(row.preview), pinned: row.pinned === 1 };
}

function toNote(row: NoteRow): Note | null {
  const { data: body } = bodySchema.safeParse(parseJson(row.body));
  return body ? completeNote({ ...toSummary(row), body }) : null;
}

function toDamagedNote(row: NoteRow): Note {
  const { preview, ...fields } = toSummary(row);
  return { ...fields, body: [], plainText: preview };
}

const IN_NOTE_SET = `IN (SELECT value FROM json_each(?) UNION ALL SELECT id FROM notes WHERE folderId ${IN_IDS})`;
const toParams = ({ ids, folderIds }: NoteSet) => [toJsonColumn(ids), toJsonColumn(folderIds)];

type NoteTable = Pick<
  Store,
  'listNotes' | 'summarizeNotes' | 'getNotes' | 'searchNotes' | 'saveNote' | 'saveNotes' | 'deleteNote'
>;

export function noteTable(db: SqlDatabase, write: Write): NoteTable {
  const saveNotes: Store['saveNotes'] = (notes) =>
    write(async () => {
      const rows = notes.map((note) => ({ ...summarizeNote(note), listedAt: noteKey(note)[1], body: note.body }));
      await db.runAsync(PUT_NOTES, [toJsonColumn(rows)]);
      const searchRows = notes.map((note) => [note.id, note.updatedAt, noteSearchText(note)]);
      await db.runAsync(PUT_SEARCH_TEXTS, [toJsonColumn(searchRows)]);
    });

  return {
    async listNotes({ folderId, unfiled, after }, except) {
      const rows = await db.getAllAsync<SummaryRow>(
        `SELECT id, ${SUMMARY} FROM notes
         WHERE ${folderId === null && !unfiled ? '? IS NULL' : 'folderId IS ?'} AND (pinned, listedAt, id) < (?, ?, ?)
         AND id NOT ${IN_NOTE_SET} ORDER BY pinned DESC, listedAt DESC, id DESC LIMIT ?`,
        [folderId, ...readCursor(after), ...toParams(except), PAGE_ROWS + 1],
      );
      return toPage(rows.map(toSummary), noteKey);
    },

    async summarizeNotes(notes) {
      const sql = `SELECT id, ${SUMMARY} FROM notes WHERE id ${IN_NOTE_SET}`;
      return (await db.getAllAsync<SummaryRow>(sql, toParams(notes))).map(toSummary);
    },

    async searchNotes({ words, limit }, except) {
      const rows = await db.getAllAsync<NoteRow>(
        `SELECT id, ${SUMMARY}, body FROM notes WHERE id IN (
           SELECT noteId FROM note_search WHERE noteId NOT ${IN_NOTE_SET} ${` AND ${HOLDS_WORD}`.repeat(words.length)}
           ORDER BY updatedAt DESC, noteId DESC LIMIT ?)`,
        [...toParams(except), ...words.map(containing), limit],
      );
      return inListOrder(rows, recencyKey).map((row) => toNote(row) ?? toDamagedNote(row));
    },

    async getNotes(ids) {
      const sql = `SELECT id, ${SUMMARY}, body FROM notes WHERE id ${IN_IDS}`;
      const rows = await db.getAllAsync<NoteRow>(sql, [toJsonColumn(ids)]);
      return new Map(rows.map((row) => [row.id, toNote(row)]));
    },

    saveNotes,
    saveNote: (note) => saveNotes([note]),
    deleteNote: (id) => write(() => db.runAsync('DELETE FROM notes WHERE id = ?', [id])),
  };
}
