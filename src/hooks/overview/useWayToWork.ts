import { useEffect, useState } from 'react';
import type { Way } from '@/engine';
import type { BoardSession, SessionState } from '@/session';
import { BACKGROUND_SLICE_MS, runInSlices } from '@/utils/tasks';

/** Null while any ink is in view. The last answer stands until the next is found. */
export function useWayToWork(session: BoardSession, state: SessionState): Way | null {
  const [way, setWay] = useState<Way | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    runInSlices(session.wayToWork(), { signal, sliceMs: BACKGROUND_SLICE_MS }).then(setWay, (error: unknown) => {
      if (!signal.aborted) throw error;
    });
    return () => controller.abort();
  }, [session, state]);

  return way;
}
