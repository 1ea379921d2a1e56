import type { Page } from '@playwright/test';
import { handClockOf } from './handClock.ts';
import type { Spot } from './paths.ts';

/** `pressure` runs from 0 to 1. */
export type PenSpot = Spot & { pressure?: number; isBarrelHeld?: boolean };

/** A real pen pointer, which can be down together with fingers. */
export async function createStylus(page: Page) {
  const session = await page.context().newCDPSession(page);
  const clock = handClockOf(page);
  let tip: PenSpot = { x: 0, y: 0 };

  function send(type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', spot: PenSpot) {
    tip = spot;
    const isLifting = type === 'mouseReleased';
    return session.send('Input.dispatchMouseEvent', {
      type,
      x: spot.x,
      y: spot.y,
      pointerType: 'pen',
      button: spot.isBarrelHeld ? 'right' : 'left',
      buttons: isLifting ? 0 : spot.isBarrelHeld ? 2 : 1,
      clickCount: type === 'mouseMoved' ? 0 : 1,
      force: isLifting ? 0 : (spot.pressure ?? 0.5),
      timestamp: clock.stamp('stylus', !isLifting),
    });
  }

  const down = (spot: PenSpot) => send('mousePressed', spot);
  const move = (spot: PenSpot) => send('mouseMoved', spot);
  const up = () => send('mouseReleased', tip);

  async function stroke([first, ...rest]: PenSpot[]) {
    await down(first);
    for (const spot of rest) await move(spot);
    await up();
  }

  return { down, move, up, stroke, rest: clock.rest };
}

export type Stylus = Awaited<ReturnType<typeof createStylus>>;
