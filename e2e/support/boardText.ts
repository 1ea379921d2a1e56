import { expect, type Page } from '@playwright/test';
import { PAPER_COLORS } from '@/constants';
import { OPEN_CANVAS } from './board';
import { control } from './control';
import { around, like, readScreen, unlike, type Pixels } from './pixels';

export const textField = (page: Page) => page.getByRole('textbox', { name: 'Board text' });

const SOLID_INK = like('#26201A', 60);
const ANY_INK = unlike(PAPER_COLORS.light, 60);

/** How many spots of ink in either picture have none near them in the other. */
function strayInk(one: Pixels, other: Pixels) {
  const strays = (from: Pixels, to: Pixels, x: number, y: number) =>
    SOLID_INK(from.at({ x, y })) && to.count(ANY_INK, around({ x, y }, 2)) === 0;
  let count = 0;
  for (let y = OPEN_CANVAS.y; y < OPEN_CANVAS.y + OPEN_CANVAS.height; y++) {
    for (let x = OPEN_CANVAS.x; x < OPEN_CANVAS.x + OPEN_CANVAS.width; x++) {
      if (strays(one, other, x, y) || strays(other, one, x, y)) count++;
    }
  }
  return count;
}

/** Finishes the open text, and expects the board to paint it just where the field showed it. */
export async function expectNoJump(page: Page) {
  await page.evaluate(() => document.fonts.ready);
  let typed = await readScreen(page);
  // The board beneath the field can be a frame behind.
  await expect.poll(async () => strayInk(typed, (typed = await readScreen(page)))).toBe(0);
  expect(typed.count(SOLID_INK, OPEN_CANVAS)).toBeGreaterThan(200);
  await control(page, 'Done').tap();
  await expect(textField(page)).toBeHidden();
  await expect.poll(async () => strayInk(typed, await readScreen(page))).toBe(0);
}
