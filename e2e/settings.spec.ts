import PALETTES from '@/theme/palette.json';
import { openNewBoard } from './support/board';
import { boxOf, control } from './support/control';
import { line } from './support/paths';
import { like, readScreen } from './support/pixels';
import { seed } from './support/seed';
import { expect, test } from './support/test';

const row = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
const hexField = (page) => page.getByRole('textbox', { name: 'Hex' });

async function expectGround(page, color) {
  await expect.poll(async () => like(color, 2)((await readScreen(page)).at({ x: 3, y: 400 }))).toBe(true);
}

async function settledBox(locator) {
  await expect(locator).toBeInViewport({ ratio: 1 });
  return boxOf(locator);
}

test('a chosen theme applies at once and survives a restart', async ({ page }) => {
  await seed(page, { notes: [{ title: 'Lab' }], boards: [{ title: 'Plan' }] }, '/');
  await page.getByRole('tab', { name: 'Boards' }).tap();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(row(page, 'Theme')).toContainText('System');
  await expectGround(page, PALETTES.light.surface);

  await row(page, 'Theme').tap();
  await page.getByRole('radio', { name: 'Dark' }).tap();
  for (const name of ['Settings', 'Search', 'Notes', 'Boards']) {
    await page.getByRole('tab', { name }).tap();
    await expect(page.getByRole('heading', { name, exact: true }).first()).toHaveCSS('color', 'rgb(241, 231, 216)');
    await expectGround(page, PALETTES.dark.surface);
  }

  for (const [route, name] of [
    ['/board/board-0', 'Undo'],
    ['/note/note-0', 'Bold'],
    ['/settings', 'Theme'],
  ]) {
    await page.goto(route);
    await expect(row(page, name)).toBeVisible();
    await expectGround(page, PALETTES.dark.surface);
  }
  await expect(row(page, 'Theme')).toContainText('Dark');
  await expect(row(page, 'Pen colour')).toContainText('Suits the theme');
});

test('System follows the device, and the page is dark before the app has loaded', async ({ page }) => {
  await page.goto('/settings');
  await expect(row(page, 'Theme')).toBeVisible();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectGround(page, PALETTES.dark.surface);

  await page.route('**/*.js', (route) => route.fulfill({ contentType: 'text/javascript', body: '' }));
  await page.reload();
  await expect(page).toHaveTitle('Notebook Whiteboard');
  await expectGround(page, PALETTES.dark.surface);
});

test('a new board draws with the default pen', async ({ page, touch }) => {
  await page.goto('/settings');
  await row(page, 'Pen colour').tap();
  await control(page, 'Cobalt').tap();
  await row(page, 'Pen width').tap();
  const slider = page.getByRole('slider', { name: 'Width' });
  const track = await settledBox(slider);
  const y = track.y + track.height / 2;
  await touch.stroke(line({ x: track.x + 4, y }, { x: track.x + (track.width * 20) / 39, y }, 6));
  await control(page, 'Smaller').tap();
  for (const [before, key] of [
    ['20', 'ArrowRight'],
    ['21', 'ArrowLeft'],
  ]) {
    await expect(slider).toHaveAttribute('aria-valuenow', before);
    await slider.press(key);
  }
  await expect(row(page, 'Pen width')).toContainText('20');

  await openNewBoard(page);
  await touch.stroke(line({ x: 100, y: 300 }, { x: 300, y: 300 }, 10));
  const column = { x: 200, y: 250, width: 1, height: 100 };
  await expect.poll(async () => (await readScreen(page)).count(like('#3965D5', 40), column)).toBeGreaterThan(17);
});

test('the hex field takes what people type and explains the rest', async ({ page }) => {
  await page.goto('/settings');
  await row(page, 'Pen colour').tap();
  for (const [typed, problem] of [
    ['orange', 'Use hex digits'],
    ['#12345', 'Use hex digits'],
    ['f800', 'too transparent'],
  ]) {
    await hexField(page).fill(typed);
    await hexField(page).press('Enter');
    await expect(page.getByRole('alert')).toContainText(problem);
    await expect(row(page, 'Pen colour')).toContainText('Black');
  }
  for (const [typed, shown] of [
    ['f80', '#FF8800'],
    ['  #1a2B3c ', '#1A2B3C'],
    ['11223380', '#11223380'],
  ]) {
    await hexField(page).fill(typed);
    await control(page, 'Use').tap();
    await expect(row(page, 'Pen colour')).toContainText(shown);
    await expect(hexField(page)).toBeHidden();
    await row(page, 'Pen colour').tap();
  }
});

test('recent colours are the last eight settled on, newest first', async ({ page, touch }) => {
  await page.goto('/settings');
  for (const name of ['Red', 'Orange', 'Ochre', 'Yellow', 'Leaf', 'Pine', 'Teal', 'Sky', 'Ochre']) {
    await row(page, 'Pen colour').tap();
    await control(page, name).tap();
    await expect(hexField(page)).toBeHidden();
  }
  await row(page, 'Pen colour').tap();
  const area = await settledBox(page.getByRole('img', { name: 'Hue and saturation' }));
  for (const across of [0.1, 2 / 3]) await touch.tap({ x: area.x + area.width * across, y: area.y + 1 });
  await expect(hexField(page)).toHaveValue(/^#0.0.[B-F].$/);
  const mixed = await hexField(page).inputValue();
  await page.keyboard.press('Escape');
  await expect(row(page, 'Pen colour')).toContainText(mixed);

  await page.reload();
  await row(page, 'Pen colour').tap();
  const recents = row(page, 'Recent #');
  await expect(recents).toHaveCount(8);
  const names = await recents.evaluateAll((swatches) => swatches.map((swatch) => swatch.ariaLabel));
  expect(names.slice(0, 3)).toEqual([`Recent ${mixed}`, 'Recent #AF890C', 'Recent #2A95DB']);
  expect(names).not.toContain('Recent #CC3430');
});

test('Settings shows the storage used and says where data stays', async ({ page }) => {
  const spans = [{ text: 'word '.repeat(8000), bold: false, italic: false, underline: false }];
  const notes = Array.from({ length: 30 }, () => ({ body: [{ type: 'paragraph', checked: false, spans }] }));
  await page.goto('/settings');
  await expect(page.getByText(/^\d+ KB$/)).toBeVisible();
  await seed(page, { notes }, '/settings');
  await expect(page.getByText(/^\d+\.\d MB$/)).toBeVisible();
  await expect(page.getByText('Data stays on this device')).toBeVisible();
  await expect(page.getByText(/v\d+\.\d+\.\d+/)).toBeVisible();
});

test('a sheet closes by a swipe down or a tap outside, and opens again at once', async ({ page, touch }) => {
  await page.goto('/settings');
  const sheet = page.getByRole('dialog', { name: 'Theme' });
  await row(page, 'Theme').tap();
  const { y } = await settledBox(sheet);
  await touch.stroke(line({ x: 195, y: y - 8 }, { x: 195, y: 840 }, 12));
  await expect(sheet).toBeHidden();

  await row(page, 'Theme').tap();
  await settledBox(sheet);
  await touch.tap({ x: 195, y: 60 });
  await row(page, 'Theme').tap();
  await page.waitForTimeout(600);
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeInViewport();
});
