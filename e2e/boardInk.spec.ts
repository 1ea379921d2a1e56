import {
  expectItems,
  INK,
  inkBounds,
  inkIn,
  near,
  OPEN_CANVAS,
  openBoardWith,
  openNewBoard,
  reopenBoard,
} from './support/board';
import { control } from './support/control';
import { line, ring } from './support/paths';
import { around, colorGap, readScreen } from './support/pixels';
import { expect, test } from './support/test';
import { playTimeline } from './support/touch';

const row = (y) => line({ x: 60, y }, { x: 300, y });
const inkedRows = async (page, ...ys) => {
  const screen = await readScreen(page);
  return ys.map((y) => screen.count(INK, around({ x: 180, y }, 3)) > 0);
};

test('undo and redo step through strokes, and a new stroke ends redo', async ({ page, touch }) => {
  await openNewBoard(page);
  await expect(control(page, 'Undo')).toBeDisabled();
  for (const y of [200, 300, 400]) await touch.stroke(row(y));
  await control(page, 'Undo').tap();
  await control(page, 'Undo').tap();
  await control(page, 'Redo').tap();
  await expect.poll(() => inkedRows(page, 200, 300, 400)).toEqual([true, true, false]);
  await expect(control(page, 'Redo')).toBeEnabled();
  await touch.stroke(row(500));
  await expect(control(page, 'Redo')).toBeDisabled();
});

test('the eraser takes only what it crosses, and writing shows through a highlight', async ({ page, touch }) => {
  await openNewBoard(page);
  await touch.stroke(row(200));
  await control(page, 'Shape').tap();
  await control(page, 'Arrow').tap();
  await touch.stroke(row(400));
  await expect.poll(() => inkedRows(page, 200, 400)).toEqual([true, true]);

  await control(page, 'Eraser').tap();
  await touch.stroke(line({ x: 180, y: 340 }, { x: 180, y: 460 }));
  await expect.poll(() => inkIn(page, { x: 0, y: 300, width: 390, height: 200 })).toBe(0);

  await control(page, 'Highlighter').tap();
  await touch.stroke(line({ x: 180, y: 150 }, { x: 180, y: 250 }));
  await expectItems(page, 2);
  const screen = await readScreen(page);
  expect(colorGap(screen.at({ x: 180, y: 170 }), [255, 236, 180])).toBeLessThan(5);
  expect(colorGap(screen.at({ x: 180, y: 200 }), [38, 30, 19])).toBeLessThan(5);
});

test('ink shows from touch-down, ends at lift and does not shift when committed', async ({ page, touch }) => {
  await openNewBoard(page);
  await touch.down({ x: 100, y: 300 });
  await expect.poll(() => inkBounds(page)).toEqual(near({ x: 99, y: 299, width: 2, height: 2 }, 0.6));
  for (let i = 1; i <= 120; i++) await touch.move({ x: 100 + 1.5 * i, y: 300 + 60 * Math.sin(i / 6) });
  await expect.poll(async () => (await inkBounds(page)).width).toBeGreaterThan(181);
  const live = await readScreen(page);
  await touch.up();
  await expectItems(page, 1);
  expect((await readScreen(page)).differences(live, OPEN_CANVAS, 130)).toBe(0);
});

test('a pinch leaves no dot and keeps redo', async ({ page, touch }) => {
  await openNewBoard(page);
  await touch.stroke(row(200));
  await control(page, 'Undo').tap();
  await playTimeline([
    [0, () => touch.down({ x: 150, y: 400 })],
    [20, () => touch.move({ x: 153, y: 400 })],
    [60, () => touch.down({ x: 253, y: 400 }, 1)],
  ]);
  await touch.move({ x: 353, y: 400 }, 1);
  await touch.rest(200);
  await touch.up();
  await expect(control(page, '200%')).toBeVisible();
  await expectItems(page, 0);
  await expect(control(page, 'Redo')).toBeEnabled();
  expect(await inkIn(page)).toBe(0);
});

test('taps are dots, also after reopening', async ({ page, touch }) => {
  const spots = Array.from({ length: 20 }, (_, i) => ({ x: 70 + 60 * (i % 5), y: 200 + 60 * Math.floor(i / 5) }));
  const dots = async () => {
    const screen = await readScreen(page);
    return spots.filter((spot) => screen.count(INK, around(spot, 2)) > 0).length;
  };
  await openNewBoard(page);
  for (const spot of spots) await touch.tap(spot);
  await expect.poll(dots).toBe(20);
  await reopenBoard(page, 20);
  await expect.poll(dots).toBe(20);
});

test('a 6 px dash is a dash, and a small loop stays open', async ({ page, touch }) => {
  await openNewBoard(page);
  await touch.stroke(line({ x: 100, y: 200 }, { x: 106, y: 200 }, 3));
  await expect.poll(() => inkBounds(page)).toEqual(near({ x: 99, y: 199, width: 8, height: 2 }, 0.6));
  await touch.stroke(
    Array.from({ length: 17 }, (_, i) => ({ x: 200 + 3 * Math.cos(i * 0.4), y: 300 + 3 * Math.sin(i * 0.4) })),
  );
  await expect
    .poll(() => inkBounds(page, around({ x: 200, y: 300 }, 9)))
    .toEqual(near(around({ x: 200, y: 300 }, 4), 1.1));
  expect(await inkIn(page, around({ x: 200, y: 300 }, 1))).toBe(0);
});

for (const pointer of ['touch', 'stylus']) {
  test(`a loop keeps its shape when ${pointer} samples come faster than frames`, async ({ page, touch, stylus }) => {
    const { down, move, up } = { touch, stylus }[pointer];
    const [start, ...rest] = ring({ x: 200, y: 350 }, 80, 48);
    await openNewBoard(page);
    await down(start);
    const stall = page.evaluate(() => {
      for (const end = performance.now() + 400; performance.now() < end;);
    });
    await Promise.all([stall, ...rest.map((spot) => move(spot))]);
    await up();
    await expectItems(page, 1);
    const screen = await readScreen(page);
    expect(rest.filter((spot) => screen.count(INK, around(spot, 2)) === 0)).toEqual([]);
  });
}

test('a ring shows the reach of the eraser, which spares a neighbour', async ({ page, touch }) => {
  await openBoardWith(
    page,
    [20, 26].map((x) => ({ width: 1, points: [x, 20, x, 70] })),
    { zoom: 8 },
  );
  await control(page, 'Eraser').tap();
  await touch.down({ x: 160, y: 400 });
  const leftOfNeighbour = { ...OPEN_CANVAS, width: 195 };
  await expect.poll(() => inkBounds(page, leftOfNeighbour)).toEqual(near(around({ x: 160, y: 400 }, 11)));
  await touch.up();
  await expectItems(page, 1);
  await expect.poll(() => inkBounds(page)).toEqual(near({ x: 204, y: 156, width: 8, height: 408 }));
});

test('an erased stroke comes back between its neighbours', async ({ page, touch }) => {
  const bar = (color, points) => ({ color, width: 30, points });
  await openBoardWith(page, [
    bar('#CC3430FF', [100, 200, 100, 400]),
    bar('#4DA03AFF', [50, 300, 340, 300]),
    bar('#3965D5FF', [200, 200, 200, 400]),
  ]);
  await control(page, 'Eraser').tap();
  await touch.tap({ x: 300, y: 300 });
  await expectItems(page, 2);
  await control(page, 'Undo').tap();
  await reopenBoard(page, 3);
  const crossings = async () => {
    const screen = await readScreen(page);
    return [screen.at({ x: 100, y: 300 }), screen.at({ x: 200, y: 300 })];
  };
  await expect.poll(crossings).toEqual([
    [0x4d, 0xa0, 0x3a],
    [0x39, 0x65, 0xd5],
  ]);
});

test('a rest tidies a stroke under the finger, and one undo gives it back as drawn', async ({ page, touch }) => {
  await openNewBoard(page);
  const wavy = row(300).map(({ x, y }, i) => ({ x, y: y + 8 * Math.sin((i * Math.PI) / 5) }));
  await touch.stroke(wavy, { holdMs: 600 });
  await expect.poll(() => inkBounds(page)).toEqual(near({ x: 59, y: 299, width: 242, height: 2 }, 1));

  const below = { ...OPEN_CANVAS, y: 350, height: 250 };
  const [start, ...oval] = ring({ x: 0, y: 480 }, 80).map(({ x, y }) => ({ x: 200 + 1.1 * x, y }));
  const circle = near(around({ x: 200, y: 480 }, 84.5));
  await touch.down(start);
  for (const spot of oval) await touch.move(spot);
  await touch.rest(600);
  await expect.poll(() => inkBounds(page, below)).toEqual(circle);
  await touch.up();
  await expectItems(page, 2);
  await expect.poll(() => inkBounds(page, below)).toEqual(circle);
  await control(page, 'Undo').tap();
  await expect.poll(() => inkBounds(page, below)).toEqual(near({ x: 111, y: 399, width: 178, height: 162 }));
});

test('the eraser can take only a highlight, or only part of a stroke', async ({ page, touch }) => {
  await openNewBoard(page);
  await touch.stroke(row(200));
  await control(page, 'Highlighter').tap();
  await touch.stroke(row(200));
  await control(page, 'Eraser').tap();
  await control(page, 'Highlighter only').tap();
  await touch.tap({ x: 180, y: 200 });
  await expect.poll(() => inkBounds(page)).toEqual(near({ x: 59, y: 199, width: 242, height: 2 }, 1));

  await control(page, 'Part of a stroke').tap();
  await touch.down({ x: 180, y: 150 });
  await touch.move({ x: 180, y: 300 });
  const leftPiece = () => inkBounds(page, { x: 0, y: 180, width: 188, height: 40 });
  await expect.poll(leftPiece).toEqual(near({ x: 59, y: 199, width: 111, height: 2 }, 1));
  await touch.up();
  await reopenBoard(page, 2);
  await expect.poll(leftPiece).toEqual(near({ x: 59, y: 199, width: 111, height: 2 }, 1));
});

test.describe('nothing is lost by', () => {
  async function startStroke(touch) {
    await touch.down({ x: 60, y: 200 });
    for (const spot of row(200)) await touch.move(spot);
  }

  test('leaving straight after a stroke and reopening at once', async ({ page, touch }) => {
    await openNewBoard(page);
    await touch.stroke(row(200));
    await page.goBack();
    await page.goForward();
    await expectItems(page, 1);
  });

  test('leaving mid-stroke', async ({ page, touch }) => {
    await openNewBoard(page);
    await startStroke(touch);
    await page.goBack();
    await expect(control(page, 'New board')).toBeVisible();
    await touch.up();
    await page.goForward();
    await expectItems(page, 1);
  });

  test('leaving while the board loads', async ({ page }) => {
    await openBoardWith(
      page,
      Array.from({ length: 3000 }, (_, i) => ({ points: [i, 200, i, 210] })),
    );
    await control(page, 'Back').click();
    await page
      .getByRole('button', { name: /^Board/ })
      .first()
      .click();
    await control(page, 'Back').click();
    await page
      .getByRole('button', { name: /^Board/ })
      .first()
      .click();
    await expectItems(page, 3000);
  });

  test('rotating mid-stroke', async ({ page, touch }) => {
    await openNewBoard(page);
    await startStroke(touch);
    await page.setViewportSize({ width: 844, height: 390 });
    await expectItems(page, 1);
    await touch.up();
    await reopenBoard(page, 1);
  });

  test('a cancelled touch', async ({ page, touch }) => {
    await openNewBoard(page);
    await startStroke(touch);
    await touch.cancel();
    await touch.stroke(row(300));
    await reopenBoard(page, 2);
  });
});
