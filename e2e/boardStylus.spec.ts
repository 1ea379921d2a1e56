import { expectItems, inkBounds, near, openBoardWith, openNewBoard, reopenBoard } from './support/board';
import { boxOf, control } from './support/control';
import { line, ring } from './support/paths';
import { expect, test } from './support/test';

const WRITING = line({ x: 60, y: 200 }, { x: 300, y: 200 }, 24).map((spot) => ({ ...spot, pressure: 0.5 }));

test('pressure varies the width', async ({ page, stylus }) => {
  await openBoardWith(page, [], { zoom: 8 });
  await stylus.stroke(WRITING.map((spot, i) => ({ ...spot, pressure: i < 12 ? 0.1 : 0.9 })));
  await expectItems(page, 1);
  const heightAt = async (x) => (await inkBounds(page, { x, y: 150, width: 4, height: 100 })).height;
  expect([await heightAt(100), await heightAt(270)]).toEqual([expect.closeTo(8.3, -0.3), expect.closeTo(23.7, -0.3)]);
});

test('the wrist draws nothing; fingers then pan until the toggle gives drawing back', async ({
  page,
  touch,
  stylus,
}) => {
  await openNewBoard(page);
  await touch.down({ x: 250, y: 500 });
  await touch.move({ x: 265, y: 500 });
  await touch.rest(200);
  await stylus.stroke(WRITING);
  await touch.up();
  await expect.poll(() => inkBounds(page)).toEqual(near({ x: 59, y: 199, width: 242, height: 2 }));

  await touch.stroke(line({ x: 200, y: 400 }, { x: 200, y: 500 }), { holdMs: 200 });
  await expect.poll(() => inkBounds(page)).toEqual(near({ x: 59, y: 299, width: 242, height: 2 }));
  await control(page, 'Draw with finger').tap();
  await touch.stroke(line({ x: 200, y: 400 }, { x: 200, y: 500 }));
  await expectItems(page, 2);
});

test('while the stylus is down, the hand neither zooms nor presses Undo', async ({ page, touch, stylus }) => {
  await openNewBoard(page);
  await stylus.stroke([WRITING[0]]);
  await expectItems(page, 1);
  const undo = await boxOf(control(page, 'Undo'));
  const onUndo = { x: undo.x + undo.width / 2, y: undo.y + undo.height / 2 };
  await stylus.down(WRITING[0]);
  await touch.pinch({ x: 200, y: 500 }, 60, 200, { holdMs: 0 });
  await touch.tap(onUndo);
  await touch.down(onUndo);
  await stylus.move(WRITING.at(-1));
  await stylus.up();
  await touch.up();
  await expect.poll(() => inkBounds(page)).toEqual(near({ x: 59, y: 199, width: 242, height: 2 }));
  await expectItems(page, 2);
  await expect(control(page, '100%')).toBeVisible();
});

test('after a restart the hand still draws nothing, though a mouse does', async ({ page, touch, stylus }) => {
  await openNewBoard(page);
  await stylus.stroke(WRITING);
  await reopenBoard(page, 1);
  await touch.stroke(line({ x: 250, y: 500 }, { x: 269, y: 500 }, 3), { holdMs: 150 });
  await stylus.stroke(WRITING);
  await expectItems(page, 2);
  await page.mouse.click(100, 400);
  await expectItems(page, 3);
});

test('the barrel button erases, and with Select the stylus lassoes at once', async ({ page, stylus }) => {
  await openNewBoard(page);
  await stylus.stroke(WRITING);
  await expectItems(page, 1);
  await stylus.stroke(line({ x: 180, y: 150 }, { x: 180, y: 250 }, 4).map((spot) => ({ ...spot, isBarrelHeld: true })));
  await expectItems(page, 0);
  await stylus.stroke(line({ x: 180, y: 350 }, { x: 220, y: 350 }, 4));
  await control(page, 'Select').tap();
  await stylus.stroke(ring({ x: 200, y: 350 }, 70, 12));
  await expect(page.getByText('1 selected')).toBeVisible();
});
