import { useCallback, useEffect, useState } from 'react';

import { useNotebookQuery } from '@/hooks/data';
import type { Notebook } from '@/types';

const DEBOUNCE_MS = 150;

/** `data` carries the query that it answers, so the highlight never runs ahead of the results. */
export function useSearch(typed: string) {
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const read = useCallback(async (notebook: Notebook) => ({ query, ...(await notebook.search(query)) }), [query]);
  return useNotebookQuery(['notes', 'boards'], read);
}
