import { useCallback, useEffect, useState } from 'react';
import { useNotebookQuery } from '@/hooks/data';
import type { Notebook } from '@/storage';

const DEBOUNCE_MS = 150;
const HITS_AT_A_TIME = 100;

/** `data` carries the query that it answers, so the highlight never runs ahead of the results. */
export function useSearch(typed: string) {
  const [{ query, limit }, setRequest] = useState({ query: '', limit: HITS_AT_A_TIME });

  useEffect(() => {
    const timer = setTimeout(() => setRequest({ query: typed.trim(), limit: HITS_AT_A_TIME }), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const read = useCallback(
    async (notebook: Notebook) => ({ query, ...(await notebook.search(query, limit)) }),
    [query, limit],
  );
  const showMore = () => setRequest({ query, limit: limit + HITS_AT_A_TIME });
  return { ...useNotebookQuery(['notes', 'boards'], read), showMore };
}
