import type { SkPicture } from '@shopify/react-native-skia';
import { createRouter, routeTouch, type Router, type TouchInput } from '@/engine';
import type { Camera } from '@/types';
import type { Delivery } from '../boardRenderer';
import type { Brush } from '../paint/brush';
import { viewThrough, type Screen } from '../paint/screen';
import type { PaintView } from '../paint/view';
import { disposeRecording, type Recording } from '../present/recording';
import type { Sheet } from '../present/sheet';
import type { Sight } from '../tiles/tilePlan';
import { levelsInView, type TileSheet } from '../tiles/tileSheets';
import { disposeWetInk, startWetInk, type WetInk } from './wetInk';

const SLIDE_AWAY_MS = 1000;

/** All that the UI thread needs to answer a touch with a frame, however busy the JS thread is. */
export type Stage<Kind = Recording> = {
  readonly router: Router;
  screen: Screen;
  /** For the next stroke. */
  brush: Brush | null;
  tiles: readonly TileSheet<Kind>[];
  overlay: readonly Sheet<Kind>[];
  wet: WetInk[];
  /** The picture on a phone's screen. */
  frame: SkPicture | null;
  isStale: boolean;
};

export function createStage(camera: Camera, screen: Screen): Stage {
  'worklet';
  return {
    router: createRouter(camera),
    screen,
    brush: null,
    tiles: [],
    overlay: [],
    wet: [],
    frame: null,
    isStale: true,
  };
}

function dropWetInk(stage: Stage, isDropped: (wet: WetInk) => boolean): void {
  'worklet';
  stage.wet.filter(isDropped).forEach((wet) => disposeWetInk(wet));
  stage.wet = stage.wet.filter((wet) => !isDropped(wet));
}

export function feedStage(stage: Stage, input: TouchInput, time: number): void {
  'worklet';
  const { router, brush } = stage;
  const { camera, ink } = router;
  routeTouch(router, input, time);
  if (ink && ink !== router.ink && !router.gestures.some(({ type }) => type === 'inked')) {
    dropWetInk(stage, (wet) => wet.ink === ink);
  }
  if (router.ink && router.ink !== ink && brush) {
    stage.wet.push(startWetInk(router.ink, brush, viewThrough(router.camera, stage.screen)));
  }
  const hasInkChanged = !!(ink ?? router.ink) && (input.type !== 'tick' || router.gestures.length > 0);
  stage.isStale ||= hasInkChanged || router.camera !== camera;
}

function replaceSheets(stage: Stage, { tiles, overlay }: Pick<Delivery, 'tiles' | 'overlay'>): void {
  'worklet';
  if (tiles) stage.tiles.forEach(({ recording }) => disposeRecording(recording));
  if (overlay) stage.overlay.forEach(({ recording }) => disposeRecording(recording));
  stage.tiles = tiles ?? stage.tiles;
  stage.overlay = overlay ?? stage.overlay;
}

export function receiveDelivery(stage: Stage, { tiles, overlay, settledInk, unseenFrom }: Delivery): void {
  'worklet';
  replaceSheets(stage, { tiles, overlay });
  dropWetInk(stage, (wet) => wet.ink.serial <= settledInk);
  const { x, y, zoom } = stage.router.camera;
  stage.isStale ||= !unseenFrom || unseenFrom.x !== x || unseenFrom.y !== y || unseenFrom.zoom !== zoom;
}

export function sightOf({ camera, motion, phase, contacts }: Router): Sight {
  'worklet';
  return {
    camera,
    heading: motion?.kind === 'flight' ? motion.to : null,
    isZooming: contacts.length > 1 || motion?.kind === 'wheel',
    isMoving: phase === 'navigate' || motion !== null,
    isTouching: phase !== 'idle',
  };
}

/** All that lies beneath the wet ink, bottom first. */
export function sheetsInView<Kind>({ tiles, overlay }: Stage<Kind>, view: PaintView): Sheet<Kind>[] {
  'worklet';
  return levelsInView(tiles, view).concat(overlay);
}

export function clearStage(stage: Stage): void {
  'worklet';
  replaceSheets(stage, { tiles: [], overlay: [] });
  dropWetInk(stage, () => true);
  // The view may draw its last frame again as it slides away.
  setTimeout(() => stage.frame?.dispose(), SLIDE_AWAY_MS);
}
