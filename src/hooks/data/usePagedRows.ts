import { useCallback, useEffect, useRef } from 'react';
import type { Notebook } from '@/storage';
import type { NotebookTopic, Page } from '@/types';
import { useNotebookQuery } from './useNotebookQuery';

type ReadPage<Row> = (notebook: Notebook, after: string | null) => Promise<Page<Row>>;
type Pages<Row> = Page<Row> & { readonly count: number };

const NO_PAGES = { rows: [], next: null, count: 0 };

/** A list that grows a page at a time and stays up to date. Keep `readPage` stable: a new one starts from the top. */
export function usePagedRows<Row>(topic: NotebookTopic, readPage: ReadPage<Row>) {
  const wantedCount = useRef(1);

  useEffect(() => {
    wantedCount.current = 1;
  }, [readPage]);

  const readPages = useCallback(
    async (notebook: Notebook, atHand: Pages<Row> = NO_PAGES) => {
      let pages = atHand;
      // Unsaved deletions can empty a whole page.
      do {
        const { rows, next } = await readPage(notebook, pages.next);
        pages = { rows: pages.rows.concat(rows), next, count: pages.count + 1 };
      } while (pages.next !== null && (pages.count < wantedCount.current || pages.rows.length === 0));
      return pages;
    },
    [readPage],
  );

  const { data, loading, failed, reload, extend } = useNotebookQuery([topic], readPages);

  const loadMore = useCallback(() => {
    if (loading || !data?.next || wantedCount.current > data.count) return;
    wantedCount.current = data.count + 1;
    extend((notebook) => readPages(notebook, data));
  }, [data, loading, extend, readPages]);

  return { rows: data?.rows ?? NO_PAGES.rows, loading, failed, loadMore, reload };
}
