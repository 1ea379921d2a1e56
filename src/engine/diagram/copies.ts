import { isConnector, kindOf, shiftBy, type Attachment, type BoardItem } from '@/model';
import type { Point } from '@/types';
import type { Stamp } from '../tools/toolContext';

/** New items above all others, moved `by`. Arrows among them attach to the copies, and let go of anything else. */
export function copiesOf(items: readonly BoardItem[], by: Point, stamp: Stamp): BoardItem[] {
  const placement = shiftBy(by.x, by.y);
  // The parts of one long stroke are known by their common time.
  const { createdAt } = stamp();
  const copies = items.map((item, order) => ({ ...kindOf(item).place(item, placement), ...stamp(order), createdAt }));
  const newIds = new Map(items.map(({ id }, index) => [id, copies[index].id]));

  function redirected(end: Attachment | null) {
    const id = end && newIds.get(end.id);
    return id ? { ...end, id } : null;
  }

  return copies.map((copy) =>
    isConnector(copy) ? { ...copy, from: redirected(copy.from), to: redirected(copy.to) } : copy,
  );
}
