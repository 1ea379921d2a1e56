import { expectItems, inkBounds, near, openBoardWith, openNewBoard } from './support/board';
import { control } from './support/control';
import { line } from './support/paths';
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

test('a hand that spreads while the stylus is down moves nothing', async ({ page, touch, stylus }) => {
  await openNewBoard(page);
  await stylus.down(WRITING[0]);
  await touch.pinch({ x: 200, y: 500 }, 60, 200, { holdMs: 0 });
  for (const spot of WRITING) await stylus.move(spot);
  await stylus.up();
  await expectItems(page, 1);
  await expect(control(page, '100%')).toBeVisible();
  await expect.poll(() => inkBounds(page)).toEqual(near({ x: 59, y: 199, width: 242, height: 2 }));
});
