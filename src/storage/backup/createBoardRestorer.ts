import { isClosedShape, isConnector, isText, withBounds, type BoardItem, type Connector } from '@/model';
import { withViewInReach } from '@/model/boards';
import type { RecordOf } from './format';
import { receiveBoard } from './receiveBoard';
import type { Restoring } from './Restoring';

type Arrival = {
  readonly receiver: Awaited<ReturnType<typeof receiveBoard>>;
  readonly waiting: BoardItem[];
  /** Held back to the end, since what they name may come after them. */
  readonly attached: Connector[];
  readonly targetIds: Set<string>;
};

export function createBoardRestorer(restoring: Restoring) {
  const arrivals = new Map<string, Arrival>();

  return {
    async addBoard(record: RecordOf<'board'>): Promise<void> {
      const receiver = await receiveBoard(restoring, { ...withViewInReach(record), thumbnailPath: null });
      arrivals.set(record.id, { receiver, waiting: [], attached: [], targetIds: new Set() });
    },

    addItem({ boardId, ...fields }: RecordOf<'item'>): void {
      const arrival = arrivals.get(boardId);
      const item = withBounds(fields);
      if (isClosedShape(item) || isText(item)) arrival?.targetIds.add(item.id);
      if (isConnector(item) && (item.from || item.to)) arrival?.attached.push(item);
      else arrival?.waiting.push(item);
    },

    async writeWaiting(): Promise<void> {
      for (const { receiver, waiting } of arrivals.values()) {
        if (waiting.length > 0) await receiver.take(waiting.splice(0));
      }
    },

    async finish(): Promise<void> {
      for (const { receiver, attached, targetIds } of arrivals.values()) {
        const orLoose = (end: Connector['from']) => (end && targetIds.has(end.id) ? end : null);
        await receiver.take(attached.map((line) => ({ ...line, from: orLoose(line.from), to: orLoose(line.to) })));
        await receiver.finish();
      }
    },
  };
}
