import type { Point } from '@/types';
import { distanceBetween } from '@/utils/geometry';
import type { Waypoint } from './gestures';
import { reviewHold } from './holding';
import { followGrip } from './navigation';
import type { Contact, Router } from './routerState';
import { isOnSelection, isToolAtWork, moveTool, pressTool, startDrag } from './toolTouch';
import { noteNudge, TOUCH_SLOP, viewSlop } from './writingHand';

function decide(router: Router, { isStylus }: Contact): void {
  'worklet';
  router.rest = null;
  if (isOnSelection(router)) startDrag(router, 'dragStart');
  else if (isStylus && router.role.kind === 'select') startDrag(router, 'lassoStart');
  else router.phase = 'navigate';
}

export function move(router: Router, contact: Contact, at: Point, time: number): void {
  'worklet';
  reviewHold(router, time);
  if (at.x === contact.at.x && at.y === contact.at.y) return;
  contact.at = at;
  router.reach = Math.max(router.reach, distanceBetween(at, contact.start));
  if (router.phase === 'undecided' && router.reach > TOUCH_SLOP) decide(router, contact);
  if (isToolAtWork(router)) return moveTool(router, at, time);
  if (router.reach <= viewSlop(router)) return;
  const before = router.camera;
  followGrip(router, time);
  noteNudge(router, before, time);
}

/** A tool follows the whole path, while the camera only needs where a touch has got to. */
export function retrace(router: Router, contact: Contact, path: readonly Waypoint[]): void {
  'worklet';
  for (const { at, pressure, time } of path) {
    if (router.phase === 'navigate') return;
    move(router, contact, at, time);
    pressTool(router, pressure);
  }
}
