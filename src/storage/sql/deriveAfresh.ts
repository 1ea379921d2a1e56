import { foldText } from '@/utils/text';
import type { Store } from '../Store';
import { fromTextColumn, toJsonColumn } from './columns';
import type { SqlDatabase } from './SqlDatabase';

const NOTES_AT_ONCE = 200;

const REFOLD_TEXTS = `
  UPDATE board_items SET searchText = folded.value ->> 1 FROM json_each(?) AS folded
  WHERE boardId = ? AND board_items.id = folded.value ->> 0`;

/** Works out search texts, previews and check counts by this release's rules. Damaged rows stay as they are. */
export async function deriveAfresh(db: SqlDatabase, store: Store): Promise<void> {
  const noteIds = (await db.getAllAsync<{ id: string }>('SELECT id FROM notes ORDER BY rowid', [])).map(({ id }) => id);
  for (let start = 0; start < noteIds.length; start += NOTES_AT_ONCE) {
    const notes = await store.getNotes(noteIds.slice(start, start + NOTES_AT_ONCE));
    await store.saveNotes([...notes.values()].filter((note) => note !== null));
  }

  for (const { id, title } of await db.getAllAsync<{ id: string; title: string }>('SELECT id, title FROM boards', [])) {
    await db.runAsync('UPDATE boards SET searchText = ? WHERE id = ?', [foldText(fromTextColumn(title)), id]);
    const folded = (await store.loadTexts(id)).map((text) => [text.id, foldText(text.text)]);
    await db.runAsync(REFOLD_TEXTS, [toJsonColumn(folded), id]);
  }
}
