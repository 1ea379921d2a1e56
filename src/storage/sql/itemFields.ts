import type { BoardItem } from '@/types';
import { isPackedPoints, isPackedPressures } from '@/utils/items';

const COLOR = /^#[0-9a-f]{8}$/i;

/** An item's `fields` column: an array, which is half the size of an object and quicker to parse. */
export function toItemFields(item: BoardItem): unknown[] {
  const common = [
    item.kind,
    item.z,
    item.color,
    item.width,
    item.createdAt,
    item.minX,
    item.minY,
    item.maxX,
    item.maxY,
  ];
  if (item.kind === 'stroke') return [...common, item.tool, item.points, item.pressures];
  const framed = [...common, item.x, item.y, item.w, item.h];
  return item.kind === 'text' ? [...framed, item.text, item.fontSize] : framed;
}

function areNumbers(fields: unknown[], from: number, to: number): boolean {
  for (let index = from; index < to; index++) if (!Number.isFinite(fields[index])) return false;
  return true;
}

/**
 * Null for a damaged row. This runs for every item of a board that opens, so it checks by hand and reads by index: a
 * schema or array destructuring takes several times as long without a JIT.
 */
export function fromItemFields(id: string, fields: unknown): BoardItem | null {
  if (!Array.isArray(fields) || !Number.isFinite(fields[1]) || !areNumbers(fields, 3, 9)) return null;
  const { 0: kind, 1: z, 2: color, 3: width, 4: createdAt, 5: minX, 6: minY, 7: maxX, 8: maxY } = fields;
  if (typeof color !== 'string' || !COLOR.test(color)) return null;

  if (kind === 'stroke') {
    const { 9: tool, 10: points, 11: pressures } = fields;
    if (tool !== 'pen' && tool !== 'highlighter') return null;
    if (typeof points !== 'string' || !isPackedPoints(points)) return null;
    if (pressures !== null && (typeof pressures !== 'string' || !isPackedPressures(pressures))) return null;
    return { id, kind, z, color, width, createdAt, minX, minY, maxX, maxY, tool, points, pressures };
  }

  if (!areNumbers(fields, 9, 13)) return null;
  const { 9: x, 10: y, 11: w, 12: h, 13: text, 14: fontSize } = fields;
  const framed = { id, z, color, width, createdAt, minX, minY, maxX, maxY, x, y, w, h };
  if (kind === 'rect' || kind === 'ellipse' || kind === 'line' || kind === 'arrow') return { ...framed, kind };
  return kind === 'text' && typeof text === 'string' && fontSize > 0 ? { ...framed, kind, text, fontSize } : null;
}
