import { isConnector, kindOf, type BoardItem, type Sweep } from '@/model';
import type { Point } from '@/types';
import { remainsOf } from '../erasing/remains';
import { itemsUnder } from '../geometry/hitTest';
import { createScene, type Scene } from '../scene/scene';
import { strokesAlong } from './commitInk';
import type { EraserWay } from './toolbox';
import type { Drag, ToolContext } from './toolContext';

/** What takes the place of a touched item, or null if it is spared. */
type Erasure = (item: BoardItem, sweep: Sweep, context: ToolContext) => BoardItem[] | null;

function isJoined(item: BoardItem, scene: Scene): boolean {
  if (isConnector(item)) return [item.from, item.to].some((end) => end && scene.get(end.id));
  return scene.attachedTo(item.id).length > 0;
}

const ERASURES: Record<EraserWay, Erasure> = {
  whole: () => [],
  highlighter: (item) => (kindOf(item).inkTool(item) === 'highlighter' ? [] : null),
  part(item, sweep, { document, stamp }) {
    // As ink it would look the same, but the diagram would have come apart.
    if (isJoined(item, document.scene)) return null;
    const { color, pickedOn, width, z, createdAt } = item;
    const style = { color, pickedOn, width, tool: kindOf(item).inkTool(item) };
    const inItsLayer = () => ({ ...stamp(), z, createdAt });
    return remainsOf(item, sweep)?.flatMap((line) => strokesAlong(line, style, inItsLayer)) ?? null;
  },
};

export function startEraserDrag(context: ToolContext, start: Point, radius: number, way: EraserWay = 'whole'): Drag {
  const { document, display, pending } = context;
  const erased = new Set<string>();
  // What this drag has left of the strokes that it cut, which it may cut again.
  const pieces = createScene([]);
  let from = start;

  function move(to: Point) {
    const sweep = { from, to, radius };
    const change = new Map<string, BoardItem | null>();
    for (const item of [...itemsUnder(document.scene, sweep), ...itemsUnder(pieces, sweep)]) {
      const left = erased.has(item.id) ? null : ERASURES[way](item, sweep, context);
      if (!left) continue;
      erased.add(item.id);
      change.set(item.id, null);
      left.forEach((piece) => change.set(piece.id, piece));
    }
    pieces.apply(change);
    pending.add(change);
    display.mark([{ type: 'ring', at: to, radius }]);
    from = to;
  }

  move(start);
  return { move };
}
