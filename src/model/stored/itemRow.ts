import type { BoardItem } from '../items/kinds';
import { STORED_COLOR } from '../schemas';
import { layoutOf, LAYOUTS } from './layouts';

export type ItemWrites = { readonly put: readonly BoardItem[]; readonly removedIds: readonly string[] };

/** `unreadable` counts rows that could not be decoded; they stay in the database untouched. */
export type LoadedItems = { readonly items: readonly BoardItem[]; readonly unreadable: number };

const COMMON_VALUES = 9;

/** An item's `fields` column: an array, which is half the size of an object and quicker to parse. */
export function toItemFields(item: BoardItem): unknown[] {
  const { kind, z, color, width, createdAt, minX, minY, maxX, maxY } = item;
  const values: unknown[] = [kind, z, color, width, createdAt, minX, minY, maxX, maxY];
  let statedCount = COMMON_VALUES;
  for (const { name, unstated } of layoutOf(item)) {
    const value = Reflect.get(item, name);
    values.push(value);
    if (value !== unstated) statedCount = values.length;
  }
  values.length = statedCount;
  return values;
}

/**
 * Null for a damaged row. This runs for every item of a board that opens, so it checks by hand and reads by index: a
 * schema or array destructuring takes several times as long without a JIT.
 */
export function fromItemFields(id: string, values: unknown): BoardItem | null {
  if (!Array.isArray(values) || !Number.isFinite(values[1])) return null;
  for (let index = 3; index < COMMON_VALUES; index++) if (!Number.isFinite(values[index])) return null;
  const { 0: kind, 1: z, 2: color, 3: width, 4: createdAt, 5: minX, 6: minY, 7: maxX, 8: maxY } = values;
  const layout = LAYOUTS.get(kind);
  if (!layout || typeof color !== 'string' || !STORED_COLOR.test(color)) return null;

  const item: Record<string, unknown> = { id, kind, z, color, width, createdAt, minX, minY, maxX, maxY };
  for (let index = 0; index < layout.length; index++) {
    const field = layout[index];
    const value = values[COMMON_VALUES + index] ?? field.unstated;
    if (value === undefined || (value !== field.unstated && !field.isValid(value))) return null;
    item[field.name] = value;
  }
  return item as BoardItem;
}

/** Whether two states of an item would be stored alike. */
export function isSameItem(a: BoardItem, b: BoardItem): boolean {
  return a === b || JSON.stringify(toItemFields(a)) === JSON.stringify(toItemFields(b));
}
