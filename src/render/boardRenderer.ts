import type { SkImage } from '@shopify/react-native-skia';
import { removing, type BoardDocument, type Display } from '@/engine';
import type { BoardItem } from '@/model';
import type { Bounds } from '@/types';
import type { Delivery } from './live/stage';
import { createOverlayLayer } from './overlay/overlayLayer';
import { paintItems } from './paint/paintItems';
import { looksAlike } from './paint/screen';
import { EDGE_BLEED } from './paint/view';
import { createSelectionLayer } from './selection/selectionLayer';
import { createSlices } from './slices';
import { createStandIns } from './standIns';
import { MOST_PATCHES } from './tiles/squares';
import { createTileLayer } from './tiles/tileLayer';
import type { Outlook } from './tiles/tilePlan';

// While the view is still, showing every few tiles would spend the time on frames.
const PROGRESS_EVERY_MS = 200;

/** Keeps tiles, selection and overlay up with the board, and delivers them to the stage. */
export function createBoardRenderer(document: BoardDocument, initial: Outlook, deliver: (delivery: Delivery) => void) {
  let outlook = initial;
  const retired: SkImage[] = [];
  const slices = createSlices({ step, hasWork, afterSlice: deliverNews });
  const workshop = { retire: (image: SkImage) => retired.push(image), onOutOfMemory: slices.backOff };
  const shown = createStandIns(document.scene);
  const tiles = createTileLayer({ ...shown, paint: paintItems, bleed: EDGE_BLEED }, outlook, workshop);
  const selection = createSelectionLayer(outlook, workshop, conceal);
  const overlay = createOverlayLayer();
  const ink = { committed: 0, delivered: 0 };
  // While ink passes between a preview and the tiles, the old sheets stay up, so it is never missing or doubled.
  let isHandingOver = false;
  let deliveredAt = -Infinity;

  const freeRetired = () => retired.splice(0).forEach((image) => image.dispose());

  function handOver(places: readonly Bounds[]) {
    tiles.spoil(places);
    isHandingOver ||= places.length > 0;
  }

  function conceal(items: readonly BoardItem[]) {
    handOver(shown.replace(removing(items)));
  }

  /** A slice ends as soon as something on screen is complete, so that no other work delays it. */
  function step(): boolean {
    if (selection.isLifting()) return selection.step();
    return !tiles.isSharp() || !selection.hasWork() ? tiles.step() : selection.step();
  }

  function hasWork(): boolean {
    // While the board is still being read, only what is on screen is known.
    return selection.hasWork() || (document.isWhole() ? tiles.hasWork() : !tiles.isSharp());
  }

  function deliverNews() {
    const { sight } = outlook;
    isHandingOver &&= selection.isLifting() || !tiles.isSharp();
    const isPressing = overlay.hasNews() || selection.hasNews() || ink.delivered !== ink.committed;
    const isSeen = isPressing || tiles.news() === 'onScreen';
    if (isHandingOver || (!isSeen && tiles.news() === 'none')) return;
    const isStill = !sight.isTouching && (!sight.isMoving || sight.heading);
    const isProgress = isSeen ? !tiles.isSharp() : tiles.hasWork();
    if (!isPressing && isStill && isProgress && performance.now() - deliveredAt < PROGRESS_EVERY_MS) return;
    deliveredAt = performance.now();
    ink.delivered = ink.committed;
    deliver({
      tiles: tiles.news() === 'none' ? null : tiles.record(),
      selection: selection.hasNews() ? selection.record() : null,
      overlay: overlay.hasNews() ? overlay.record(outlook) : null,
      settledInk: ink.delivered,
      unseenFrom: isSeen ? null : sight.camera,
    });
    freeRetired();
  }

  const unsubscribe = document.subscribe(({ before, after, filledIn = [] }, cause) => {
    tiles.spoil(filledIn);
    tiles.spoil(shown.placesOf(before));
    if (cause === 'addition' && after.length <= MOST_PATCHES) tiles.add(shown.withoutReplaced(after));
    else tiles.spoil(shown.placesOf(after));
    isHandingOver = true;
    slices.schedule();
  });

  const display: Display = {
    pretend: (change) => tiles.spoil(shown.replace(change)),
    mark: (dragMarks) => overlay.update({ dragMarks }),

    select(items, selectionMarks) {
      selection.select(items);
      overlay.update({ selectionMarks });
    },

    float(floating) {
      selection.carry(floating?.carried);
      overlay.update({ floating: floating?.edits ?? null });
      if (floating) conceal([...floating.edits.keys()].flatMap((id) => document.scene.get(id) ?? []));
    },

    restore() {
      selection.carry(undefined);
      overlay.update({ floating: null, dragMarks: null });
      handOver(shown.restore());
    },
  };

  return {
    display,
    /** Call after a command or gesture, to show its effect without waiting for a timer. */
    catchUp: slices.run,
    inkCommitted: (serial: number) => void (ink.committed = serial),

    look(next: Outlook): void {
      isHandingOver ||= !looksAlike(outlook.screen, next.screen);
      outlook = next;
      tiles.look(next);
      selection.look(next);
      overlay.look();
      slices.schedule();
    },

    dispose(): void {
      slices.stop();
      unsubscribe();
      tiles.dispose();
      selection.dispose();
      freeRetired();
    },
  };
}
