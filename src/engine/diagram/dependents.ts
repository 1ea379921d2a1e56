import { isConnector, kindOf, type BoardItem, type Connector, type Placement } from '@/model';
import { mergeChanges, putting, type Carried, type Change } from '../scene/change';
import type { Scene } from '../scene/scene';
import { routed } from './routing';

const targetIdsOf = ({ from, to }: Connector) => [from, to].flatMap((end) => end?.id ?? []);

/** The change with the edits that follow from it: every arrow attached to what it edits. */
export function withDependents(scene: Scene, change: Change): Change {
  const followers = new Map<string, Connector>();
  change.forEach((item, id) => {
    if (item && isConnector(item) && (item.from || item.to)) followers.set(id, item);
    for (const connector of scene.attachedTo(id)) if (!change.has(connector.id)) followers.set(connector.id, connector);
  });
  const find = (id: string) => (change.has(id) ? change.get(id) : scene.get(id));
  return mergeChanges(change, putting([...followers.values()].map((connector) => routed(connector, find))));
}

/** Which of the items keep their form when moved together, and which arrows stretch between them and the rest. */
function divide(scene: Scene, items: readonly BoardItem[]) {
  const ids = new Set(items.map(({ id }) => id));
  const stretched = new Set<Connector>();
  for (const item of items) {
    if (isConnector(item) && targetIdsOf(item).some((id) => !ids.has(id))) stretched.add(item);
    for (const connector of scene.attachedTo(item.id)) if (!ids.has(connector.id)) stretched.add(connector);
  }
  return { ids, stretched: [...stretched], rigid: items.filter((item) => !isConnector(item) || !stretched.has(item)) };
}

/** As `withDependents` for items that are carried, at a cost a frame that follows only the stretched arrows. */
export function carryingWithDependents(scene: Scene, items: readonly BoardItem[]) {
  const { ids, stretched, rigid } = divide(scene, items);

  return (placement: Placement): { carried: Carried; edits: Change } => {
    const moved = <Item extends BoardItem>(item: Item) =>
      ids.has(item.id) ? kindOf(item).place(item, placement) : item;

    function find(id: string) {
      const item = scene.get(id);
      return item && moved(item);
    }

    function follow(connector: Connector): Connector {
      const isPulledOff = !targetIdsOf(connector).some((id) => ids.has(id));
      return isPulledOff ? { ...moved(connector), from: null, to: null } : routed(moved(connector), find);
    }

    return { carried: { items: rigid, placement }, edits: putting(stretched.map(follow)) };
  };
}
