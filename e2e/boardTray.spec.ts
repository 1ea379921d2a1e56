import {
  chooseFromMenu,
  expectItems,
  inkBounds,
  near,
  OPEN_CANVAS,
  openBoardWith,
  openNewBoard,
  reopenBoard,
} from './support/board';
import { boxOf, control } from './support/control';
import { line } from './support/paths';
import { like, readScreen, unlike } from './support/pixels';
import { expect, test } from './support/test';

const STROKE = line({ x: 60, y: 300 }, { x: 260, y: 300 }, 4);
const expectChosen = (page, name) => expect(control(page, name)).toHaveAttribute('aria-pressed', 'true');

test('a colour is one tap away, widths open in place, and both stay with their board', async ({ page, touch }) => {
  await openNewBoard(page);
  const hint = page.getByText(/^Two fingers move/);
  await expect(hint).toBeVisible();
  await control(page, 'Red ink').tap();
  await control(page, 'Width').tap();
  await control(page, 'Thick').tap();
  await touch.stroke(STROKE);
  await expect(page.getByRole('slider')).toBeHidden();
  await expect(hint).toBeHidden();
  const redInk = async () => (await readScreen(page)).boundsOf(like('#CC3430'), OPEN_CANVAS);
  await expect.poll(redInk).toEqual(near({ x: 56, y: 296, width: 208, height: 8 }, 1));

  await control(page, 'Eraser').tap();
  await control(page, 'Part of a stroke').tap();
  await reopenBoard(page, 1);
  await expectChosen(page, 'Part of a stroke');
  await control(page, 'Pen').tap();
  await expect(control(page, 'Width')).toHaveText('8');
  await expect(control(page, 'Black ink')).toBeVisible();

  await control(page, 'Back').tap();
  await control(page, 'New board').tap();
  await expect(control(page, 'Red ink')).toBeVisible();
  await expect(control(page, 'Width')).toHaveText('2');
  await expect(hint).toBeHidden();
});

test('Undo never moves, and on a tablet the tray is one row at the top', async ({ page }) => {
  await openNewBoard(page);
  for (const viewport of [
    { width: 360, height: 640 },
    { width: 640, height: 360 },
    { width: 820, height: 1180 },
  ]) {
    await page.setViewportSize(viewport);
    const rowGap = async () => (await boxOf(control(page, 'Undo'))).y - (await boxOf(control(page, 'Pen'))).y;
    await expect.poll(rowGap).toBe(viewport.width === 360 ? 49 : 0);
    const places = new Set();
    for (const tool of ['Highlighter', 'Eraser', 'Shape', 'Text', 'Select', 'Pen']) {
      await control(page, tool).tap();
      await expectChosen(page, tool);
      await expect(control(page, 'Redo')).toBeInViewport({ ratio: 1 });
      places.add(JSON.stringify(await boxOf(control(page, 'Undo'))));
    }
    expect(places.size).toBe(1);
  }
  expect((await boxOf(control(page, 'Undo'))).y).toBeLessThan(80);
});

test('shortcuts work on a Latin layout and, by the place of the key, on a Russian one', async ({ page }) => {
  await openNewBoard(page);
  await page.mouse.move(60, 300);
  await page.mouse.down();
  await page.mouse.move(260, 300, { steps: 4 });
  await page.mouse.up();
  await expect.poll(() => inkBounds(page)).toEqual(near({ x: 59, y: 299, width: 202, height: 2 }));
  for (const [keys, count] of [
    ['z', 0],
    ['Shift+z', 1],
    ['a', 1],
    ['c', 1],
    ['v', 2],
    ['x', 1],
    ['v', 2],
  ]) {
    await page.keyboard.press(`Control+${keys}`);
    await expectItems(page, count);
  }
  await page.keyboard.press('e');
  await expectChosen(page, 'Eraser');

  await page.dispatchEvent('body', 'keydown', { key: 'я', code: 'KeyZ', ctrlKey: true });
  await expectItems(page, 1);
  await page.dispatchEvent('body', 'keydown', { key: 'р', code: 'KeyH' });
  await expectChosen(page, 'Highlighter');
});

test('the percentage follows a pinch before the fingers lift', async ({ page, touch }) => {
  await openNewBoard(page);
  await touch.down([
    { x: 150, y: 400 },
    { x: 250, y: 400 },
  ]);
  await touch.move([
    { x: 100, y: 400 },
    { x: 300, y: 400 },
  ]);
  await expect(control(page, '200%')).toBeVisible();
  await touch.up();
});

test('a board keeps its paper', async ({ page }) => {
  await openBoardWith(page, []);
  const marked = async () =>
    (await readScreen(page)).count(unlike('#FFFCF5', 4), { x: 0, y: 130, width: 390, height: 200 });
  await chooseFromMenu(page, 'Paper');
  await page.getByRole('radio', { name: 'Plain' }).tap();
  await page.keyboard.press('Escape');
  await expect.poll(marked).toBe(0);
  await chooseFromMenu(page, 'Paper');
  await page.getByRole('radio', { name: 'Ruled' }).tap();
  await page.keyboard.press('Escape');
  await reopenBoard(page, 0);
  await expect.poll(marked).toBeGreaterThan(5 * 780);
});
