import type { SkPicture } from '@shopify/react-native-skia';
import { createRouter, routeTouch, type Router, type TouchInput } from '@/engine';
import type { Camera } from '@/types';
import type { Brush } from '../paint/brush';
import { viewThrough, type Screen } from '../paint/screen';
import type { PaintView } from '../paint/view';
import { disposeRecording, type Recording } from '../present/recording';
import type { Sheet } from '../present/sheet';
import type { Sight } from '../tiles/tilePlan';
import { levelsInView, type TileSheet } from '../tiles/tileSheets';
import { disposeWetInk, startWetInk, type WetInk } from './wetInk';

const SLIDE_AWAY_MS = 1000;

/** What the renderer has painted, bottom first. */
type Sheets<Kind> = {
  tiles: readonly TileSheet<Kind>[];
  selection: readonly Sheet<Kind>[];
  overlay: readonly Sheet<Kind>[];
};

/** New sheets for the UI thread, which owns them from here on. Null leaves the last ones up. */
type NewSheets = { readonly [Layer in keyof Sheets<Recording>]: Sheets<Recording>[Layer] | null };

export type Delivery = NewSheets & {
  /** The tiles show every stroke up to this one. */
  readonly settledInk: number;
  /** The camera under which the delivery changes nothing on screen, if there is one. */
  readonly unseenFrom: Camera | null;
};

/** All that the UI thread needs to answer a touch with a frame, however busy the JS thread is. */
export type Stage<Kind = Recording> = Sheets<Kind> & {
  readonly router: Router;
  screen: Screen;
  /** For the next stroke. */
  brush: Brush | null;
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
    selection: [],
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

function isZooming({ contacts, motion }: Router): boolean {
  'worklet';
  return contacts.length > 1 || motion?.kind === 'wheel';
}

export function feedStage(stage: Stage, input: TouchInput, time: number): void {
  'worklet';
  const { router } = stage;
  const { camera, ink } = router;
  const wasZooming = isZooming(router);
  routeTouch(router, input, time);
  // A stroke that is held is replaced by its shape, under the same serial.
  const brush = stage.wet.find((wet) => wet.ink.serial === router.ink?.serial)?.brush ?? stage.brush;
  if (ink && ink !== router.ink && !router.gestures.some(({ type }) => type === 'inked')) {
    dropWetInk(stage, (wet) => wet.ink === ink);
  }
  if (router.ink && router.ink !== ink && brush) {
    stage.wet.push(startWetInk(router.ink, brush, viewThrough(router.camera, stage.screen)));
  }
  const hasInkChanged = router.ink !== ink || (!!ink && (input.type !== 'tick' || router.gestures.length > 0));
  stage.isStale ||= hasInkChanged || router.camera !== camera || (wasZooming && !isZooming(router));
}

function replaced<List extends readonly Sheet<Recording>[]>(old: List, next: List | null): List {
  'worklet';
  if (next) old.forEach(({ recording }) => disposeRecording(recording));
  return next ?? old;
}

function replaceSheets(stage: Stage, { tiles, selection, overlay }: NewSheets): void {
  'worklet';
  stage.tiles = replaced(stage.tiles, tiles);
  stage.selection = replaced(stage.selection, selection);
  stage.overlay = replaced(stage.overlay, overlay);
}

export function receiveDelivery(stage: Stage, delivery: Delivery): void {
  'worklet';
  const { settledInk, unseenFrom } = delivery;
  replaceSheets(stage, delivery);
  dropWetInk(stage, (wet) => wet.ink.serial <= settledInk);
  const { x, y, zoom } = stage.router.camera;
  stage.isStale ||= !unseenFrom || unseenFrom.x !== x || unseenFrom.y !== y || unseenFrom.zoom !== zoom;
}

export function sightOf(router: Router): Sight {
  'worklet';
  const { camera, motion, phase } = router;
  return {
    camera,
    heading: motion?.kind === 'flight' ? motion.to : null,
    isZooming: isZooming(router),
    isMoving: phase === 'navigate' || motion !== null,
    isTouching: phase !== 'idle',
  };
}

/** All that lies beneath the wet ink, bottom first. */
export function sheetsInView<Kind>({ tiles, selection, overlay }: Stage<Kind>, view: PaintView): Sheet<Kind>[] {
  'worklet';
  return levelsInView(tiles, view).concat(selection, overlay);
}

export function clearStage(stage: Stage): void {
  'worklet';
  replaceSheets(stage, { tiles: [], selection: [], overlay: [] });
  dropWetInk(stage, () => true);
  // The view may draw its last frame again as it slides away.
  setTimeout(() => stage.frame?.dispose(), SLIDE_AWAY_MS);
}
