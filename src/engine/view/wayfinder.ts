import { ZOOM_RANGE } from '@/constants';
import type { BoardItem } from '@/model';
import type { Bounds, Camera, Place, Point } from '@/types';
import { createWatched } from '@/utils/createWatched';
import { centerOf, unionOf } from '@/utils/geometry';
import { runAtOnce, type Work } from '@/utils/tasks';
import { areaSteps, findAreas, mainOf, type Area, type AreaPart } from '../areas';
import type { Scene } from '../scene/scene';
import { pinCamera } from '../touch/camera';
import { canFit, frameBounds, roomIn, screenfulsOf } from './framing';
import { nearestWork, paintsIn } from './nearestInk';

export type Viewer = {
  camera(): Camera;
  /** The part of the screen that no bar covers. */
  clear(): Bounds;
  /** The part of the board that shows there. */
  area(): Bounds;
  selected(): readonly BoardItem[];
  look(camera: Camera, isAnimated: boolean): void;
};

export type Way = NonNullable<ReturnType<typeof nearestWork>>;

/** The areas that Fit could not show at once, and the one that it shows. */
type AreaTour = { readonly stops: readonly Bounds[]; readonly index: number; readonly revision: number };
type Steps = { readonly tour: AreaTour | null; readonly placeId: string | null };

/** Screen pixels left free above and below an area, for the control that steps to the others. */
const STEPPER_ROOM = 48;
/** The least at which handwriting can be read. */
const READING_ZOOM = 0.5;

/** Finds work on an open board and takes the view there. */
export function createWayfinder(scene: Scene, viewer: Viewer) {
  let found: { readonly areas: readonly Area[]; readonly revision: number } | null = null;
  const steps = createWatched<Steps>({ tour: null, placeId: null });

  const room = () => roomIn(viewer.clear());

  function* findScreenfuls(): Work<AreaPart[]> {
    const revision = scene.revision();
    if (found?.revision !== revision) found = { areas: yield* areaSteps(scene.items()), revision };
    return screenfulsOf(found.areas, room());
  }

  const areas = () => runAtOnce(findScreenfuls());

  function flyWith(camera: Camera, tour: AreaTour | null = null, placeId = steps.get().placeId) {
    viewer.look(camera, true);
    steps.set({ tour, placeId });
  }

  function tourTo(stops: readonly Bounds[], index: number) {
    const inner = { ...room(), minY: room().minY + STEPPER_ROOM, maxY: room().maxY - STEPPER_ROOM };
    const camera = frameBounds(stops[index], canFit(stops[index], inner) ? inner : room());
    flyWith(camera, stops.length > 1 ? { stops, index, revision: scene.revision() } : null);
  }

  return {
    areas,
    viewArea: viewer.area,
    tourTo,

    /** Frames the selection, or else everything. When that needs less than the smallest zoom, the main work. */
    fit(): void {
      const selected = viewer.selected();
      const selection = unionOf(selected);
      const all = selection ?? scene.bounds();
      if (!all) return flyWith({ x: 0, y: 0, zoom: 1 });
      const largestZoom = selection ? Math.max(1, viewer.camera().zoom) : 1;
      if (canFit(all, room())) return flyWith(frameBounds(all, room(), largestZoom));
      const stops = selection ? screenfulsOf(findAreas(selected), room()) : areas();
      const main = mainOf(stops);
      if (main) tourTo(stops, stops.indexOf(main));
    },

    flyTo(target: Bounds | Point): void {
      const zoom = Math.max(READING_ZOOM, viewer.camera().zoom);
      flyWith('minX' in target ? frameBounds(target, room()) : pinCamera(target, centerOf(room()), zoom));
    },

    /** Null while any ink is in view. It is asked after each pan, so it must not hold up a large board. */
    *wayToWork(): Work<Way | null> {
      const visible = viewer.area();
      if (scene.hasItemIn(visible, (item) => paintsIn(item, visible))) return null;
      return nearestWork(scene, yield* findScreenfuls(), visible);
    },

    visitPlace({ id, area }: Place): void {
      flyWith(frameBounds(area, viewer.clear(), ZOOM_RANGE.max), null, id);
    },

    /** Sets the place from which next and previous count, without moving the view. */
    markPlace: (placeId: string | null) => steps.set({ tour: null, placeId }),

    /** An edit ends it, since the areas may have changed. */
    areaTour(): AreaTour | null {
      const { tour } = steps.get();
      return tour?.revision === scene.revision() ? tour : null;
    },

    placeId: () => steps.get().placeId,
    /** For changes to `areaTour` and `placeId`. */
    watchSteps: steps.subscribe,
  };
}
