import { PAGE_ROWS } from '@/constants';
import type { Board } from '@/types';
import { foldText } from '@/utils/text';
import { readCursor, recencyKey, toPage } from '../paging';
import type { BoardMatch, Store } from '../Store';
import { containing, fromTextColumn, toJsonColumn, updatingOnConflict } from './columns';
import { toTexts } from './itemTable';
import type { SqlDatabase } from './SqlDatabase';
import type { Write } from './transactions';

type MatchRow = Board & { readonly itemId: string | null; readonly fields: string };

const FIELDS = 'title, viewX, viewY, zoom, background, thumbnailPath, createdAt, updatedAt';
const NEWEST_FIRST = 'ORDER BY updatedAt DESC, id DESC';

const PUT_BOARD = `
  INSERT INTO boards (id, ${FIELDS}, searchText) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
  ${updatingOnConflict(`${FIELDS}, searchText`)}`;
// The index holds text items alone, so a search never reads a stroke.
const SEARCH_BOARDS = `
  SELECT *, (SELECT fields FROM board_items WHERE boardId = found.id AND id = found.itemId) AS fields FROM (
    SELECT id, ${FIELDS}, (
      SELECT id FROM board_items INDEXED BY board_texts
      WHERE boardId = boards.id AND searchText IS NOT NULL AND searchText LIKE ? ESCAPE '\\' ORDER BY id LIMIT 1
    ) AS itemId
    FROM boards WHERE itemId IS NOT NULL OR searchText LIKE ? ESCAPE '\\' ${NEWEST_FIRST} LIMIT ?
  ) AS found ${NEWEST_FIRST}`;

const toBoard = (row: Board): Board => ({ ...row, title: fromTextColumn(row.title) });

export async function searchBoards(db: SqlDatabase, needle: string, limit: number): Promise<BoardMatch[]> {
  const pattern = containing(needle);
  const rows = await db.getAllAsync<MatchRow>(SEARCH_BOARDS, [needle === '' ? null : pattern, pattern, limit]);
  return rows.map(({ itemId, fields, ...board }) => ({
    board: toBoard(board),
    text: itemId === null ? null : (toTexts([{ id: itemId, fields }]).at(0) ?? null),
  }));
}

type BoardTable = Pick<Store, 'listBoards' | 'getBoard' | 'saveBoard' | 'duplicateBoard' | 'deleteBoard'>;

export function boardTable(db: SqlDatabase, write: Write): BoardTable {
  function putBoard({ id, title, viewX, viewY, zoom, background, thumbnailPath, createdAt, updatedAt }: Board) {
    const fields = [toJsonColumn(title), viewX, viewY, zoom, background, thumbnailPath, createdAt, updatedAt];
    return db.runAsync(PUT_BOARD, [id, ...fields, foldText(title)]);
  }

  return {
    async listBoards(after) {
      const [, time, id] = readCursor(after);
      const sql = `SELECT id, ${FIELDS} FROM boards WHERE (updatedAt, id) < (?, ?) ${NEWEST_FIRST} LIMIT ?`;
      return toPage((await db.getAllAsync<Board>(sql, [time, id, PAGE_ROWS + 1])).map(toBoard), recencyKey);
    },

    async getBoard(id) {
      const rows = await db.getAllAsync<Board>(`SELECT id, ${FIELDS} FROM boards WHERE id = ?`, [id]);
      return rows.map(toBoard).at(0) ?? null;
    },

    saveBoard: (board) => write(() => putBoard(board)),

    duplicateBoard: (id, copy) =>
      write(async () => {
        await putBoard(copy);
        await db.runAsync(
          `INSERT INTO board_items (boardId, id, searchText, fields)
           SELECT ?, id, searchText, fields FROM board_items WHERE boardId = ?`,
          [copy.id, id],
        );
      }),

    deleteBoard: (id) => write(() => db.runAsync('DELETE FROM boards WHERE id = ?', [id])),
  };
}
