import { useEffect, useRef } from 'react';
import { movePlace } from '@/engine';
import { device } from '@/platform/device';
import { useToast } from '@/providers/ToastProvider';
import type { BoardSession } from '@/session';
import type { Place } from '@/types';

/** The edits to a board's places. */
export function usePlaces(session: BoardSession, places: readonly Place[], store: (places: readonly Place[]) => void) {
  const toast = useToast();
  // Undo puts back the whole list, so it must not outlast another edit.
  const withdrawUndo = useRef(() => {});
  useEffect(() => () => withdrawUndo.current(), []);

  function change(next: readonly Place[]) {
    withdrawUndo.current();
    store(next);
  }

  return {
    saveView(name: string): void {
      const id = device.newId();
      change([...places, { id, name, area: session.viewArea() }]);
      session.markPlace(id);
    },
    rename(renamed: Place, name: string): void {
      if (name !== renamed.name) change(places.map((place) => (place.id === renamed.id ? { ...place, name } : place)));
    },
    move: (from: number, to: number) => change(movePlace(places, from, to)),
    remove({ id }: Place): void {
      change(places.filter((place) => place.id !== id));
      withdrawUndo.current = toast('Place deleted', { label: 'Undo', onPress: () => store(places) });
    },
  };
}
