import { expectItems, inkBounds, near, OPEN_CANVAS, openBoardWith, openNewBoard, reopenBoard } from './support/board';
import { control } from './support/control';
import { line, ring } from './support/paths';
import { like, readScreen } from './support/pixels';
import { expect, test } from './support/test';

const BOX = { kind: 'rect', x: 60, y: 200, w: 120, h: 80 };
const blackInk = async (page) => (await readScreen(page)).boundsOf(like('#26201A', 40), OPEN_CANVAS);

test('a shape shows while it is dragged, and a near-circle snaps', async ({ page, touch }) => {
  await openNewBoard(page);
  await control(page, 'Shape').tap();
  await control(page, 'Ellipse').tap();
  await touch.down({ x: 300, y: 400 });
  await touch.move({ x: 100, y: 212 });
  const circle = near({ x: 99, y: 199, width: 202, height: 202 });
  await expect.poll(() => inkBounds(page)).toEqual(circle);
  await expectItems(page, 0);
  await touch.up();
  await reopenBoard(page, 1);
  await expect.poll(() => inkBounds(page)).toEqual(circle);
});

test('a selection is moved, resized, duplicated and deleted, one undo each', async ({ page, touch }) => {
  await openBoardWith(page, [BOX]);
  await control(page, 'Select').tap();
  await touch.tap({ x: 120, y: 200 });
  await expect(page.getByText('1 selected')).toBeVisible();
  await touch.stroke(line({ x: 120, y: 240 }, { x: 160, y: 340 }));
  await expect.poll(() => blackInk(page)).toEqual(near({ x: 99, y: 299, width: 122, height: 82 }));
  await touch.stroke(line({ x: 227, y: 387 }, { x: 307, y: 407 }));
  await expect.poll(() => blackInk(page)).toEqual(near({ x: 99, y: 299, width: 202, height: 102 }));
  await page.keyboard.press('Control+d');
  await expectItems(page, 2);
  await page.keyboard.press('Delete');
  await expectItems(page, 1);
  for (let step = 0; step < 4; step++) await control(page, 'Undo').tap();
  await expect(control(page, 'Undo')).toBeDisabled();
  await expect.poll(() => blackInk(page)).toEqual(near({ x: 59, y: 199, width: 122, height: 82 }));
});

test('a lasso selects what it encloses, which follows the finger and can be recoloured', async ({ page, touch }) => {
  await openBoardWith(page, [BOX, { width: 6, points: [80, 240, 160, 240] }, { points: [300, 560, 340, 560] }]);
  await control(page, 'Select').tap();
  const loop = ring({ x: 120, y: 240 }, 100);
  await touch.down(loop[0]);
  await touch.rest(800);
  for (const spot of loop) await touch.move(spot);
  await touch.up();
  await expect(page.getByText('2 selected')).toBeVisible();

  await control(page, 'Colour').tap();
  await page.getByLabel('Cobalt', { exact: true }).tap();
  await expect(page.getByLabel('Cobalt', { exact: true })).toBeHidden();
  await touch.down({ x: 120, y: 260 });
  await touch.move({ x: 170, y: 410 });
  const blueInk = async () => (await readScreen(page)).boundsOf(like('#3965D5', 40), OPEN_CANVAS);
  await expect.poll(blueInk).toEqual(near({ x: 109, y: 349, width: 122, height: 82 }));
  await touch.up();
  await page.keyboard.press('Escape');
  await expect(page.getByText('2 selected')).toBeHidden();
  await expect.poll(blueInk).toEqual(near({ x: 109, y: 349, width: 122, height: 82 }));
});

test('a filled shape is copied into another board', async ({ page, touch }) => {
  await openBoardWith(page, [{ ...BOX, color: '#3965D5FF' }]);
  await control(page, 'Select').tap();
  await touch.tap({ x: 120, y: 240 });
  for (const action of ['Fill', 'Copy']) {
    await control(page, 'More actions').tap();
    await page.getByRole('menu').getByText(action, { exact: true }).tap();
  }
  await control(page, 'Back').tap();
  await control(page, 'New board').tap();
  await expectItems(page, 0);
  await control(page, 'Select').tap();
  await control(page, 'Paste').tap();
  await expectItems(page, 1);
  const tint = async () => (await readScreen(page)).count(like('#E3E7F1', 3), OPEN_CANVAS);
  await expect.poll(tint).toBeGreaterThan(4 * 100 * 60);
});
