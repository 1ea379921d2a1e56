import type { Page } from '@playwright/test';
import { serveFolder } from '../scripts/lib/serve';
import { line } from './support/paths';
import { like, readScreen } from './support/pixels';
import { expect, test } from './support/test';

// The other browser tests are only as good as these tools, so they are tried on a bare page.
const BARE_PAGE = `<!doctype html><meta name="viewport" content="width=device-width"><link rel="icon" href="data:,">
<style>html { height: 100%; touch-action: none }</style>
<div style="position: fixed; left: 10px; top: 20px; width: 30px; height: 40px; background: red"></div>
<script>
  log = [];
  times = [];
  for (const type of ['down', 'move', 'up', 'cancel'])
    addEventListener('pointer' + type, (e) => {
      // The browser reports where its idle mouse is after a page is laid out.
      if (e.pointerType === 'mouse') return;
      log.push([e.pointerType, type, e.x, e.y, e.pressure].join(' '));
      times.push(e.timeStamp);
    });
</script>`;

async function openBarePage(page: Page) {
  await page.route('/bare', (route) => route.fulfill({ contentType: 'text/html', body: BARE_PAGE }));
  await page.goto('/bare');
  // Until the page's first frame, the browser scales touches by the zoom of the page before it.
  await readScreen(page);
}

test('fingers land, move and lift one at a time, beside a pen with pressure', async ({ page, touch, stylus }) => {
  await openBarePage(page);
  await touch.down({ x: 100, y: 100 });
  await touch.down({ x: 200, y: 200 }, 1);
  await touch.up(0);
  await stylus.stroke(line({ x: 50, y: 50 }, { x: 52, y: 50 }, 1).map((spot) => ({ ...spot, pressure: 0.25 })));
  await touch.move({ x: 202, y: 200 }, 1);
  await touch.up();

  expect(await page.evaluate('log')).toEqual([
    'touch down 100 100 1',
    'touch down 200 200 1',
    'touch up 100 100 0',
    'pen down 50 50 0.25',
    'pen move 52 50 0.25',
    'pen up 52 50 0',
    'touch move 202 200 1',
    'touch up 202 200 0',
  ]);
});

test('events carry the times of the gesture, however long the page takes', async ({ page, touch, stylus }) => {
  await openBarePage(page);
  await touch.down({ x: 100, y: 100 });
  await page.waitForTimeout(300);
  await stylus.stroke(line({ x: 50, y: 50 }, { x: 52, y: 50 }, 1));
  await touch.rest(100);
  await touch.up();
  const times = await page.evaluate<number[]>('times');
  expect(times.map((time) => Math.round(time - times[0]))).toEqual(
    [0, 16, 32, 48, 164].map((ms) => expect.closeTo(ms, -1)),
  );
});

test('pixels are found where the page put them', async ({ page }) => {
  await openBarePage(page);
  expect((await readScreen(page)).boundsOf(like('#FF0000'))).toEqual({ x: 10, y: 20, width: 30, height: 40 });
});

test('errors and requests to another origin are noticed', async ({ page, problems }) => {
  const elsewhere = await serveFolder(__dirname);
  await openBarePage(page);
  await page.evaluate(async (origin) => {
    console.error('logged');
    reportError(new Error('thrown'));
    await fetch(origin).catch(() => {});
  }, elsewhere.origin);
  elsewhere.close();

  for (const expected of ['Console error: logged', 'thrown', `Request to ${elsewhere.origin}`]) {
    await expect.poll(() => problems.unexpected().join('\n')).toContain(expected);
  }
  problems.allow(/logged|thrown|127\.0\.0\.1/);
});

test('a killed device keeps its files and gets no chance to save more', async ({ device }) => {
  const before = await device.launch('about:blank');
  await openBarePage(before);
  await before.evaluate(async () => {
    await (await navigator.storage.getDirectory()).getFileHandle('kept', { create: true });
    addEventListener('pagehide', () => localStorage.setItem('late', 'saved'));
  });
  await device.kill();

  const after = await device.launch('about:blank');
  await openBarePage(after);
  expect(await after.evaluate(async () => Array.fromAsync((await navigator.storage.getDirectory()).keys()))).toEqual([
    'kept',
  ]);
  expect(await after.evaluate(() => [localStorage.getItem('late'), innerWidth])).toEqual([null, 390]);
});
