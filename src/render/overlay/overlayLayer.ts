import type { Floating, Mark } from '@/engine';
import type { BoardItem } from '@/model';
import type { Job } from '../paint/paintInBatches';
import { recordPicture, type Sheet } from '../paint/sheet';
import type { PaintView } from '../paint/view';
import { paintOverlay, type Overlay } from './paintOverlay';
import { paintSprite } from './sprite';

/** Previews and selection marks. `onLifted` says that carried items can now be shown without their tiles. */
export function createOverlayLayer(onLifted: (items: readonly BoardItem[]) => void) {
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
    overlay.sprite?.image.dispose();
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

    record(view: PaintView, pixelRatio: number): Sheet {
      hasNews = false;
      return { picture: recordPicture((canvas) => isEmpty() || paintOverlay(canvas, overlay, view, pixelRatio)), view };
    },
  };
}
