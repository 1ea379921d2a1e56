import type { Point } from '@/types';
import { distanceBetween } from '@/utils/geometry';
import { lineFigure, type Figure } from '../recognition/figures';
import { pointAt, triangleArea } from '../recognition/paths';
import { recognise } from '../recognition/recognise';
import { toCanvas } from './camera';
import type { LiveInk } from './liveInk';
import type { Router } from './routerState';

// In screen pixels: more than a tip slides as it lifts.
const GOING_ON = 12;

function inkOf({ points }: Figure, drawn: LiveInk): LiveInk {
  'worklet';
  return { ...drawn, points, pressures: null };
}

/** Shows the figure that the stroke resembles, if there is one, in its place. */
export function holdFigure(router: Router, drawn: LiveInk, at: Point): void {
  'worklet';
  const figure = recognise(drawn.points, drawn.zoom);
  if (!figure) return;
  router.held = { drawn, figure, at };
  router.ink = inkOf(figure, drawn);
  router.gestures.push({ type: 'straightened' });
}

export function dropFigure(router: Router): void {
  'worklet';
  router.ink = router.held?.drawn ?? router.ink;
  router.held = null;
}

/** Going on lets go of the figure, except that a line grows for as long as the touch keeps its direction. */
export function followFigure(router: Router, to: Point): void {
  'worklet';
  if (!router.held) return;
  const { drawn, figure, at } = router.held;
  if (figure.name !== 'line') return distanceBetween(at, to) > GOING_ON ? dropFigure(router) : undefined;
  const { start } = router.contacts[0];
  const length = distanceBetween(start, at);
  const aside = Math.abs(2 * triangleArea(start, at, to)) / length;
  if (aside > GOING_ON || distanceBetween(start, to) < length - GOING_ON) return dropFigure(router);
  router.ink = inkOf(lineFigure(pointAt(drawn.points, 0), toCanvas(router.camera, to)), drawn);
}
