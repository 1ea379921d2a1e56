import { BlendMode, type SkImage } from '@shopify/react-native-skia';
import type { Floating, Mark } from '@/engine';
import { placeBounds, type BoardItem } from '@/model';
import type { Job } from '../paint/paintInBatches';
import type { PaintView } from '../paint/view';
import { recordCels, type Recording } from '../present/recording';
import type { Sheet } from '../present/sheet';
import { recordOverlay, type Overlay } from './paintOverlay';
import { paintSprite } from './sprite';

/** Previews and selection marks. `onLifted` says that carried items can now be shown without their tiles. */
export function createOverlayLayer(onLifted: (items: readonly BoardItem[]) => void, retired: SkImage[]) {
  let overlay: Overlay = { floating: null, sprite: null, dragMarks: null, selected: [], selectionMarks: () => [] };
  let lifting: Job | null = null;
  let hasNews = false;

  const isEmpty = () => !overlay.floating && !overlay.dragMarks && overlay.selected.length === 0;

  function update(changes: Partial<Overlay>) {
    overlay = { ...overlay, ...changes };
    hasNews = true;
  }

  function* lift(items: readonly BoardItem[], view: PaintView): Job {
    update({ sprite: yield* paintSprite(items, view) });
    onLifted(items);
  }

  function dropSprite() {
    lifting?.return();
    lifting = null;
    if (overlay.sprite) retired.push(overlay.sprite.image);
    update({ sprite: null });
  }

  return {
    hasNews: () => hasNews,
    hasWork: () => lifting !== null,
    dispose: dropSprite,
    mark: (dragMarks: readonly Mark[] | null) => update({ dragMarks }),
    select: (selected: readonly BoardItem[], selectionMarks: Overlay['selectionMarks']) =>
      update({ selected, selectionMarks }),

    /** Marks keep their size on screen, so they are recorded again for each view. */
    look(): void {
      hasNews ||= !isEmpty();
    },

    float(floating: Floating | null, view: PaintView): void {
      if (!floating?.carried) dropSprite();
      else if (!overlay.floating?.carried) lifting = lift(floating.carried.items, view);
      update({ floating });
    },

    step(): boolean {
      if (!lifting) return false;
      if (lifting.next().done) lifting = null;
      return true;
    },

    record(view: PaintView, pixelRatio: number): Sheet<Recording>[] {
      hasNews = false;
      const { sprite, floating } = overlay;
      const drawn = recordOverlay(overlay, view, pixelRatio);
      if (!sprite || !floating?.carried) return drawn;
      const { placement } = floating.carried;
      const { minX, minY } = placeBounds(sprite.area, placement);
      const recording = recordCels([{ image: sprite.image, x: 0, y: 0 }], { alpha: 1, blend: BlendMode.SrcOver });
      return [{ anchor: { x: minX, y: minY, scale: sprite.scale / placement.factor }, recording }, ...drawn];
    },
  };
}
