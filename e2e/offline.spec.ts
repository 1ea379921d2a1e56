import { appendFileSync, cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expectItems, inkBounds, openBoardWith } from './support/board';
import { control } from './support/control';
import { openExport, printPdf, savePng } from './support/exports';
import { startNote, titleField } from './support/notes';
import { paragraph } from './support/richText';
import { seed } from './support/seed';
import { test as base, expect, WEB_BUILD } from './support/test';

const test = base.extend({ serviceWorkers: 'allow' });

const text = (y, words) => ({ kind: 'text', x: 40, y, w: 10, h: 28, fontSize: 30, text: words });
const TEXTS = [text(200, 'it’s café'), text(300, 'תוכנית לשבוע')];

/** A page that is still loading when the worker starts is never taken over, so do not navigate before this. */
const waitUntilStored = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 90_000 });

function expectFontKept(page) {
  const keptFonts = async () => (await (await caches.open('fonts')).keys()).map(({ url }) => url);
  return expect.poll(() => page.evaluate(keptFonts)).toEqual([expect.stringContaining('hebrew')]);
}

const widthOf = async (page, { y }) => (await inkBounds(page, { x: 0, y, width: 390, height: 42 })).width;

/** The boxes that stand in for missing Hebrew letters are half as wide again. */
async function expectProperTexts(page) {
  await expectItems(page, TEXTS.length);
  await expect.poll(() => widthOf(page, TEXTS[1])).toBeCloseTo(177, -1);
  expect(await widthOf(page, TEXTS[0])).toBeGreaterThan(80);
}

test('once loaded, the app starts, opens boards and exports with its host gone', async ({ page, context, host }) => {
  await page.goto('/');
  await waitUntilStored(page);
  await openBoardWith(page, TEXTS);
  await expectProperTexts(page);
  await expectFontKept(page);
  const browser = await context.newCDPSession(page);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  host.close();
  await page.reload();
  await expectProperTexts(page);
  await openExport(page, 'Export PNG');
  expect((await savePng(page)).width).toBeGreaterThan(200);
  await page.goto('/boards');
  await control(page, 'New board').tap();
  await expectItems(page, 0);
});

test('a font that came before the app was stored is kept too, and the browser is asked to keep it all', async ({
  page,
}) => {
  await page.addInitScript(() => {
    const { serviceWorker, storage } = navigator;
    const register = serviceWorker.register.bind(serviceWorker);
    serviceWorker.register = (url) => new Promise((resolve) => (window.store = () => resolve(register(url))));
    storage.persist = async () => (window.wasAsked = true);
  });
  await openBoardWith(page, TEXTS);
  await page.evaluate('store()');
  await waitUntilStored(page);
  await expectFontKept(page);
  expect(await page.evaluate('wasAsked')).toBe(true);
});

base('a board opens without its fonts, and is painted properly when they come', async ({ page, problems }) => {
  problems.allow(/Failed to load resource/);
  let refused = /\/fonts\/|\.ttf$/;
  await page.route(refused, (route, request) =>
    request.resourceType() === 'fetch' && refused.test(request.url()) ? route.abort() : route.continue(),
  );
  await openBoardWith(page, TEXTS);
  refused = /hebrew/;
  await expect.poll(() => widthOf(page, TEXTS[1])).toBeGreaterThan(200);
  refused = /^$/;
  await expectProperTexts(page);
});

base("a note's PDF is made without its fonts", async ({ page, problems }) => {
  problems.allow(/Failed to load resource/);
  await page.route(/\/fonts\/noto-/, (route) => route.abort());
  await seed(page, { notes: [{ title: 'Waves', body: [paragraph('it’s λ')] }] }, '/note/note-0');
  await openExport(page, 'Export PDF');
  expect((await printPdf(page)).texts).toEqual([expect.stringContaining('it’s λ')]);
});

const releaseTest = test.extend({
  site: ({}, use, info) => {
    cpSync(WEB_BUILD, info.outputPath('site'), { recursive: true, filter: (file) => !file.includes('noto-') });
    return use(info.outputPath('site'));
  },
});

releaseTest('a new release takes over at the next start, and never mid-edit', async ({ page, context, site }) => {
  await page.goto('/');
  await waitUntilStored(page);
  await startNote(page);
  await page.keyboard.type('Half a thought');

  const worker = path.join(site, 'service-worker.js');
  appendFileSync(path.join(site, 'index.html'), '<script>release = 2</script>');
  writeFileSync(worker, readFileSync(worker, 'utf8').replace(/(url:"index\.html",revision:")/, '$1next'));
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  const isWaiting = () => page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting);
  await expect.poll(isWaiting).toBe(true);

  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await second.close();
  await expect(titleField(page)).toBeFocused();
  expect([await isWaiting(), await page.evaluate('window.release')]).toEqual([true, undefined]);

  await page.reload({ waitUntil: 'commit' });
  await page.waitForFunction('window.release === 2');
  await expect(titleField(page)).toHaveValue('Half a thought');
});
