import { Skia, type SkPicture } from '@shopify/react-native-skia';
import { PAPER_COLORS } from '@/constants';
import { createRouter, routeTouch, type Router, type TouchInput } from '@/engine';
import type { Camera } from '@/types';
import type { Delivery } from '../boardRenderer';
import type { Brush } from '../paint/brush';
import { drawSheet, enterView, recordPicture, viewThrough, type Screen, type Sheet } from '../paint/sheet';
import type { Sight } from '../tiles/tilePlan';
import { disposeWetInk, drawWetInk, startWetInk, type WetInk } from './wetInk';

const SLIDE_AWAY_MS = 1000;

/** All that the UI thread needs to answer a touch with a frame, however busy the JS thread is. */
export type Stage = {
  readonly router: Router;
  screen: Screen;
  /** For the next stroke. */
  brush: Brush | null;
  tiles: Sheet | null;
  overlay: Sheet | null;
  wet: WetInk[];
  /** The picture on screen. */
  frame: SkPicture | null;
  isStale: boolean;
};

export function createStage(camera: Camera, screen: Screen): Stage {
  'worklet';
  return {
    router: createRouter(camera),
    screen,
    brush: null,
    tiles: null,
    overlay: null,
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

export function receiveDelivery(stage: Stage, { tiles, overlay, settledInk, unseenFrom }: Delivery): void {
  'worklet';
  if (tiles) stage.tiles?.picture.dispose();
  if (overlay) stage.overlay?.picture.dispose();
  stage.tiles = tiles ?? stage.tiles;
  stage.overlay = overlay ?? stage.overlay;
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

/** In screen pixels. The caller disposes it. */
export function recordFrame(stage: Stage): SkPicture {
  'worklet';
  const { screen, tiles, overlay } = stage;
  const view = viewThrough(stage.router.camera, screen);
  stage.isStale = false;
  return recordPicture((canvas) => {
    canvas.clear(Skia.Color(PAPER_COLORS[screen.paper]));
    canvas.scale(1 / screen.pixelRatio, 1 / screen.pixelRatio);
    if (tiles) drawSheet(canvas, tiles, view);
    if (overlay) drawSheet(canvas, overlay, view);
    for (const wet of stage.wet) {
      enterView(canvas, wet.view, view);
      drawWetInk(canvas, wet);
      canvas.restore();
    }
  });
}

export function clearStage(stage: Stage): void {
  'worklet';
  stage.tiles?.picture.dispose();
  stage.overlay?.picture.dispose();
  stage.tiles = stage.overlay = null;
  dropWetInk(stage, () => true);
  // The view may draw its last frame again as it slides away.
  setTimeout(() => stage.frame?.dispose(), SLIDE_AWAY_MS);
}
