import { expect, type Page } from '@playwright/test';
import { PAPER_COLORS } from '@/constants';
import { control } from './control';
import { readScreen, unlike, type Area } from './pixels';
import { seed } from './seed';

export const INK = unlike(PAPER_COLORS.light);

/** The canvas on the default screen, clear of the bars and the zoom pill. */
export const OPEN_CANVAS: Area = { x: 0, y: 130, width: 390, height: 500 };

export const expectItems = (page: Page, count: number) =>
  expect(page.getByRole('img', { name: `Board canvas, ${count} items`, exact: true })).toBeVisible();

export const inkIn = async (page: Page, area = OPEN_CANVAS) => (await readScreen(page)).count(INK, area);

export const inkBounds = async (page: Page, area = OPEN_CANVAS) => (await readScreen(page)).boundsOf(INK, area);

export async function openNewBoard(page: Page) {
  await page.goto('/boards');
  await control(page, 'New board').click();
  await expectItems(page, 0);
}

export async function openBoardWith(page: Page, items: Record<string, unknown>[], board = {}) {
  await seed(page, { boards: [{ ...board, items }] }, '/board/board-0');
  await expectItems(page, items.length);
}

/** Leaves the board and opens it again after a restart of the app. */
export async function reopenBoard(page: Page, count: number) {
  const address = page.url();
  await control(page, 'Back').click();
  // A reload is a kill. The storage used is read only after what was queued has been written.
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText(/^[\d.]+ [KM]B$/)).toBeVisible();
  await page.goto(address);
  await expectItems(page, count);
}

export async function chooseFromMenu(page: Page, name: string) {
  await control(page, 'More options').click();
  await page.getByRole('menu').getByText(name, { exact: true }).click();
}

/** Matches an area whose sides are each within `slack` pixels of these. */
export function near({ x, y, width, height }: Area, slack = 2) {
  const about = (value: number) => expect.closeTo(value, -Math.log10(2 * slack));
  return { x: about(x), y: about(y), width: about(width), height: about(height) };
}
