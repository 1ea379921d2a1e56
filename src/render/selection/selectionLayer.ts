import { BlendMode } from '@shopify/react-native-skia';
import { DEFAULT_HIGHLIGHTER } from '@/constants';
import type { Carried } from '@/engine';
import { kindOf, type BoardItem, type InkTool } from '@/model';
import type { Paper } from '@/types';
import { inChunks, type Work } from '@/utils/tasks';
import { brushFor } from '../paint/brush';
import { paintItems } from '../paint/paintItems';
import { EDGE_BLEED } from '../paint/view';
import type { Workshop } from '../tiles/tile';
import type { Outlook } from '../tiles/tilePlan';
import { haloCoating, needsHalo } from './halo';
import { CHUNK_ITEMS, type Coating } from './sheerArtwork';
import { createSheerGroup, type SheerGroup } from './sheerGroup';

/** Highlights have tiles of their own, so that they blend with whatever they are carried over. */
function inkCoatings(paper: Paper): Coating[] {
  const coating = (tool: InkTool, blend: BlendMode): Coating => ({
    paint: paintItems,
    bleed: EDGE_BLEED,
    laying: { alpha: 1, blend },
    takes: (item) => kindOf(item).inkTool(item) === tool,
  });
  return [
    coating('pen', BlendMode.SrcOver),
    coating('highlighter', brushFor('highlighter', DEFAULT_HIGHLIGHTER, paper).blend),
  ];
}

/** The selection's halo, or the items themselves while they are carried. `conceal` takes those out of the settled ink. */
export function createSelectionLayer(initial: Outlook, workshop: Workshop, conceal: (items: BoardItem[]) => void) {
  let outlook = initial;
  let halo: SheerGroup | null = null;
  // Stays up until the next is painted, so that a restyled selection does not blink.
  let lastHalo: SheerGroup | null = null;
  let carried: SheerGroup | null = null;
  let recorded: SheerGroup | undefined;
  let isLifting = false;

  const shown = () => [carried, halo, lastHalo].find((group) => group?.isReady()) ?? undefined;

  function keepAsLast(group: SheerGroup | null) {
    lastHalo?.dispose();
    lastHalo = group;
  }

  function* lift(items: readonly BoardItem[]): Work {
    isLifting = true;
    yield* inChunks(items, CHUNK_ITEMS, conceal);
    isLifting = false;
  }

  return {
    /** Whether the carried items are partly out of the settled ink. */
    isLifting: () => isLifting,
    hasWork: () => !!(carried ?? halo)?.hasWork(),
    hasNews: () => shown() !== recorded || !!recorded?.hasNews(),
    step: () => !!(carried ?? halo)?.step(),

    record() {
      recorded = shown();
      if (recorded !== lastHalo) keepAsLast(null);
      return recorded?.record() ?? [];
    },

    select(items: readonly BoardItem[]): void {
      if (items === halo?.items) return;
      const coatings = [haloCoating(outlook.screen.pixelRatio)];
      if (halo?.isReady()) keepAsLast(halo);
      else halo?.dispose();
      halo = needsHalo(items) ? createSheerGroup({ items, coatings }, outlook, workshop) : null;
      if (!halo || carried) keepAsLast(null);
    },

    carry(next: Carried | undefined): void {
      if (next?.items !== carried?.items) {
        const subject = next && {
          ...next,
          coatings: inkCoatings(outlook.screen.paper),
          prelude: () => lift(next.items),
        };
        carried?.dispose();
        carried = subject ? createSheerGroup(subject, outlook, workshop) : null;
        isLifting = false;
      }
      carried?.look(outlook, next?.placement);
    },

    look(next: Outlook): void {
      outlook = next;
      halo?.look(next);
      carried?.look(next);
    },

    dispose(): void {
      [carried, halo, lastHalo].forEach((group) => group?.dispose());
    },
  };
}
