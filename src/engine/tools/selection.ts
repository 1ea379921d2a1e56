import type { BoardItem } from '@/model';
import { plusesOf } from '../diagram/pluses';
import { extentOf, handleMarks, type Selected } from '../geometry/handles';
import type { Mark } from './display';
import type { ToolContext } from './toolContext';

export type Selection = ReturnType<typeof createSelection>;

/** The selected items, bottom first, kept current through edits, undo and redo. */
export function createSelection({ document, display }: ToolContext, isTyping: () => boolean, onChange: () => void) {
  let items: readonly BoardItem[] = [];
  let selected: Selected | null = null;

  const plusMarks = (shown: Selected, zoom: number) =>
    plusesOf(document.scene, shown.items, zoom).map(({ at }): Mark => ({ type: 'plus', at }));

  function show() {
    const [shown, hasHandles] = [selected, !isTyping()];
    display.select(items, (zoom) =>
      shown ? [...(hasHandles ? handleMarks(shown, zoom) : []), ...plusMarks(shown, zoom)] : [],
    );
  }

  function set(next: readonly BoardItem[]) {
    if (items.length === 0 && next.length === 0) return;
    const extent = extentOf(next);
    items = next;
    selected = extent && { items, extent };
    show();
    onChange();
  }

  // An edit of the selection keeps its order, so thousands of items are found without looking up an id.
  document.subscribe(({ after }) => {
    const latest = items.map(({ id }, index) => (after[index]?.id === id ? after[index] : document.scene.get(id)));
    set(latest.filter((item) => item !== undefined));
  });

  return { items: () => items, current: () => selected, set, show };
}
