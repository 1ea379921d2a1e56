import type { Bounds, Place } from '@/types';
import { centerOf, containsPoint } from '@/utils/geometry';
import { nearestOf } from './nearestInk';

/** Of the places that hold the middle of the view, the one most like it. */
export function placeAt(places: readonly Place[], view: Bounds): Place | null {
  return nearestOf(
    places.filter(({ area }) => containsPoint(area, centerOf(view))),
    ({ area }) =>
      Math.hypot(area.minX - view.minX, area.minY - view.minY, area.maxX - view.maxX, area.maxY - view.maxY),
  );
}

export function movePlace(places: readonly Place[], from: number, to: number): Place[] {
  const others = places.filter((_, index) => index !== from);
  return [...others.slice(0, to), places[from], ...others.slice(to)];
}

export function freePlaceName(places: readonly Place[], number = places.length + 1): string {
  const name = `Place ${number}`;
  return places.some((place) => place.name === name) ? freePlaceName(places, number + 1) : name;
}
