import { useCallback, useSyncExternalStore } from 'react';
import { useNotebook } from '@/providers/NotebookProvider';

/** True from a failed write until everything queued is on disk. */
export function useSaveStatus(question: 'hasSaveFailed' | 'isBusy'): boolean {
  const notebook = useNotebook();
  const subscribe = useCallback((listener: () => void) => notebook.subscribe('saving', listener), [notebook]);
  return useSyncExternalStore(subscribe, notebook[question]);
}
