import { PAGE_ROWS } from '@/constants';
import { placeSchema, viewSizeSchema } from '@/model/boards';
import type { Board, Place } from '@/types';
import { foldText } from '@/utils/text';
import { matchingTexts } from '../matching';
import { readCursor, recencyKey, toPage } from '../paging';
import { parseJson } from '../parseJson';
import type { Store } from '../Store';
import { containing, fromTextColumn, HOLDS_WORD, IN_IDS, toJsonColumn, updatingOnConflict } from './columns';
import { searchTexts, TEXT_ROWS } from './itemTable';
import type { SqlDatabase } from './SqlDatabase';
import type { Write } from './transactions';

type BoardRow = Omit<Board, 'places' | 'viewSize'> & { readonly places: string; readonly viewSize: string };

const FIELDS = 'title, viewX, viewY, zoom, viewSize, background, pattern, places, thumbnailPath, createdAt, updatedAt';
const NEWEST_FIRST = 'ORDER BY updatedAt DESC, id DESC LIMIT ?';

const PUT_BOARD = `
  INSERT INTO boards (id, ${FIELDS}, searchText) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
  ${updatingOnConflict(`${FIELDS}, searchText`)}`;
const AND_SAYS_WORD = ` AND (${HOLDS_WORD} OR EXISTS (SELECT 1 FROM ${TEXT_ROWS} AND boardId = boards.id AND ${HOLDS_WORD}))`;

/** A damaged place spares the others. */
export function fromPlacesColumn(column: string): Place[] {
  return [parseJson(column)].flat().flatMap((place) => placeSchema.safeParse(place).data ?? []);
}

const toBoard = (row: BoardRow): Board => ({
  ...row,
  title: fromTextColumn(row.title),
  viewSize: viewSizeSchema.nullable().safeParse(parseJson(row.viewSize)).data ?? null,
  places: fromPlacesColumn(row.places),
});

function putBoard(db: SqlDatabase, board: Board) {
  const { id, title, viewX, viewY, zoom, background, pattern, thumbnailPath, createdAt, updatedAt } = board;
  const view = [viewX, viewY, zoom, toJsonColumn(board.viewSize)];
  const rest = [background, pattern, toJsonColumn(board.places), thumbnailPath, createdAt, updatedAt];
  return db.runAsync(PUT_BOARD, [id, toJsonColumn(title), ...view, ...rest, foldText(title)]);
}

export async function copyBoard(db: SqlDatabase, id: string, copy: Board): Promise<void> {
  await putBoard(db, copy);
  await db.runAsync(
    `INSERT INTO board_items (boardId, id, searchText, fields)
     SELECT ?, id, searchText, fields FROM board_items WHERE boardId = ?`,
    [copy.id, id],
  );
}

type BoardTable = Pick<Store, 'listBoards' | 'getBoard' | 'searchBoards' | 'saveBoard' | 'duplicateBoard'>;

export function boardTable(db: SqlDatabase, write: Write): BoardTable {
  async function boardsWhere(condition: string, params: (string | number)[]): Promise<Board[]> {
    return (await db.getAllAsync<BoardRow>(`SELECT id, ${FIELDS} FROM boards WHERE ${condition}`, params)).map(toBoard);
  }

  return {
    async listBoards(after, exceptIds) {
      const [, time, id] = readCursor(after);
      const condition = `(updatedAt, id) < (?, ?) AND id NOT ${IN_IDS} ${NEWEST_FIRST}`;
      return toPage(await boardsWhere(condition, [time, id, toJsonColumn(exceptIds), PAGE_ROWS + 1]), recencyKey);
    },

    getBoard: async (id) => (await boardsWhere('id = ?', [id])).at(0) ?? null,

    async searchBoards(search, exceptIds) {
      const { words, limit } = search;
      const patterns = words.map(containing).flatMap((pattern) => [pattern, pattern]);
      const condition = `id NOT ${IN_IDS} ${AND_SAYS_WORD.repeat(words.length)} ${NEWEST_FIRST}`;
      const boards = await boardsWhere(condition, [toJsonColumn(exceptIds), ...patterns, limit]);
      const textsOn = await searchTexts(db, boards, search);
      return boards.map((board) => ({ board, texts: matchingTexts(textsOn(board.id), search) }));
    },

    saveBoard: (board) => write(() => putBoard(db, board)),
    duplicateBoard: (id, copy) => write(() => copyBoard(db, id, copy)),
  };
}
