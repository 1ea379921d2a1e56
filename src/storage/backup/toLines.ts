import { COORDINATE_LIMIT, FOLDER_NAME_LIMIT, PLACE_LIMIT, TITLE_LIMIT } from '@/constants';
import { kindOf, shiftBy, toItemRecord, writtenItemSchema, type BoardItem } from '@/model';
import { placeSchema, withViewInReach } from '@/model/boards';
import type { Board, FolderSummary, Note } from '@/types';
import { clamp } from '@/utils/geometry';
import { cutText } from '@/utils/text';
import { LINE_LIMIT_MB, RECORD_SCHEMAS, type RecordKind } from './format';

const LINE_BYTES = LINE_LIMIT_MB * 2 ** 20;
const CHECKS = { ...RECORD_SCHEMAS, item: writtenItemSchema };

/** Null for a record that a restore would refuse, because it would take the whole file with it. */
export function toLine(kind: RecordKind, record: unknown): string | null {
  if (!CHECKS[kind].safeParse(record).success) return null;
  const line = JSON.stringify({ [kind]: record });
  const fits = line.length * 3 <= LINE_BYTES || new TextEncoder().encode(line).length <= LINE_BYTES;
  return fits ? line : null;
}

const titleWithin = (title: string, limit: number) => cutText(title.trim() ? title : 'Untitled', limit);

export const folderLine = ({ noteCount, ...folder }: FolderSummary) =>
  toLine('folder', { ...folder, name: titleWithin(folder.name, FOLDER_NAME_LIMIT) });

export const noteLine = ({ plainText, checkTotal, checkDone, ...note }: Note) =>
  toLine('note', { ...note, title: cutText(note.title, TITLE_LIMIT) });

export const boardLine = ({ thumbnailPath, ...board }: Board) =>
  toLine('board', {
    ...withViewInReach(board),
    title: titleWithin(board.title, TITLE_LIMIT),
    places: board.places.filter((place) => placeSchema.safeParse(place).success).slice(0, PLACE_LIMIT),
  });

function broughtInRange(item: BoardItem): BoardItem {
  const wayIn = (min: number, max: number) => clamp(0, -COORDINATE_LIMIT - min, COORDINATE_LIMIT - max);
  return kindOf(item).place(item, shiftBy(wayIn(item.minX, item.maxX), wayIn(item.minY, item.maxY)));
}

export const itemLine = (boardId: string, item: BoardItem) =>
  toLine('item', toItemRecord(boardId, item)) ?? toLine('item', toItemRecord(boardId, broughtInRange(item)));
