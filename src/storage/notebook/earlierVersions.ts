import type { LoadedItems } from '@/model';
import type { BoardVersion } from '@/types';
import { toItemEdits, withEdits } from '../itemEdits';
import type { Notebook } from '../Notebook';
import { keptSince } from '../queue/createDeletions';
import type { WriteQueue } from '../queue/createWriteQueue';
import type { UnsavedEdits } from '../queue/UnsavedEdits';

/** A board can stay open for days, so a break this long also ends a sitting. */
const LONGEST_BREAK_MS = 60 * 60 * 1000;

export function extendSitting({ sittings }: UnsavedEdits, boardId: string): void {
  const now = Date.now();
  const sitting = sittings.get(boardId);
  if (sitting && now - sitting.lastEditAt <= LONGEST_BREAK_MS) sitting.lastEditAt = now;
  else sittings.set(boardId, { firstEditAt: now, lastEditAt: now, hasVersion: false });
}

export function earlierVersionsOf(queue: WriteQueue, tidy: () => Promise<void>) {
  const { store, edits, status, inTurn, flush, announce } = queue;
  /** The versions of one list share one reading of their board: any state later than theirs leads back to them. */
  const readings = new WeakMap<BoardVersion, { board?: LoadedItems }>();

  function endSitting(boardId: string): void {
    const sitting = edits.sittings.get(boardId);
    // Not forgotten: its edits may have yet to be written.
    if (sitting) sitting.lastEditAt = -Infinity;
  }

  return {
    beginSitting: endSitting,

    async listVersions(boardId) {
      await flush();
      const versions = await inTurn(() => store.listVersions(boardId));
      const reading = {};
      for (const version of versions) readings.set(version, reading);
      return versions.filter(({ replacedAt }) => replacedAt >= keptSince());
    },

    loadVersion: (version) =>
      inTurn(async () => {
        const reversal = await store.loadReversal(version);
        const reading = readings.get(version) ?? {};
        reading.board ??= await store.loadItems(version.boardId);
        return withEdits(reading.board, toItemEdits(reversal));
      }),

    async copyVersion(version, copy) {
      const { background, pattern, places } = version;
      await status.watch(inTurn(() => store.copyVersion(version, { ...copy, background, pattern, places })));
      announce('boards');
    },

    async clearVersions(boardId) {
      await inTurn(() => store.dropVersions(boardId));
      endSitting(boardId);
      announce('versions', 'erased');
      await tidy();
    },
  } satisfies Partial<Notebook>;
}
