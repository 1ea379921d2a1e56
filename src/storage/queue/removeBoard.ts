import { compareIds } from '../paging';
import type { Store } from '../Store';

const LARGEST_STEP = 1024;

/**
 * Deleting a board at once needs as much free space as the board takes, for the journal. On a full disk it is
 * emptied in steps instead, each a run of neighbouring rows small enough for the journal file that is already there.
 */
export async function removeBoard(store: Store, id: string): Promise<void> {
  try {
    await store.deleteBoard(id);
  } catch {
    const itemIds = (await store.loadItems(id)).items.map((item) => item.id).sort(compareIds);
    for (let step = LARGEST_STEP, start = 0; start < itemIds.length;) {
      try {
        await store.saveItems(id, { put: [], removedIds: itemIds.slice(start, start + step) });
        start += step;
      } catch (error) {
        if (step === 1) throw error;
        step /= 4;
      }
    }
    await store.deleteBoard(id);
  }
}
