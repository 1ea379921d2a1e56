import type { RecordRef, RestoreReport } from '@/types';
import type { Deletions } from '../queue/createDeletions';
import type { Store } from '../Store';

/** What the parts of one restore share. `revived` gathers what is to come back from Recently deleted. */
export type Restoring = {
  readonly store: Store;
  readonly deletions: Deletions;
  readonly signal: AbortSignal;
  readonly report: RestoreReport;
  readonly revived: RecordRef[];
};
