import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { PAPER_COLORS } from '@/constants';
import { choose, drawPdf, drawSvg, openExport, saveButton, saveFile, savePng, textsOf } from './support/exports';
import { line } from './support/paths';
import { around, like, readPng, unlike, type Pixels } from './support/pixels';
import { seed } from './support/seed';
import { expect, test } from './support/test';

const RED = '#CC3430';
const BLUE = '#3965D5';
const GREEN = '#4DA03A';
const VIOLET = '#9B74E1';

const mark = (x: number, y: number, color: string, width = 12) => ({
  points: [x, y, x + 120, y + 80],
  color: `${color}FF`,
  width,
});
const label = (text: string, x: number, y: number, fontSize = 24) => ({
  kind: 'text',
  text,
  fontSize,
  x,
  y,
  w: 1,
  h: 1,
});

async function openBoard(page: Page, items: Record<string, unknown>[], fields = {}) {
  await seed(page, { boards: [{ title: 'Plan', items, ...fields }] }, '/board/board-0');
  await expect(page.getByLabel(/^Board canvas/)).toBeVisible();
}

test('a PNG is cropped to the content, and an empty board has nothing to export', async ({ page, touch }) => {
  await openBoard(page, []);
  await openExport(page, 'Export PNG');
  await expect(page.getByText('Nothing to export')).toBeVisible();
  await expect(saveButton(page)).toBeHidden();
  await page.reload();

  await expect(page.getByLabel('Board canvas, 0 items')).toBeVisible();
  await touch.stroke(line({ x: 100, y: 300 }, { x: 300, y: 400 }, 12));
  await expect(page.getByLabel(/^Board canvas, 1 item/)).toBeVisible();
  await openExport(page, 'Export PNG');
  await choose(page, '2×');
  await expect(page.getByRole('img', { name: 'Preview' }).first()).toBeVisible();
  const promised = await page.getByText(/^\d+ × \d+ px$/).textContent();
  const png = await savePng(page);

  expect(png.name).toBe('Plan.png');
  expect(`${png.width} × ${png.height} px`).toBe(promised);
  // A tolerance this tight would find the dot grid too.
  const ink = png.boundsOf(unlike(PAPER_COLORS.light, 3))!;
  expect(Math.abs(ink.width - 404)).toBeLessThanOrEqual(3);
  expect(Math.abs(ink.height - 204)).toBeLessThanOrEqual(3);
  for (const margin of [ink.x, ink.y, png.width - ink.x - ink.width, png.height - ink.y - ink.height]) {
    expect(Math.abs(margin - 64)).toBeLessThanOrEqual(2);
  }
});

test('the crop includes stroke width and arrowheads, and the name is safe', async ({ page }) => {
  await openBoard(page, [{ kind: 'arrow', x: 400, y: 0, w: -400, h: 0, width: 40 }], { title: '1/2: plan? 🌱' });
  await openExport(page, 'Export PNG');
  await choose(page, '1×', 'White');
  const png = await savePng(page);
  const ink = png.boundsOf(unlike('#FFFFFF'))!;
  expect(ink.height).toBeGreaterThan(80);
  expect([ink.x, ink.y, png.height - ink.y - ink.height].filter((margin) => margin < 31 || margin > 34)).toEqual([]);
  expect(png.name).toBe('1-2 plan 🌱.png');
});

test('only the selection is exported when there is one, without its marks', async ({ page, touch }) => {
  await openBoard(page, [mark(60, 200, RED), mark(200, 450, BLUE)]);
  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await touch.tap({ x: 120, y: 240 });
  await expect(page.getByRole('button', { name: 'Duplicate' })).toBeVisible();
  await openExport(page, 'Export PNG');
  await choose(page, '1×', 'Selection');
  const part = await savePng(page);
  expect(part.width).toBeLessThan(200);
  expect(part.count(like(RED))).toBeGreaterThan(1000);
  expect(part.count(unlike(PAPER_COLORS.light, 3), around({ x: part.width - 35, y: 35 }, 34))).toBe(0);

  await openExport(page, 'Export PNG');
  await choose(page, 'Whole board');
  expect((await savePng(page)).count(like(BLUE))).toBeGreaterThan(1000);
});

test('default and white ink are readable on every background', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openBoard(page, [mark(0, 0, '#26201A'), mark(200, 0, '#FFFFFF')]);

  async function expectReadable(background: string, paper: string) {
    await openExport(page, 'Export PNG');
    await choose(page, '1×', background);
    const png = await savePng(page);
    expect(like(paper, 0)(png.at({ x: 2, y: 2 }))).toBe(true);
    for (const x of [98, 298]) expect(png.count(unlike(paper, 150), around({ x, y: 78 }, 60))).toBeGreaterThan(1000);
  }
  await expectReadable('White', PAPER_COLORS.white);
  await expectReadable('Theme', PAPER_COLORS.dark);
  await page.emulateMedia({ colorScheme: 'light' });
  await expectReadable('Theme', PAPER_COLORS.light);
});

test('a PDF downloads with the pages that its preview shows, whatever is in view', async ({ page }) => {
  const colors = [RED, BLUE, GREEN];
  const places = [{ id: 'end', name: 'End', area: { minX: 2900, minY: -100, maxX: 3300, maxY: 200 } }];
  const items = colors.map((color, index) => mark(3000 * (index - 1), 0, color, 40));
  await seed(page, { boards: [{ title: 'Plan', zoom: 8, places, items }] }, '/boards');
  const colorsIn = (picture: Pixels) => colors.filter((color) => picture.count(like(color)) > 100).join();
  async function openSheet() {
    await page.getByRole('button', { name: /^Plan/ }).click({ button: 'right' });
    await page.getByRole('menuitem', { name: 'Export PDF' }).click();
  }

  await openSheet();
  await expect(page.getByText('3 pages, A4')).toBeVisible();
  const preview = page.getByRole('img', { name: 'Preview' }).first();
  for (const color of colors) {
    if (color !== RED) await page.getByRole('button', { name: 'Next page' }).click();
    await expect.poll(async () => colorsIn(readPng(await preview.screenshot()))).toBe(color);
  }
  const { name, bytes } = await saveFile(page);
  expect(name).toBe('Plan.pdf');
  expect((await drawPdf(page, bytes)).map(colorsIn)).toEqual(colors);

  for (const [layout, shown] of [
    ['One page', colors.join()],
    ['Places', GREEN],
  ]) {
    await openSheet();
    await choose(page, layout);
    expect((await drawPdf(page, (await saveFile(page)).bytes)).map(colorsIn)).toEqual([shown]);
  }
});

test('the sheet shows the choices that apply, and remembers them after a restart', async ({ page }) => {
  const highlight = { ...mark(0, 0, '#FFD23F', 40), tool: 'highlighter' };
  await openBoard(page, [mark(0, 0, BLUE), highlight]);
  const offered = page.getByRole('dialog').getByRole('radio');
  const chosen = page.getByRole('dialog').getByRole('radio', { checked: true });
  await openExport(page, 'Export PDF');
  await expect(offered).toHaveText(['PNG', 'PDF', 'SVG', 'Pages', 'One page', 'Theme', 'White', 'Plain', 'Dots']);
  await choose(page, 'PNG', '1×', 'Transparent');
  await expect(offered).toHaveText(['PNG', 'PDF', 'SVG', '1×', '2×', '3×', 'Theme', 'White', 'Transparent']);
  const png = await savePng(page);
  const { data } = PNG.sync.read(png.bytes);
  const alphaAt = (x: number, y: number) => data[4 * (y * png.width + x) + 3];
  expect([alphaAt(2, 2), alphaAt(52, 40), alphaAt(112, 92)]).toEqual([0, 89, 255]);
  expect(like('#FFD23F', 3)(png.pixel(52, 40))).toBe(true);

  await page.reload();
  await openExport(page, 'Export PNG');
  await expect(chosen).toHaveText(['PNG', '1×', 'Transparent']);
  await choose(page, 'PDF');
  await expect(chosen).toHaveText(['PDF', 'Pages', 'White', 'Plain']);
  await choose(page, 'SVG');
  const svg = await saveFile(page);
  expect(svg.name).toBe('Plan.svg');
  const drawn = await drawSvg(page, svg.bytes);
  for (const [x, y] of [
    [2, 2],
    [52, 40],
    [112, 92],
  ])
    expect(like(png.pixel(x, y), 4)(drawn.pixel(x, y))).toBe(true);
});

test('Share is offered for the files that the browser can share, and a refused one can be tried again', async ({
  page,
}) => {
  await openBoard(page, [mark(0, 0, RED)]);
  const shared = await page.evaluateHandle(() => {
    const names: string[] = [];
    navigator.canShare = (data) => data?.files?.[0].type === 'application/pdf';
    navigator.share = async (data) => {
      if (names.push(data!.files![0].name) === 1) throw new DOMException('', 'NotAllowedError');
    };
    return names;
  });
  const share = page.getByRole('dialog').getByRole('button', { name: 'Share' });
  await openExport(page, 'Export PNG');
  await expect(saveButton(page)).toBeVisible();
  await expect(share).toBeHidden();
  await choose(page, 'PDF');
  await share.click();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await shared.jsonValue()).toEqual(['Plan.pdf', 'Plan.pdf']);
});

test('a very large board is capped at 8,192 px with all its corners', async ({ page }) => {
  await openBoard(page, [mark(0, 0, RED), mark(10_880, 0, BLUE), mark(0, 20_920, GREEN), mark(10_880, 20_920, VIOLET)]);
  await openExport(page, 'Export PNG');
  await choose(page, '3×');
  await expect(page.getByText(/^Scale lowered to 0\.38×/)).toBeVisible();
  const png = await savePng(page);
  expect(png.height).toBe(8192);
  const corner = (right: number, down: number) => around({ x: right * png.width, y: down * png.height }, 100);
  const found = [
    png.count(like(RED), corner(0, 0)),
    png.count(like(BLUE), corner(1, 0)),
    png.count(like(GREEN), corner(0, 1)),
    png.count(like(VIOLET), corner(1, 1)),
  ];
  expect(Math.min(...found)).toBeGreaterThan(100);
});

test('other scripts and joined emoji reach the PNG, the PDF and the SVG whole', async ({ page }) => {
  // Missing glyphs are all the same box, so each pair would look alike.
  const pairs = [
    ['αβγ', 'δεζ'],
    ['الم', 'بكر'],
    ['אבג', 'דהו'],
    ['日本語', '中文字'],
    ['한국어', '가나다'],
    ['กขค', 'งจฉ'],
    ['∀∈∇', '∃∉⊕'],
  ];
  const rightToLeft = 'שורה ראשונה ארוכה\nشكراً لك\nשלישית';
  const items = pairs.flatMap(([left, right], row) => [
    label(left, 0, 100 * row, 40),
    label(right, 300, 100 * row, 40),
  ]);
  await openBoard(page, [...items, label('👩‍🔬', 0, 700, 40), label(rightToLeft, 0, 800, 96)]);
  await openExport(page, 'Export PNG');
  await choose(page, '1×', 'White');
  const png = await savePng(page);

  const isInk = unlike('#FFFFFF');
  const cell = (x: number, row: number) => ({ x: x + 60, y: 100 * row + 40, width: 250, height: 90 });
  for (const row of pairs.keys()) {
    const [left, right] = [0, 300].map((x) => png.count(isInk, cell(x, row)));
    expect(Math.min(left, right), pairs[row][0]).toBeGreaterThan(200);
    expect(Math.abs(left - right), pairs[row][0]).toBeGreaterThan(5);
  }
  const isColoured = ([red, , blue]: number[]) => Math.abs(red - blue) > 80;
  expect(png.count(isColoured, cell(0, 7))).toBeGreaterThan(100);
  expect(png.boundsOf(isInk, cell(0, 7))!.width).toBeLessThan(55);
  const ends = [0, 1, 2]
    .map((row) => png.boundsOf(isInk, { x: 0, y: 860 + 134 * row, width: png.width, height: 120 })!)
    .map((box) => box.x + box.width);
  expect(Math.max(...ends) - Math.min(...ends)).toBeLessThan(12);
  expect(png.width - Math.max(...ends)).toBeGreaterThan(32);

  await openExport(page, 'Export PDF');
  await choose(page, 'One page');
  const pdf = await saveFile(page);
  const [sheet] = await drawPdf(page, pdf.bytes);
  await openExport(page, 'Export PNG');
  await choose(page, 'SVG');
  const isDark = unlike('#FFFFFF', 110);
  for (const picture of [sheet, await drawSvg(page, (await saveFile(page)).bytes)]) {
    const [wanted, found] = [png.boundsOf(isDark)!, picture.boundsOf(isDark)!];
    expect(Math.abs(found.width - wanted.width) + Math.abs(found.height - wanted.height)).toBeLessThanOrEqual(4);
    expect(picture.count(isDark) / png.count(isDark)).toBeCloseTo(1, 1);
    expect(picture.count(isColoured)).toBeGreaterThan(100);
  }
  // pdf.js leaves out the joiner of an emoji.
  const [text] = await textsOf(pdf.bytes);
  expect(text.split(/\s+/).sort()).toEqual([...pairs.flat(), '👩🔬', ...rightToLeft.split(/\s/)].sort());
  expect(text).toContain(rightToLeft);
});

test('a PDF of too many pages is refused before any work', async ({ page }) => {
  await openBoard(
    page,
    Array.from({ length: 501 }, (_, index) => mark(3000 * index, 0, RED)),
  );
  await openExport(page, 'Export PDF');
  await expect(page.getByText('More than 500 pages')).toBeVisible();
  await expect(saveButton(page)).toBeDisabled();
});

test('an export can be cancelled, and a double tap makes one file', async ({ page }) => {
  await openBoard(page, [mark(0, 0, RED), mark(3000, 3000, BLUE)]);
  const downloads: string[] = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename()));
  await openExport(page, 'Export PNG');
  await expect(page.getByRole('img', { name: 'Preview' }).first()).toBeVisible();

  // Holds the encoder until released, and counts its runs.
  const encoder = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers<void>();
    const state = { release: resolve, started: 0, finished: 0 };
    const encode = OffscreenCanvas.prototype.convertToBlob;
    OffscreenCanvas.prototype.convertToBlob = async function () {
      state.started++;
      await promise;
      return encode.call(this).finally(() => state.finished++);
    };
    return state;
  });
  await saveButton(page).click();
  await expect(page.getByRole('progressbar', { name: 'Exporting' })).toBeVisible();
  await page.waitForFunction((state) => state.started === 1, encoder);
  await page.getByRole('button', { name: 'Cancel' }).click();
  await encoder.evaluate((state) => state.release());
  await page.waitForFunction((state) => state.finished === 1, encoder);

  await saveButton(page).evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await expect(page.getByRole('radio', { name: 'White' })).toBeHidden({ timeout: 60_000 });
  await expect.poll(() => downloads).toEqual(['Plan.png']);
  expect(await encoder.evaluate((state) => state.started)).toBe(2);
});

test('running out of memory offers a lower scale that works', async ({ page }) => {
  await openBoard(page, [mark(0, 0, RED), mark(500, 500, BLUE)]);
  await page.evaluate(() => {
    const encode = OffscreenCanvas.prototype.convertToBlob;
    OffscreenCanvas.prototype.convertToBlob = function () {
      return this.width > 1500 ? Promise.reject(new DOMException('', 'EncodingError')) : encode.call(this);
    };
  });
  await openExport(page, 'Export PNG');
  await choose(page, '3×');
  await saveButton(page).click();
  await expect(page.getByText('Not enough memory')).toBeVisible();
  await page.getByRole('button', { name: 'Use 2×' }).click();
  expect((await savePng(page)).count(like(BLUE))).toBeGreaterThan(4000);
  await expect(page.getByLabel('Board canvas, 2 items')).toBeVisible();
});
