import { straightened } from './liveInk';
import type { Router } from './routerState';
import { emitAt } from './toolTouch';

const LASSO_REST_MS = 400;
const SHAPE_REST_MS = 550;

function hold(router: Router): void {
  'worklet';
  if (!router.ink) {
    router.phase = 'drag';
    return emitAt(router, 'hold', router.contacts[0].start);
  }
  const line = straightened(router.ink);
  router.drawn = router.ink;
  router.ink = line ?? router.ink;
  if (line) router.gestures.push({ type: 'straightened' });
}

function takeHoldBack(router: Router): void {
  'worklet';
  router.ink = router.drawn;
  if (router.ink) return;
  router.phase = 'undecided';
  router.gestures.push({ type: 'dragCancel' });
}

/** A frame only foresees a hold. The touch's next event says whether it really rested that long, and overrules it. */
export function reviewHold(router: Router, time: number): void {
  'worklet';
  const { rest } = router;
  if (!rest || rest.isHeld === time - rest.since >= (router.ink ? SHAPE_REST_MS : LASSO_REST_MS)) return;
  rest.isHeld = !rest.isHeld;
  if (rest.isHeld) hold(router);
  else takeHoldBack(router);
}
