import type { Store } from '../Store';
import type { SqlDatabase } from './SqlDatabase';

const NOTES_AT_ONCE = 200;

const idsOf = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);

/**
 * Saves everything that has text again, which works out search texts, previews and check counts by this release's
 * rules. Damaged notes and items stay as they are.
 */
export async function deriveAfresh(db: SqlDatabase, store: Store): Promise<void> {
  const noteIds = idsOf(await db.getAllAsync('SELECT id FROM notes ORDER BY rowid', []));
  for (let start = 0; start < noteIds.length; start += NOTES_AT_ONCE) {
    const notes = await store.getNotes(noteIds.slice(start, start + NOTES_AT_ONCE));
    await store.saveNotes([...notes.values()].filter((note) => note !== null));
  }

  for (const id of idsOf(await db.getAllAsync('SELECT id FROM boards', []))) {
    const board = await store.getBoard(id);
    if (board) await store.saveBoard(board);
    const textIds = idsOf(await store.loadTexts(id));
    if (textIds.length > 0) await store.saveItems(id, { put: await store.getItems(id, textIds), removedIds: [] });
  }
}
