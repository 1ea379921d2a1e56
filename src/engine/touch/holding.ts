import type { Point } from '@/types';
import { dropFigure, holdFigure } from './heldFigure';
import type { Router } from './routerState';
import { startDrag } from './toolTouch';

const LASSO_REST_MS = 400;
const SHAPE_REST_MS = 550;

function hold(router: Router, at: Point): void {
  'worklet';
  if (!router.ink) startDrag(router, 'hold');
  else if (!router.held) holdFigure(router, router.ink, at);
}

function takeHoldBack(router: Router, at: Point): void {
  'worklet';
  if (router.held?.at === at) dropFigure(router);
  if (router.ink) return;
  router.phase = 'undecided';
  router.gestures.push({ type: 'dragCancel' });
}

/** A frame only foresees a hold. The touch's next event says whether it really rested that long, and overrules it. */
export function reviewHold(router: Router, time: number): void {
  'worklet';
  const { rest } = router;
  if (!rest) return;
  const isHeld = time - rest.since >= (router.ink ? SHAPE_REST_MS : LASSO_REST_MS);
  if (isHeld === rest.isHeld) return;
  rest.isHeld = isHeld;
  if (isHeld) hold(router, rest.at);
  else takeHoldBack(router, rest.at);
}
