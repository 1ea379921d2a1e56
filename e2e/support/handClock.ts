import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from '@playwright/test';

const STEP_MS = 16;

// The time of the timeline's action that is being started.
let appointed: number | null = null;

function createClock(page: Page) {
  const onGlass = new Set<string>();
  let time = 0;
  return {
    /** The next event's `timestamp`. While anything is on the glass, events are one step apart however slow the page is. */
    stamp(pointer: 'fingers' | 'stylus', staysDown: boolean, stepMs = STEP_MS) {
      time = Math.max(time, appointed ?? (onGlass.size > 0 ? time + stepMs : Date.now()));
      if (staysDown) onGlass.add(pointer);
      else onGlass.delete(pointer);
      return time / 1000;
    },

    /** Keeps still. The page does the waiting, so its own shorter timers have run by the end. */
    async rest(ms: number) {
      time += ms;
      if (ms > 0) await page.evaluate((delay) => new Promise((done) => setTimeout(done, delay)), ms);
    },
  };
}

const clocks = new WeakMap<Page, ReturnType<typeof createClock>>();

/** The one clock of a page's fingers and stylus. */
export function handClockOf(page: Page) {
  if (!clocks.has(page)) clocks.set(page, createClock(page));
  return clocks.get(page)!;
}

/** Starts each action at its own time in milliseconds, and stamps it so, however long the earlier ones take. */
export async function playTimeline(actions: [atMs: number, action: () => Promise<unknown>][]) {
  const start = Date.now();
  const started = [];
  for (const [atMs, action] of actions) {
    await sleep(Math.max(0, start + atMs - Date.now()));
    appointed = start + atMs;
    started.push(action());
    appointed = null;
  }
  await Promise.all(started);
}
