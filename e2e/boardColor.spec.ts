import { chooseFromMenu, expectItems, OPEN_CANVAS, openBoardWith, openNewBoard, reopenBoard } from './support/board';
import { control } from './support/control';
import { line } from './support/paths';
import { like, readPng, readScreen } from './support/pixels';
import { expect, test } from './support/test';

const hexField = (page) => page.getByRole('textbox', { name: 'Hex' });
const expectPainted = (page, color) =>
  expect.poll(async () => (await readScreen(page)).count(like(color, 2), OPEN_CANVAS)).toBeGreaterThan(200);

async function middleColorOf(locator) {
  const pixels = readPng(await locator.screenshot());
  return pixels.at({ x: pixels.width / 2, y: pixels.height / 2 });
}

async function drawAt(page, touch, y) {
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('tap-shield')).toBeHidden();
  await touch.stroke(line({ x: 60, y }, { x: 260, y }, 4));
}

async function drawInHex(page, touch, hex, y) {
  await control(page, 'Colour').tap();
  await hexField(page).fill(hex);
  await hexField(page).press('Enter');
  await drawAt(page, touch, y);
}

test('pale inks on light paper and a dark one on dark are painted as picked, also after a restart', async ({
  page,
  touch,
}) => {
  await openNewBoard(page);
  await drawInHex(page, touch, '#FFEB3B', 200);
  await drawInHex(page, touch, '#FFE4E1', 240);
  await control(page, 'Highlighter').tap();
  await drawInHex(page, touch, '#FFFF99', 300);
  await expectItems(page, 3);
  await reopenBoard(page, 3);
  for (const color of ['#FFEB3B', '#FFE4E1', '#FFFCD3']) await expectPainted(page, color);

  await page.emulateMedia({ colorScheme: 'dark' });
  await control(page, 'Pen').tap();
  await drawInHex(page, touch, '#8B0000', 360);
  await expectPainted(page, '#8B0000');
});

test('a half-typed hex leaves the mixer opaque, and a whole one is kept when the sheet is dismissed', async ({
  page,
  touch,
}) => {
  await openNewBoard(page);
  await control(page, 'Colour').tap();
  await hexField(page).fill('#2620');
  await page.getByLabel('Hue and saturation').tap({ position: { x: 200, y: 10 } });
  await expect(hexField(page)).toHaveValue(/^#[\dA-F]{6}$/);
  const mixed = await hexField(page).inputValue();
  await page.keyboard.press('Escape');
  await drawAt(page, touch, 200);
  await expectPainted(page, mixed);

  await control(page, 'Colour').tap();
  await hexField(page).fill('#FF00FF');
  await touch.tap({ x: 300, y: 80 });
  await drawAt(page, touch, 260);
  await expectPainted(page, '#FF00FF');
  await expectItems(page, 2);
  await control(page, 'Colour').tap();
  await expect(control(page, 'Recent #FF00FF')).toBeVisible();
});

test('the tray and the swatches show what this paper will be painted with, whatever the theme', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openBoardWith(page, [{ width: 8, points: [60, 200, 260, 200] }]);
  await expectPainted(page, '#E4DED8');
  await chooseFromMenu(page, 'Paper');
  await page.getByRole('switch', { name: 'White background' }).tap();
  await page.keyboard.press('Escape');
  await expectPainted(page, '#26201A');
  await expect.poll(() => middleColorOf(control(page, 'Colour'))).toEqual([0x26, 0x20, 0x1a]);
  await control(page, 'Colour').tap();
  await expect.poll(() => middleColorOf(control(page, 'Black'))).toEqual([0x26, 0x20, 0x1a]);
  await expect.poll(() => middleColorOf(control(page, 'Yellow'))).toEqual([0xff, 0xd2, 0x3f]);
});
