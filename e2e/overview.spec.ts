import { chooseFromMenu, expectItems, inkBounds, openBoardWith } from './support/board';
import { boxOf, control } from './support/control';
import { line } from './support/paths';
import { expect, test } from './support/test';

// Boxes are told apart on screen by their widths.
const box = (x, y, width) => ({ kind: 'rect', x, y, w: width - 2, h: 60 });
const expectBox = (page, width) => expect.poll(async () => (await inkBounds(page)).width).toBeCloseTo(width, -0.6);
const dialog = (page, name) => page.getByRole('dialog', { name, exact: true });

async function reopen(page, title, count) {
  await control(page, 'Back').tap();
  await control(page, new RegExp(`^${title},`)).tap();
  await expectItems(page, count);
}

test('when all cannot be seen at once, Fit shows the main work and leads to the rest', async ({ page }) => {
  const items = [box(120, 300, 60), box(4715, 300, 120), box(9010, 300, 90), { points: [20_000, 330] }];
  await openBoardWith(page, items, { viewX: 19_000, viewY: -2000, zoom: 0.15 });
  await control(page, 'Fit').tap();
  await expect(control(page, 'There is more, Area 2 of 4')).toBeVisible();
  await expectBox(page, 120);
  await control(page, 'Next area').tap();
  await expectBox(page, 90);
  await control(page, 'Previous area').tap();
  await control(page, 'Previous area').tap();
  await expectBox(page, 60);
  await control(page, 'Hide areas').tap();
  await expect(control(page, 'Next area')).toBeHidden();
  await expectItems(page, 4);
});

test('any of twenty scattered areas is three taps away, by its picture or on the map', async ({ page, touch }) => {
  const items = Array.from({ length: 20 }, (_, i) => box(((i * 7) % 20) * 1e6, i * 1e6, 60 + 10 * i));
  await openBoardWith(page, items, { viewX: -5e7, zoom: 8 });
  await chooseFromMenu(page, 'Overview');
  await expect(control(page, 'Area 20')).toBeInViewport({ ratio: 0.5 });
  await expect(control(page, 'Area 20').locator('img')).toBeAttached();
  await control(page, 'Area 20').tap();
  await expectBox(page, 250);

  await touch.pinch({ x: 195, y: 300 }, 380, 20);
  const mark = await boxOf(page.getByRole('img', { name: 'Map of the board' }).getByText('7', { exact: true }));
  await expect(page.getByTestId('tap-shield')).toBeHidden();
  await touch.tap({ x: mark.x + mark.width / 2, y: mark.y + mark.height / 2 });
  await expectBox(page, 120);
  await expectItems(page, 20);
});

test('places are saved, renamed, reordered, deleted and stepped through, and are there on reopening', async ({
  page,
}) => {
  const rows = control(page, /, place \d$/);
  async function enterName(name) {
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await control(page, 'Save').tap();
  }
  async function chooseFor(name, action) {
    await control(page, `Options for ${name}`).tap();
    await page.getByRole('menuitem', { name: action }).tap();
  }

  await openBoardWith(page, [box(100, 300, 60), box(50_000, 300, 120)]);
  await chooseFromMenu(page, 'Overview');
  await control(page, 'Save this place').tap();
  await enterName('Proof');
  await control(page, 'Area 2').tap();
  await expectBox(page, 120);
  await expect(control(page, 'Next place')).toBeHidden();
  await chooseFromMenu(page, 'Overview');
  await control(page, 'Save this place').tap();
  await control(page, 'Save').tap();
  await control(page, 'Close').tap();
  await control(page, 'Place 2, Place 2 of 2').tap();
  await chooseFor('Place 2', 'Rename');
  await enterName('Claim');
  await control(page, 'Move Claim up').tap();
  await chooseFor('Proof', 'Delete');
  await expect(rows).toHaveText(['Claim']);
  await page.getByRole('alert').locator('..').getByRole('button', { name: 'Undo' }).tap();
  await expect(rows).toHaveText(['Claim', 'Proof']);
  await rows.last().tap();
  await expectBox(page, 60);

  await reopen(page, 'Board', 2);
  await expect(control(page, 'Proof, Place 2 of 2')).toBeVisible();
  await control(page, 'Previous place').tap();
  await expectBox(page, 120);
  await control(page, 'Next place').tap();
  await expectBox(page, 60);
});

test('a board opened on a search match does not claim to be at the place where it was closed', async ({ page }) => {
  const area = { minX: 0, minY: 50, maxX: 390, maxY: 730 };
  const places = ['Claim', 'Proof'].map((name) => ({ id: name, name, area }));
  await openBoardWith(page, [box(100, 300, 60), box(50_000, 300, 120)], { places });
  await expect(control(page, 'Next place')).toBeVisible();
  await page.goto('/board/board-0?item=item-1');
  await expectBox(page, 120);
  await expect(control(page, 'Next place')).toBeHidden();
});

test('an earlier version opens as a new board, and versions can be cleared', async ({ page, touch }) => {
  await openBoardWith(page, [box(100, 300, 60), box(100, 450, 120)], { title: 'Plan' });
  await chooseFromMenu(page, 'Earlier versions');
  await expect(dialog(page, 'Earlier versions')).toContainText('No earlier versions');
  await control(page, 'Close').tap();
  await control(page, 'Eraser').tap();
  await touch.stroke(line({ x: 60, y: 480 }, { x: 140, y: 480 }));
  await expectItems(page, 1);
  await reopen(page, 'Plan', 1);

  await chooseFromMenu(page, 'Earlier versions');
  const version = control(page, 'Version of 15 Jan, 12:00');
  await expect(version.locator('img')).toBeAttached();
  await expect(version).toContainText('2 items');
  await version.evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await expectItems(page, 2);
  await expectBox(page, 120);
  await control(page, 'Back').tap();
  await expect(control(page, /^Plan \(15 Jan, 12:00/)).toHaveCount(1);

  await control(page, /^Plan,/).tap();
  await expectItems(page, 1);
  await chooseFromMenu(page, 'Earlier versions');
  await control(page, 'Clear').tap();
  await control(page, 'Delete for good').tap();
  await expect(dialog(page, 'Earlier versions')).toContainText('No earlier versions');
});
