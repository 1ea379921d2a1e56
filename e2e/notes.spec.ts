import { control } from './support/control';
import {
  card,
  chooseFromCardMenu,
  expectLines,
  expectPlaceKept,
  noteText,
  scrollTo,
  startNote,
  titleField,
  topOf,
  writeNote,
} from './support/notes';
import { paragraph } from './support/richText';
import { seed } from './support/seed';
import { expect, test } from './support/test';

test('a clean install shows no notes and asks for no sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No notes yet')).toBeVisible();
  await expect(control(page, 'New note')).toBeVisible();
  await expect(page.getByText(/sign.?in|log.?in|account/i)).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('a bold word survives a kill two seconds later', async ({ device }) => {
  let page = await device.launch();
  await startNote(page);
  await page.keyboard.type('Lab\nheat the flask');
  await page.keyboard.press('Control+Shift+ArrowLeft');
  await control(page, 'Bold').tap();
  await page.waitForTimeout(2000);
  await device.kill();

  page = await device.launch();
  await card(page, 'Lab').tap();
  await expect(titleField(page)).toHaveValue('Lab');
  await expectLines(page, ['heat the *flask*']);
});

test('an empty note is discarded', async ({ page }) => {
  await page.goto('/');
  await writeNote(page, 'Kept');
  await startNote(page);
  await control(page, 'Pin').tap();
  await control(page, 'Back').tap();
  await expect(card(page, 'Kept')).toBeVisible();
  await page.waitForURL('/');
  await page.reload();
  await expect(card(page, '.*')).toHaveCount(1);
});

test('a pinned note is listed first, with a pin', async ({ page, touch }) => {
  await page.goto('/');
  await writeNote(page, 'A');
  await writeNote(page, 'B');
  const isAAbove = async () => (await topOf(card(page, 'A'))) < (await topOf(card(page, 'B')));
  expect(await isAAbove()).toBe(false);

  await chooseFromCardMenu(page, touch, 'A', 'Pin');
  await expect.poll(isAAbove).toBe(true);
  await expect(card(page, 'A, pinned').locator('svg')).toHaveCount(1);
  await expect(card(page, 'B').locator('svg')).toHaveCount(0);

  await chooseFromCardMenu(page, touch, 'A', 'Unpin');
  await expect.poll(isAAbove).toBe(false);
});

test('a row shows how many items are ticked', async ({ page }) => {
  await page.goto('/');
  await startNote(page);
  await page.keyboard.type('Shopping\n');
  await control(page, 'Checklist').tap();
  await page.keyboard.type('milk\neggs\njam');
  await page.getByRole('checkbox', { name: 'milk' }).tap();
  await page.getByRole('checkbox', { name: 'jam' }).tap();
  await expectLines(page, ['[x] milk', '[ ] eggs', '[x] jam']);
  await control(page, 'Back').tap();
  await expect(card(page, 'Shopping')).toContainText('2/3');
});

test('a stored note that is emptied is discarded, unless something is typed again', async ({ page }) => {
  await seed(page, { notes: [{ body: [paragraph('first')] }, { body: [paragraph('second')] }] });
  for (const [title, replacement] of [
    ['first', 'again'],
    ['second', ''],
  ]) {
    await card(page, title).tap();
    await noteText(page).tap();
    await page.keyboard.press('Control+a');
    await page.keyboard.press('Backspace');
    await page.keyboard.type(replacement);
    await control(page, 'Back').tap();
    await expect(card(page, 'again')).toBeVisible();
  }
  await expect(card(page, '.*')).toHaveCount(1);
});

test('a double tap opens one editor', async ({ page }) => {
  await seed(page, { notes: [{ title: 'Once' }] });
  await card(page, 'Once').evaluate((element: HTMLElement) => [element.click(), element.click()]);
  await expect(titleField(page)).toHaveValue('Once');
  await control(page, 'Back').tap();
  await expect(card(page, 'Once')).toBeVisible();

  await control(page, 'New note').evaluate((element: HTMLElement) => [element.click(), element.click()]);
  await expect(titleField(page)).toBeFocused();
  await control(page, 'Back').tap();
  await expect(card(page, 'Once')).toBeVisible();
});

test('deleting names the note and asks first, and a link to it then offers the way back', async ({ page, touch }) => {
  await seed(page, { notes: [{ title: 'Old' }, { title: 'Older' }] });
  await chooseFromCardMenu(page, touch, 'Old', 'Delete');
  await expect(page.getByText('“Old” will be kept')).toBeVisible();
  await control(page, 'Cancel').tap();
  await chooseFromCardMenu(page, touch, 'Older', 'Delete');
  await control(page, 'Delete').tap();
  await expect(card(page, 'Older')).toBeHidden();

  await card(page, 'Old').tap();
  await control(page, 'More options').tap();
  await page.getByRole('menuitem', { name: 'Delete' }).tap();
  await control(page, 'Delete').tap();
  await expect(page.getByText('No notes yet')).toBeVisible();

  await page.goto('/note/note-0');
  await expect(page.getByText('This note is gone')).toBeVisible();
  await control(page, 'Back').tap();
  await expect(page.getByText('No notes yet')).toBeVisible();
});

test('the list pages to its last note, mounts only a few, and keeps its place under an open note', async ({ page }) => {
  const notes = Array.from({ length: 130 }, (_, index) => ({ title: `Note ${index}`, updatedAt: 1e12 - index }));
  await seed(page, { notes });
  await card(page, 'Note 0').hover();
  await scrollTo(card(page, 'Note 129'));
  await expectPlaceKept(page, 'Note 127');

  await writeNote(page, 'Newest');
  await expect(card(page, 'Newest')).toBeInViewport();
});

test("a note's time becomes its day at midnight, in the list and in search", async ({ page }) => {
  await page.clock.install({ time: Date.UTC(2025, 0, 15, 22) });
  await seed(page, { notes: [{ title: 'Late' }] });
  await expect(card(page, 'Late')).toContainText('12:00');
  await page.getByRole('tab', { name: 'Search' }).tap();
  await expect(page.getByText('12:00')).toHaveCount(2);
  await page.clock.fastForward('03:00:00');
  await expect(page.getByText('15 Jan')).toHaveCount(2);
});
