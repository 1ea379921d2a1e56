import { PAPER_COLORS } from '@/constants';
import { containsBounds } from '@/utils/geometry';
import { viewThrough } from '../paint/screen';
import type { PaintView } from '../paint/view';
import { createCompositor } from '../present/browser/compositor';
import { placeCels } from '../present/browser/placeCels';
import { recordCels, type Recording } from '../present/recording.web';
import { anchorOf, placeInView, windowOn } from '../present/sheet';
import { areaAtZoom } from '../tiles/tilePlan';
import { sheetsInView, sightOf, type Stage } from './stage';
import { wetCels } from './wetInk';

// While the zoom changes, the browser stretches the canvas this far before it is drawn again.
const MOST_STRETCH = 1.5;
// While it shrinks, the canvas takes in this much more than the screen, to last for several frames.
const WIDENING = 1.25;
// Fingers that pan waver by less.
const CLEAR_SHRINKING = 0.99;
// Tiles that arrive meanwhile wait this long.
const REFRESH_MS = 120;

const presenters = new WeakMap<Stage<Recording>, () => void>();

function createPresenter(stage: Stage<Recording>, context: CanvasRenderingContext2D) {
  const compose = createCompositor(context);
  let drawn: { readonly view: PaintView; readonly zoom: number; readonly hasWetInk: boolean } | null = null;

  let drawnTiles = stage.tiles;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  function draw(view: PaintView) {
    clearTimeout(refreshTimer);
    refreshTimer = undefined;
    drawnTiles = stage.tiles;
    const pixels = windowOn(anchorOf(view), view);
    const wet = stage.wet.map((ink) => ({
      anchor: anchorOf(ink.view),
      recording: recordCels(wetCels(ink), ink.brush),
    }));
    compose(placeCels([...sheetsInView(stage, view), ...wet], view, pixels), pixels, PAPER_COLORS[view.paper]);
    return { view, zoom: stage.router.camera.zoom, hasWetInk: wet.length > 0 };
  }

  function refresh() {
    drawn = null;
    // A board that has closed has no tiles, and keeps its last frame.
    if (stage.tiles.length > 0) present();
  }

  function present() {
    const { screen } = stage;
    const { camera, isZooming, heading } = sightOf(stage.router);
    const view = viewThrough(camera, screen);
    if (!drawn || drawn.hasWetInk || !(isZooming || heading)) drawn = draw(view);
    else if (!containsBounds(drawn.view.area, view.area) || view.scale > drawn.view.scale * MOST_STRETCH) {
      const wider = { ...view, area: areaAtZoom(camera, camera.zoom / WIDENING, screen), scale: view.scale / WIDENING };
      drawn = draw(camera.zoom < drawn.zoom * CLEAR_SHRINKING ? wider : view);
    }
    if (stage.tiles !== drawnTiles) refreshTimer ??= setTimeout(refresh, REFRESH_MS);
    // The canvas is laid out at its size in device pixels: one in CSS pixels would be rounded, and blur it.
    const { x, y, stretch } = placeInView(anchorOf(drawn.view), view);
    context.canvas.style.transform = `scale(${1 / screen.pixelRatio}) translate(${x}px, ${y}px) scale(${stretch})`;
  }

  return present;
}

/** The pixels are finished, so a 2D canvas shows them at a fraction of the cost of a WebGL frame. */
export function showStage(stage: Stage<Recording>, viewId: number): void {
  if (!presenters.has(stage)) {
    const context = document.querySelector<HTMLCanvasElement>(`#stage-${viewId}`)?.getContext('2d', { alpha: false });
    if (!context) return;
    presenters.set(stage, createPresenter(stage, context));
    // A browser that is short of memory may throw a canvas's pixels away.
    context.canvas.oncontextrestored = () => presenters.delete(stage) && showStage(stage, viewId);
  }
  presenters.get(stage)?.();
}
