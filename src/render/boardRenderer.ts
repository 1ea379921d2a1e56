import type { SkImage } from '@shopify/react-native-skia';
import { removing, type BoardDocument, type Display } from '@/engine';
import type { BoardItem } from '@/model';
import type { Camera } from '@/types';
import { nextTask } from '@/utils/tasks';
import { createOverlayLayer } from './overlay/overlayLayer';
import { viewThrough, type Screen } from './paint/screen';
import type { Recording } from './present/recording';
import type { Sheet } from './present/sheet';
import { createStandIns } from './standIns';
import { createTileLayer } from './tiles/tileLayer';
import type { Sight } from './tiles/tilePlan';
import type { TileSheet } from './tiles/tileSheets';

/** New sheets for the UI thread, which owns them from here on. Null leaves the last one up. */
export type Delivery = {
  readonly tiles: readonly TileSheet[] | null;
  readonly overlay: readonly Sheet<Recording>[] | null;
  /** The tiles show every stroke up to this one. */
  readonly settledInk: number;
  /** The camera under which the delivery changes nothing on screen, if there is one. */
  readonly unseenFrom: Camera | null;
};

const SLICE_MS = { gesture: 4, rest: 12 };
// While the screen sharpens, showing every few tiles would spend the time on frames.
const PROGRESS_EVERY_MS = 200;

/** Keeps tiles and overlay up with the board, in short slices of the JS thread. */
export function createBoardRenderer(
  document: BoardDocument,
  initial: { readonly sight: Sight; readonly screen: Screen },
  deliver: (delivery: Delivery) => void,
) {
  let { sight, screen } = initial;
  const shown = createStandIns(document.scene);
  // Images that have been replaced, which the stage may show until the next delivery.
  const retired: SkImage[] = [];
  const freeRetired = () => retired.splice(0).forEach((image) => image.dispose());
  const tiles = createTileLayer(shown.query, sight, screen, retired);
  const overlay = createOverlayLayer(conceal, retired);
  const view = () => viewThrough(sight.camera, screen);
  // While ink passes between a preview and the tiles, the old sheets stay up, so it is never missing or doubled.
  let isHandingOver = false;
  let ink = { committed: 0, delivered: 0 };
  let isScheduled = false;
  let isDisposed = false;
  let deliveredAt = performance.now();

  function handOver(items: readonly BoardItem[]) {
    tiles.mark(items, false);
    isHandingOver ||= items.length > 0;
  }

  function conceal(items: readonly BoardItem[]) {
    handOver(shown.replace(removing(items)));
  }

  function deliverNews() {
    isHandingOver &&= !tiles.isSharp();
    const isSeen = tiles.news() === 'onScreen' || overlay.hasNews() || ink.delivered !== ink.committed;
    if (isHandingOver || (!isSeen && tiles.news() === 'none')) return;
    const isOnlyProgress =
      !tiles.isSharp() && !overlay.hasNews() && !sight.isTouching && (!sight.isMoving || sight.heading);
    if (isOnlyProgress && performance.now() - deliveredAt < PROGRESS_EVERY_MS) return;
    deliveredAt = performance.now();
    ink.delivered = ink.committed;
    deliver({
      tiles: tiles.news() === 'none' ? null : tiles.record(),
      overlay: overlay.hasNews() ? overlay.record(view(), screen.pixelRatio) : null,
      settledInk: ink.delivered,
      unseenFrom: isSeen ? null : sight.camera,
    });
    freeRetired();
  }

  function workSlice() {
    if (isDisposed) return;
    const deadline = performance.now() + (sight.isTouching && !isHandingOver ? SLICE_MS.gesture : SLICE_MS.rest);
    const wasSharp = tiles.isSharp();
    // The slice ends as soon as the screen is sharp, so that off-screen tiles never delay it.
    while ((overlay.step() || tiles.step()) && performance.now() < deadline && (wasSharp || !tiles.isSharp()));
    deliverNews();
    if (overlay.hasWork() || tiles.hasWork()) schedule();
  }

  function schedule() {
    if (isScheduled) return;
    isScheduled = true;
    nextTask(() => {
      isScheduled = false;
      workSlice();
    });
  }

  const unsubscribe = document.subscribe(({ before, after }, cause) => {
    tiles.mark(shown.withoutReplaced(before.concat(after)), cause === 'addition');
    isHandingOver = true;
    schedule();
  });

  const display: Display = {
    pretend: (change) => tiles.mark(shown.replace(change), false),
    mark: overlay.mark,
    select: overlay.select,

    float(floating) {
      overlay.float(floating, view());
      if (floating) conceal([...floating.edits.keys()].flatMap((id) => document.scene.get(id) ?? []));
    },

    restore() {
      overlay.float(null, view());
      overlay.mark(null);
      handOver(shown.restore());
    },
  };

  return {
    display,
    /** Call after a command or gesture, to show its effect without waiting for a timer. */
    catchUp: workSlice,

    inkCommitted(serial: number): void {
      ink = { ...ink, committed: serial };
    },

    look(next: { readonly sight: Sight; readonly screen: Screen }): void {
      if (isDisposed) return;
      isHandingOver ||= next.screen.paper !== screen.paper;
      ({ sight, screen } = next);
      tiles.look(sight, screen);
      overlay.look();
      schedule();
    },

    dispose(): void {
      isDisposed = true;
      unsubscribe();
      tiles.dispose();
      overlay.dispose();
      freeRetired();
    },
  };
}
