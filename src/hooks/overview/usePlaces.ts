import { useEffect, useEffectEvent, useState } from 'react';
import { movePlace } from '@/engine';
import { device } from '@/platform/device';
import { useToast } from '@/providers/ToastProvider';
import type { BoardSession } from '@/session';
import type { Place } from '@/types';

/** The edits to a board's places. */
export function usePlaces(session: BoardSession, places: readonly Place[], store: (places: readonly Place[]) => void) {
  const toast = useToast();
  const [beforeRemoval, setBeforeRemoval] = useState<readonly Place[]>();

  // Undo puts back the whole list, so its toast is withdrawn at the next edit.
  const putBack = useEffectEvent(store);
  useEffect(
    () => beforeRemoval && toast('Place deleted', { label: 'Undo', onPress: () => putBack(beforeRemoval) }),
    [beforeRemoval, toast],
  );

  function change(next: readonly Place[]) {
    setBeforeRemoval(next.length < places.length ? [...places] : undefined);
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
    remove: ({ id }: Place) => change(places.filter((place) => place.id !== id)),
  };
}
