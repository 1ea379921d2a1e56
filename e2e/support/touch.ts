import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from '@playwright/test';
import { handClockOf } from './handClock.ts';
import { line, type Spot } from './paths.ts';

export { playTimeline } from './handClock.ts';

/** `stepMs` is the time from move to move; `holdMs` is a rest before lifting, which keeps a drag from being a flick. */
export type Pace = { stepMs?: number; holdMs?: number };

/**
 * Real touches, through the browser's own input pipeline. Each call resolves once the page has handled the event, so
 * awaited moves are never merged. Events are sent at once, in the order of the calls, and carry their own times: to
 * keep a finger still, call `rest`, since a sleep does not count.
 */
export async function createTouch(page: Page) {
  const session = await page.context().newCDPSession(page);
  const clock = handClockOf(page);
  const fingers = new Map<number, Spot>();
  const pointOf = (id: number) => ({ id, x: fingers.get(id)!.x, y: fingers.get(id)!.y });
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel', ids: number[], stepMs?: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: ids.map(pointOf),
      timestamp: clock.stamp('fingers', fingers.size > (type === 'touchEnd' ? ids.length : 0), stepMs),
    });

  /** Spots belong to fingers `first`, `first + 1` and so on. */
  function place(type: 'touchStart' | 'touchMove', spots: Spot | Spot[], first: number, stepMs?: number) {
    [spots].flat().forEach((spot, index) => fingers.set(first + index, spot));
    return send(type, [...fingers.keys()], stepMs);
  }

  const down = (spots: Spot | Spot[], finger = 0) => place('touchStart', spots, finger);
  const move = (spots: Spot | Spot[], finger = 0) => place('touchMove', spots, finger);

  /** Lifts one finger, or all of them. */
  function up(finger?: number) {
    const lifted = finger === undefined ? [...fingers.keys()] : [finger];
    const handled = send('touchEnd', lifted);
    lifted.forEach((id) => fingers.delete(id));
    return handled;
  }

  /** The system takes the touches away, as a call or an edge swipe does. */
  function cancel() {
    fingers.clear();
    return send('touchCancel', []);
  }

  /** Each path is one finger's, and all have the same length. */
  async function trace(paths: Spot[][], { stepMs, holdMs = 0 }: Pace = {}) {
    const spotsAt = (step: number) => paths.map((path) => path[step]);
    await down(spotsAt(0));
    for (let step = 1; step < paths[0].length; step++) {
      await Promise.all([place('touchMove', spotsAt(step), 0, stepMs), sleep(stepMs ?? 0)]);
    }
    await clock.rest(holdMs);
    await up();
  }

  /** Two fingers side by side, whose gap goes from `from` to `to` while their middle travels to `towards`. */
  function pinch(centre: Spot, from: number, to: number, options: Pace & { towards?: Spot; steps?: number } = {}) {
    const { towards = centre, steps, ...pace } = options;
    const finger = (side: number) =>
      line({ x: centre.x + (side * from) / 2, y: centre.y }, { x: towards.x + (side * to) / 2, y: towards.y }, steps);
    return trace([finger(-1), finger(1)], { holdMs: 200, ...pace });
  }

  return {
    down,
    move,
    up,
    cancel,
    rest: clock.rest,
    trace,
    pinch,
    stroke: (path: Spot[], pace?: Pace) => trace([path], pace),
    /** One finger for each spot. The lift does not wait for the page, so a slow page still sees a quick tap. */
    tap: (...spots: Spot[]) => Promise.all([down(spots), up()]),
    longPress: (spot: Spot) => trace([[spot]], { holdMs: 900 }),
    twoFingerDrag: (from: Spot, to: Spot, pace?: Pace) => pinch(from, 80, 80, { ...pace, towards: to }),
  };
}

export type Touch = Awaited<ReturnType<typeof createTouch>>;
