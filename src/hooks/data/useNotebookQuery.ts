import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useNotebook } from '@/providers/NotebookProvider';
import type { Notebook } from '@/storage';
import type { NotebookTopic } from '@/types';

type Read<Data> = (notebook: Notebook) => Promise<Data>;
type Answer<Data> = { readonly read: Read<Data> | null; readonly data?: Data; readonly failed: boolean };

/**
 * Reads when the screen gains focus, when `read` changes (so keep it stable) and after each edit to `topics`. Screens
 * in the background read nothing. While `loading`, any `data` is from an earlier `read` or from before an edit.
 */
export function useNotebookQuery<Data>(topics: readonly NotebookTopic[], read: Read<Data>) {
  const notebook = useNotebook();
  const [answer, setAnswer] = useState<Answer<Data>>({ read: null, failed: false });
  const refresh = useRef<((shortcut?: Read<Data>) => void) | null>(null);
  const topicList = topics.join();

  useFocusEffect(
    useCallback(() => {
      let current = true;
      let reading = false;
      let stale = false;

      async function readUntilFresh(shortcut = read) {
        stale = true;
        if (reading) return;
        reading = true;
        for (let readOnce = shortcut; stale && current; readOnce = read) {
          stale = false;
          const next = await readOnce(notebook).then(
            (data) => ({ read, data, failed: false }),
            () => ({ read, failed: true }),
          );
          if (current) setAnswer(next);
        }
        reading = false;
      }

      function outdate() {
        refresh.current = null;
        setAnswer((last) => ({ ...last, read: null }));
      }

      refresh.current = readUntilFresh;
      void readUntilFresh();
      return () => {
        current = false;
        refresh.current = outdate;
        if (reading) outdate();
      };
    }, [notebook, read]),
  );

  const reload = useCallback(() => refresh.current?.(), []);
  useEffect(() => {
    const stops = topicList.split(',').map((topic) => notebook.subscribe(topic as NotebookTopic, reload));
    return () => stops.forEach((stop) => stop());
  }, [notebook, topicList, reload]);

  /** Like `reload`, through a cheaper read that holds as long as `data` is up to date. */
  const extend = useCallback((shortcut: Read<Data>) => refresh.current?.(shortcut), []);
  return { data: answer.data, loading: answer.read !== read, failed: answer.failed, reload, extend };
}
