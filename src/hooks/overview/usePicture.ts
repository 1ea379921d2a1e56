import { useEffect, useState } from 'react';
import { renderDataUri, type Drawing } from '@/render/snapshot';
import type { Paper } from '@/types';
import { createTurns } from '@/utils/tasks';

/** Keep it stable: its picture is painted once, and is held in memory only as long as it is. */
export type PictureSource = { readonly paper: Paper; draw(): Drawing | Promise<Drawing> };

/** Short enough for a list to scroll meanwhile. */
const SLICE_MS = 8;

const inTurn = createTurns();
const painted = new WeakMap<PictureSource, string>();

async function paint(source: PictureSource, signal: AbortSignal) {
  signal.throwIfAborted();
  const uri = painted.get(source) ?? (await renderDataUri(await source.draw(), { signal, sliceMs: SLICE_MS }));
  painted.set(source, uri);
  return uri;
}

/** Null until it is painted. Pictures take turns, and one that has left the screen gives up its turn. */
export function usePicture(source: PictureSource): string | null {
  const [shown, setShown] = useState<{ source: PictureSource; uri: string } | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    inTurn(() => paint(source, controller.signal)).then(
      (uri) => setShown({ source, uri }),
      // Without its picture, a tile still leads where it should.
      () => {},
    );
    return () => controller.abort();
  }, [source]);

  return shown?.source === source ? shown.uri : (painted.get(source) ?? null);
}
