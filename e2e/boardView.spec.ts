import {
  chooseFromMenu,
  expectItems,
  inkBounds,
  inkIn,
  near,
  OPEN_CANVAS,
  openBoardWith,
  openNewBoard,
  reopenBoard,
} from './support/board';
import { boxOf, control } from './support/control';
import { line } from './support/paths';
import { readScreen } from './support/pixels';
import { seed } from './support/seed';
import { expect, test } from './support/test';

const BOX = { kind: 'rect', x: 100, y: 300, w: 100, h: 60 };
const FRAMED_BOX = near({ x: 144, y: 357, width: 102, height: 62 }, 8);

test('zoom stops at 800%, and Fit brings the content back', async ({ page, touch }) => {
  await openBoardWith(page, [BOX]);
  await touch.pinch({ x: 195, y: 330 }, 24, 360);
  await expect(control(page, '800%')).toBeVisible();
  for (let sweep = 0; sweep < 3; sweep++) await touch.twoFingerDrag({ x: 195, y: 600 }, { x: 195, y: 150 });
  await expect.poll(() => inkIn(page)).toBe(0);
  await control(page, 'Fit').tap();
  await expect(control(page, '100%')).toBeVisible();
  await expect.poll(() => inkBounds(page)).toEqual(FRAMED_BOX);
  await expectItems(page, 1);
});

test('two fingers pan and pinch at once about the point between them, and the view is saved', async ({
  page,
  touch,
}) => {
  await openBoardWith(page, [BOX]);
  await touch.pinch({ x: 150, y: 330 }, 100, 200, { towards: { x: 200, y: 400 } });
  const doubled = near({ x: 98, y: 338, width: 204, height: 124 });
  await expect.poll(() => inkBounds(page)).toEqual(doubled);
  await reopenBoard(page, 1);
  await expect.poll(() => inkBounds(page)).toEqual(doubled);
  await control(page, '200%').tap();
  await expect.poll(async () => (await inkBounds(page)).width).toBeCloseTo(102, -0.5);
});

test('the wheel pans, and zooms with Ctrl', async ({ page }) => {
  await openBoardWith(page, [BOX]);
  await page.mouse.move(150, 330);
  await page.mouse.wheel(0, 120);
  await expect.poll(async () => (await inkBounds(page)).y).toBeLessThan(250);
  await page.keyboard.down('Control');
  await page.mouse.wheel(0, -120);
  await expect(control(page, '128%')).toBeVisible();
});

test('far from the content, a pointer at the edge leads back', async ({ page }) => {
  await openBoardWith(page, [BOX], { viewX: 50_000 });
  const pointer = control(page, 'Back to content');
  await expect.poll(() => boxOf(pointer)).toMatchObject({ x: expect.closeTo(9, -1), y: expect.closeTo(364, -1.3) });
  await pointer.tap();
  await expect.poll(() => inkBounds(page)).toEqual(FRAMED_BOX);
  await expect(pointer).toBeHidden();
});

test('a board closed sideways opens upright on the same centre, though it was never panned', async ({ page }) => {
  const upright = page.viewportSize();
  await page.setViewportSize({ width: upright.height, height: upright.width });
  await openBoardWith(page, [{ ...BOX, x: upright.height / 2 - 50, y: upright.width / 2 - 30 }]);
  await control(page, 'Back').tap();
  await expect(control(page, 'New board')).toBeVisible();
  await page.setViewportSize(upright);
  await control(page, /^Board,/).tap();
  await expectItems(page, 1);
  await expect.poll(() => inkBounds(page)).toEqual(near({ x: 144, y: 391, width: 102, height: 62 }));
});

test('at 8×, ink drawn ten million units out looks as it does at the origin', async ({ page, touch }) => {
  const boards = [
    { title: 'Near', zoom: 8 },
    { title: 'Far', zoom: 8, viewX: 1e7, viewY: -1e7 },
  ];
  const wave = line({ x: 40, y: 0 }, { x: 340, y: 0 }, 30).map(({ x }) => ({ x, y: 400 + 80 * Math.sin(x / 30) }));
  await seed(page, { boards }, '/boards');
  for (const { title } of boards) {
    await control(page, new RegExp(`^${title},`)).tap();
    await expectItems(page, 0);
    await touch.stroke(wave);
    await expectItems(page, 1);
    await control(page, 'Back').tap();
  }

  // Ink may not be sharp yet at a first look, so both are looked at again until they agree.
  await expect(async () => {
    const screens = [];
    for (const { title } of boards) {
      await control(page, new RegExp(`^${title},`)).tap();
      await expectItems(page, 1);
      await expect.poll(async () => (await inkBounds(page)).width).toBeGreaterThan(300);
      screens.push(await readScreen(page));
      await control(page, 'Back').tap();
    }
    expect(screens[1].differences(screens[0], OPEN_CANVAS, 40)).toBe(0);
  }).toPass({ timeout: 60_000 });
});

test('undo brings a change that is out of view into view', async ({ page, touch }) => {
  await openBoardWith(page, [BOX]);
  await control(page, 'Eraser').tap();
  await touch.tap({ x: 100, y: 330 });
  await touch.twoFingerDrag({ x: 195, y: 620 }, { x: 195, y: 140 });
  await control(page, 'Undo').tap();
  await expect.poll(() => inkBounds(page)).toEqual(FRAMED_BOX);
});

test('two fingers undo and three redo, but not a pinch, nor once it is turned off', async ({ page, touch }) => {
  const fingers = [100, 170, 240].map((x) => ({ x, y: 450 }));
  await openNewBoard(page);
  await touch.stroke(line({ x: 60, y: 200 }, { x: 300, y: 200 }));
  await expectItems(page, 1);
  await touch.tap(...fingers.slice(0, 2));
  await expect(page.getByText('Undone')).toBeVisible();
  await expectItems(page, 0);
  await touch.tap(...fingers);
  await expectItems(page, 1);

  await touch.pinch({ x: 195, y: 450 }, 100, 120, { steps: 2, holdMs: 0 });
  await expect(control(page, '120%')).toBeVisible();
  await chooseFromMenu(page, 'Gestures');
  await page.getByRole('switch', { name: 'Undo by touch' }).tap();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('tap-shield')).toBeHidden();
  await touch.tap(...fingers.slice(0, 2));
  await touch.tap({ x: 60, y: 500 });
  await expectItems(page, 2);
});

test('a link to a deleted board offers a way back', async ({ page }) => {
  await page.goto('/board/gone');
  await control(page, 'Back').click();
  await expect(page.getByText('No boards yet')).toBeVisible();
});
