import { confineCamera, panCamera, pinCamera, toCanvas } from './camera';
import type { TouchInput } from './gestures';
import { reviewHold } from './holding';
import { land } from './landing';
import { cancel, keepCancelledWork, letGo, lift } from './lifting';
import { advanceMotion } from './motion';
import { move, retrace } from './moving';
import { slipGrip } from './navigation';
import type { Router } from './routerState';
import { pressTool } from './toolTouch';

function moveOn(router: Router, now: number): void {
  'worklet';
  if (!router.motion) return;
  const { camera, isOver } = advanceMotion(router.motion, now);
  router.camera = camera;
  if (isOver) router.motion = null;
}

/** The time by the touches' own clock. A frame vouches only for the time before it, since a lift may still be queued. */
function timeOf(router: Router, input: TouchInput, now: number): number {
  'worklet';
  if (input.time !== undefined) router.lag = now - input.time;
  const time = input.time ?? (input.type === 'tick' ? router.handledAt : now) - router.lag;
  router.handledAt = now;
  return time;
}

/** Whether something will happen by the clock alone: motion, a hold or keeping cancelled work. */
export function needsTicks({ motion, phase, cancelledAt }: Router): boolean {
  'worklet';
  return motion !== null || cancelledAt !== null || phase === 'ink' || phase === 'undecided';
}

function dispatch(router: Router, input: TouchInput, time: number, now: number): void {
  'worklet';
  switch (input.type) {
    case 'down':
      return land(router, input, time);
    case 'move':
    case 'up': {
      const contact = router.contacts.find(({ id }) => id === input.id);
      if (!contact) return;
      if (input.via) retrace(router, contact, input.via);
      move(router, contact, input.at, time);
      if (input.type === 'up') return lift(router, contact, time);
      // Pressing the barrel button is like landing again. Releasing it just before the lift must leave no mark.
      if (input.isErasing && !contact.isErasing) land(router, { ...input, isStylus: true, isFirst: true }, time);
      return;
    }
    case 'cancel':
      if (router.contacts.some(({ id }) => id === (input.id ?? id))) cancel(router, time);
      return;
    case 'release':
      return letGo(router, true, time);
    case 'pressure':
      return pressTool(router, input.value);
    case 'wheel': {
      if (router.phase !== 'idle') return;
      router.nudge = null;
      const { camera } = router;
      const zoomed = pinCamera(toCanvas(camera, input.at), input.at, camera.zoom * input.zoomBy);
      router.camera = panCamera(zoomed, input.pan.x, input.pan.y);
      router.motion = { kind: 'wheel', from: router.camera, startedAt: now };
      return;
    }
    case 'look':
      if (router.phase !== 'idle') return;
      router.nudge = null;
      router.motion = input.isAnimated
        ? { kind: 'flight', from: router.camera, to: input.camera, startedAt: now }
        : null;
      if (!input.isAnimated) router.camera = input.camera;
      return;
    case 'tick':
      moveOn(router, now);
      slipGrip(router);
      return reviewHold(router, time);
  }
}

/** Decides between tool, pan and pinch. It moves the camera and the live ink, and queues gestures for the tools. */
export function routeTouch(router: Router, input: TouchInput, now: number): void {
  'worklet';
  const time = timeOf(router, input, now);
  keepCancelledWork(router, time);
  dispatch(router, input, time, now);
  router.camera = confineCamera(router.camera, router.rules.viewport ?? { width: 0, height: 0 });
}
