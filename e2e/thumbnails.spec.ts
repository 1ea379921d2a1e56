import type { Page } from '@playwright/test';
import { PAPER_COLORS } from '@/constants';
import { line } from './support/paths';
import { like, readPng, unlike } from './support/pixels';
import { seed } from './support/seed';
import { expect, test } from './support/test';

const RED = '#CC3430';
const mark = (x: number) => ({ points: [x, 200, x + 120, 280], color: `${RED}FF`, width: 12 });

const tile = (page: Page, title: string) => page.getByRole('button', { name: new RegExp(`^${title}`) });

/** The image that the tile shows now, or null while it has none. */
async function thumbnail(page: Page, title: string) {
  const bytes = await tile(page, title).evaluate(async (element) => {
    const image = element.querySelector<HTMLImageElement>('img[src^="blob:"]');
    if (!image?.naturalWidth) return null;
    const canvas = new OffscreenCanvas(image.naturalWidth, image.naturalHeight);
    canvas.getContext('2d')!.drawImage(image, 0, 0);
    return [...new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer())];
  });
  return bytes && readPng(Buffer.from(bytes));
}

const pixelsLike = (page: Page, title: string, color: string) =>
  expect.poll(async () => (await thumbnail(page, title))?.count(like(color)) ?? 0);

const storedCount = (page: Page) => page.evaluate(async () => (await (await caches.open('thumbnails')).keys()).length);

test('a restored board gets a thumbnail that follows the theme, and a sparse one still shows ink', async ({ page }) => {
  await seed(page, { boards: [{ title: 'Sparse', items: [mark(0), mark(5_000_000)] }] }, '/boards');
  await pixelsLike(page, 'Sparse', RED).toBeGreaterThan(3000);
  await pixelsLike(page, 'Sparse', PAPER_COLORS.light).toBeGreaterThan(100_000);
  await page.emulateMedia({ colorScheme: 'dark' });
  await pixelsLike(page, 'Sparse', PAPER_COLORS.dark).toBeGreaterThan(100_000);
  expect(await storedCount(page)).toBe(1);
});

test('a thumbnail is redrawn on leaving the board and kept across a restart', async ({ page, touch }) => {
  await seed(page, { boards: [{ title: 'Plan', items: [mark(60)] }] }, '/boards');
  await pixelsLike(page, 'Plan', RED).toBeGreaterThan(3000);
  await tile(page, 'Plan').click();
  await expect(page.getByLabel(/^Board canvas, 1 item/)).toBeVisible();
  await touch.stroke(line({ x: 60, y: 330 }, { x: 220, y: 340 }, 10));
  await expect(page.getByLabel('Board canvas, 2 items')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await pixelsLike(page, 'Plan', '#26201A').toBeGreaterThan(300);

  // With no way to paint a new one, only the stored image can appear.
  await page.addInitScript(() => {
    const encode = OffscreenCanvas.prototype.convertToBlob;
    OffscreenCanvas.prototype.convertToBlob = function (options) {
      return this.getContext('2d')!.getContextAttributes().alpha ? encode.call(this, options) : new Promise(() => {});
    };
  });
  await page.reload();
  await pixelsLike(page, 'Plan', '#26201A').toBeGreaterThan(300);
});

test('a thumbnail loads the fonts that its text needs', async ({ page }) => {
  const text = { kind: 'text', text: '🍎', fontSize: 96, x: 0, y: 0, w: 1, h: 1 };
  await seed(page, { boards: [{ title: 'Fruit', items: [text] }] }, '/boards');
  await pixelsLike(page, 'Fruit', PAPER_COLORS.light).toBeGreaterThan(50_000);
  const picture = (await thumbnail(page, 'Fruit'))!;
  expect(picture.count(([red, green]) => red - green > 100)).toBeGreaterThan(
    picture.count(unlike(PAPER_COLORS.light)) / 2,
  );
});

test('a copy gets a thumbnail of its own, and a deleted board takes its thumbnail along', async ({ page }) => {
  await seed(page, { boards: [{ title: 'Plan', items: [mark(0)] }] }, '/boards');
  await pixelsLike(page, 'Plan', RED).toBeGreaterThan(3000);
  await tile(page, 'Plan').click({ button: 'right' });
  await page.getByRole('menuitem', { name: 'Duplicate' }).click();
  await expect.poll(() => storedCount(page)).toBe(2);

  await tile(page, 'Plan,').click({ button: 'right' });
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect.poll(() => storedCount(page)).toBe(1);
  await pixelsLike(page, 'Plan copy', RED).toBeGreaterThan(3000);
});
