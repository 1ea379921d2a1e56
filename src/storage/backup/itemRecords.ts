import type { BoardItem } from '@/types';
import { packPoints, packPressures, unpackStroke, withBounds } from '@/utils/items';
import type { RecordOf } from './format';

export function toItemRecord(boardId: string, item: BoardItem): RecordOf<'item'> {
  const { id, z, color, width, createdAt } = item;
  const common = { id, boardId, z, color, width, createdAt };
  if (item.kind === 'stroke') {
    const { points, pressures } = unpackStroke(item);
    return { ...common, kind: item.kind, tool: item.tool, points: [...points], pressures: pressures?.slice() };
  }
  const framed = { ...common, x: item.x, y: item.y, w: item.w, h: item.h };
  if (item.kind === 'text') return { ...framed, kind: item.kind, text: item.text, fontSize: item.fontSize };
  return { ...framed, kind: item.kind };
}

export function fromItemRecord({ boardId, ...record }: RecordOf<'item'>): BoardItem {
  if (record.kind !== 'stroke') return withBounds(record);
  const pressures = record.pressures ? packPressures(record.pressures) : null;
  return withBounds({ ...record, points: packPoints(record.points), pressures });
}
