import { placeBounds, shiftBy, type BoardItem, type Placement } from '@/model';
import type { Work } from '@/utils/tasks';
import type { Recording } from '../present/recording';
import type { Anchor, Sheet } from '../present/sheet';
import type { Workshop } from '../tiles/tile';
import { createTileLayer, type TileLayer } from '../tiles/tileLayer';
import type { Outlook } from '../tiles/tilePlan';
import { sheerArtwork, type Coating } from './sheerArtwork';

type Subject = {
  readonly items: readonly BoardItem[];
  readonly coatings: readonly Coating[];
  /** Runs once the items are painted, before they show. */
  prelude?(): Work;
};

export type SheerGroup = ReturnType<typeof createSheerGroup>;

function placeAnchor({ x, y, scale }: Anchor, placement: Placement): Anchor {
  const { minX, minY } = placeBounds({ minX: x, minY: y, maxX: x, maxY: y }, placement);
  return { x: minX, y: minY, scale: scale / placement.factor };
}

/** Items in see-through tiles of their own. Once those are painted, moving them costs the same for any number. */
export function createSheerGroup({ items, coatings, prelude }: Subject, initial: Outlook, workshop: Workshop) {
  const layers: TileLayer[] = [];
  let outlook = initial;
  let placement = shiftBy(0, 0);
  let hasNews = false;
  let preparing: Work | null = prepare();

  /** Moving the items is moving the camera the other way. A resize takes a new scale only once the last is painted. */
  function ownOutlook(isBehind: boolean): Outlook {
    const { sight, screen } = outlook;
    const { pivot, factor, shift } = placement;
    const camera = {
      x: pivot.x + (sight.camera.x - shift.x - pivot.x) / factor,
      y: pivot.y + (sight.camera.y - shift.y - pivot.y) / factor,
      zoom: sight.camera.zoom * factor,
    };
    return { screen, sight: { ...sight, camera, isMoving: true, isZooming: sight.isZooming || isBehind } };
  }

  const aim = (layer: TileLayer) => layer.look(ownOutlook(placement.factor !== 1 && !layer.isSharp()));

  function* prepare(): Work {
    for (const coating of coatings) {
      const artwork = yield* sheerArtwork(items, coating);
      if (!artwork) continue;
      const layer = createTileLayer(artwork, ownOutlook(false), workshop);
      layers.push(layer);
      while (!layer.isSharp()) yield void layer.step();
    }
    if (prelude) yield* prelude();
  }

  return {
    items,
    isReady: () => !preparing,
    hasWork: () => !!preparing || layers.some((layer) => layer.hasWork()),
    hasNews: () => !preparing && (hasNews || layers.some((layer) => layer.news() !== 'none')),

    look(next: Outlook, nextPlacement = placement): void {
      hasNews ||= nextPlacement !== placement;
      outlook = next;
      placement = nextPlacement;
      layers.forEach(aim);
    },

    /** False once there is something new to show, or nothing to do. */
    step(): boolean {
      if (!preparing)
        return !!(layers.find((layer) => !layer.isSharp()) ?? layers.find((layer) => layer.hasWork()))?.step();
      if (preparing.next().done) preparing = null;
      return !!preparing;
    },

    record(): Sheet<Recording>[] {
      const sheets = layers.flatMap((layer) => layer.record());
      hasNews = false;
      layers.forEach(aim);
      return sheets.map(({ anchor, recording }) => ({ anchor: placeAnchor(anchor, placement), recording }));
    },

    dispose(): void {
      layers.forEach((layer) => layer.dispose());
    },
  };
}
