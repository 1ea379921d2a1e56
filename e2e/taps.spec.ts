import type { Locator, Page } from '@playwright/test';
import { chooseFromMenu, expectItems, openBoardWith, openNewBoard } from './support/board';
import { textField } from './support/boardText';
import { boxOf, control, shieldGone } from './support/control';
import { openExport, saveButton } from './support/exports';
import { card, titleField } from './support/notes';
import { line, type Spot } from './support/paths';
import { seed } from './support/seed';
import { expect, test } from './support/test';

test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.beforeEach(({ page }) => page.clock.install());

async function middleOf(target: Locator): Promise<Spot> {
  await target.tap({ trial: true });
  const { x, y, width, height } = await boxOf(target);
  return { x: x + width / 2, y: y + height / 2 };
}

/** The page's clock stands still meanwhile, so a slow machine cannot stretch the gap between two taps. */
async function inNoTime(page: Page, act: () => Promise<unknown>) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 600_000);
  await shieldGone(page);
  await act();
  await page.clock.resume();
  await shieldGone(page);
}

/** The second tap lands `gapMs` after the first has had its effect. */
const tapTwice = (page: Page, { x, y }: Spot, effect: () => Promise<unknown>, gapMs = 150) =>
  inNoTime(page, async () => {
    await page.touchscreen.tap(x, y);
    await effect();
    await page.clock.runFor(gapMs);
    await page.touchscreen.tap(x + 3, y + 3);
  });

const manyNotes = Array.from({ length: 9 }, (_, index) => ({ title: `Note ${index}` }));

test('lifting from a long press chooses nothing, and a second tap on Delete leaves its dialog unanswered', async ({
  page,
  touch,
}) => {
  await seed(page, { notes: manyNotes });
  const deleteRow = page.getByRole('menuitem', { name: 'Delete' });
  const dialog = page.getByRole('dialog');
  const holdAt = (spot: Spot) =>
    inNoTime(page, async () => {
      await touch.down(spot);
      await page.clock.runFor(550);
      await expect(deleteRow).toBeVisible();
      await touch.up();
    });

  await expect(card(page, '.*').first()).toBeVisible();
  await holdAt({ x: 200, y: 660 });
  await deleteRow.tap();
  const answer = await middleOf(control(page, 'Delete'));
  await control(page, 'Cancel').tap();
  await expect(card(page, '.*pinned')).toHaveCount(0);

  // The menu's sixth row then lies where the dialog's Delete will be.
  await holdAt({ x: 200, y: answer.y - 5.5 * 48 });
  expect((await middleOf(deleteRow)).y).toBeCloseTo(answer.y, -1);
  await tapTwice(page, answer, () => expect(dialog).toBeVisible());
  await expect(dialog).toBeVisible();
});

test("a double tap on any folder's bin leaves its dialog unanswered", async ({ page }) => {
  const folders = manyNotes.map((_, index) => ({ name: `Folder ${index}` }));
  await seed(
    page,
    { folders, notes: manyNotes.map((note, at) => ({ ...note, folderId: `folder-${at}` })) },
    '/folders',
  );
  for (const index of [0, 5, 6]) {
    const bin = await middleOf(control(page, `Delete Folder ${index}`));
    await tapTwice(page, { ...bin, x: bin.x - 18 }, () => expect(page.getByRole('dialog')).toBeVisible());
    await control(page, 'Cancel').tap();
  }
  await expect(control(page, /^Delete Folder/)).toHaveCount(9);
});

test('a double tap on New note does not press what the editor has in its place', async ({ page }) => {
  await seed(page, { notes: manyNotes });
  await tapTwice(page, await middleOf(control(page, 'New note')), () => expect(titleField(page)).toBeFocused());
  await expect(titleField(page)).toBeFocused();
});

test('a double tap on Save to files saves one file and leaves the selection alone', async ({ page }) => {
  await openBoardWith(page, [{ kind: 'rect', x: 100, y: 200, w: 120, h: 80 }]);
  await page.keyboard.press('Control+a');
  const saved: unknown[] = [];
  page.on('download', (download) => saved.push(download));
  const bin = await middleOf(control(page, 'Delete'));
  await openExport(page, 'Export PNG');
  const spot = { x: bin.x, y: (await middleOf(saveButton(page))).y };

  const isCanvasUncovered = () => !!document.elementFromPoint(340, 90)?.closest('[aria-label^="Board canvas"]');
  const sheetLeaves = () => expect.poll(() => page.evaluate(isCanvasUncovered)).toBe(true);
  expect(await page.evaluate(isCanvasUncovered)).toBe(false);
  await tapTwice(page, spot, sheetLeaves, 550);
  await expect.poll(() => saved).toHaveLength(1);
  await expectItems(page, 1);
  await expect(control(page, 'Delete')).toBeVisible();
});

test('a double tap on a swatch leaves no dot, and a stroke begun elsewhere meanwhile is drawn', async ({
  page,
  touch,
}) => {
  await openNewBoard(page);
  await control(page, 'Colour').tap();
  const swatch = await middleOf(control(page, 'Teal'));
  await inNoTime(page, async () => {
    await page.touchscreen.tap(swatch.x, swatch.y);
    await expect(page.getByTestId('tap-shield')).toBeVisible();
    await page.clock.runFor(400);
    await expect(page.getByRole('dialog')).toBeHidden();
    await touch.tap(swatch);
    await touch.stroke(line({ x: 60, y: 160 }, { x: 300, y: 170 }));
  });
  await expectItems(page, 1);
});

test('a double tap on Done does nothing more, while both taps on Undo count', async ({ page, touch }) => {
  await openNewBoard(page);
  await touch.stroke(line({ x: 60, y: 160 }, { x: 300, y: 170 }));
  await control(page, 'Text').tap();
  const controls = async () => (await page.locator('body').ariaSnapshot()).match(/button ".*"/g);
  await expect(control(page, 'Text')).toHaveAttribute('aria-pressed', 'true');
  const before = await controls();
  await touch.tap({ x: 80, y: 300 });
  await page.getByRole('textbox').fill('Keep me');
  const done = await boxOf(control(page, 'Done'));
  const overUndo = { x: done.x + done.width - 5, y: done.y + done.height / 2 };
  await tapTwice(page, overUndo, () => expect(control(page, 'Done')).toBeHidden());
  await expectItems(page, 2);
  expect(await controls()).toEqual(before);

  await tapTwice(page, await middleOf(control(page, 'Undo')), () => expectItems(page, 1));
  await expectItems(page, 0);
});

test('a double tap on a place’s arrow moves it once', async ({ page }) => {
  const area = { minX: 0, minY: 0, maxX: 300, maxY: 400 };
  await openBoardWith(page, [], { places: ['One', 'Two'].map((name) => ({ id: name, name, area })) });
  await chooseFromMenu(page, 'Overview');
  const expectMoved = () => expect(control(page, /, place \d$/)).toHaveText(['Two', 'One']);
  await tapTwice(page, await middleOf(control(page, 'Move Two up')), expectMoved);
  await expectMoved();
});

test('a double click on a + adds one shape, whose label keeps the keyboard', async ({ page }) => {
  await openBoardWith(page, [{ kind: 'rect', x: 140, y: 200, w: 100, h: 50 }]);
  await page.keyboard.press('Control+a');
  const { x, y } = await middleOf(control(page, 'Add shape below'));
  await inNoTime(page, async () => {
    await page.mouse.click(x, y);
    await expect(textField(page)).toBeFocused();
    await page.mouse.click(x, y);
  });
  await expect(textField(page)).toBeFocused();
  await expectItems(page, 3);
});
