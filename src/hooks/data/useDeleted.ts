import { useNotebook } from '@/providers/NotebookProvider';
import { useToast } from '@/providers/ToastProvider';
import type { Notebook } from '@/storage';
import type { DeletedRecord } from '@/types';
import { useNotebookQuery } from './useNotebookQuery';

const NO_RECORDS: readonly DeletedRecord[] = [];
const RESTORED = { note: 'Note restored', board: 'Board restored' };
const readDeleted = (notebook: Notebook) => notebook.listDeleted();

/** What is in Recently deleted, and the ways out of it. */
export function useDeleted() {
  const notebook = useNotebook();
  const toast = useToast();
  const { data, ...status } = useNotebookQuery(['deleted'], readDeleted);

  return {
    ...status,
    records: data ?? NO_RECORDS,
    restore(record: DeletedRecord) {
      void notebook.restoreDeleted(record);
      toast(RESTORED[record.kind]);
    },
    // These toasts also replace one that still offers Undo.
    erase(record: DeletedRecord) {
      void notebook.deleteForGood(record);
      toast('Deleted for good');
    },
    empty() {
      void notebook.emptyDeleted();
      toast('Deleted for good');
    },
  };
}
