import type { Page } from '@playwright/test';
import { boxOf, control } from './support/control';
import { card, expectLines, noteText, shownLines, startNote, titleField } from './support/notes';
import { checkItem, paragraph } from './support/richText';
import { seed } from './support/seed';
import { expect, test } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function startBody(page: Page) {
  await page.goto('/');
  await startNote(page);
  await page.keyboard.type('Draft\n');
  await expect(noteText(page)).toBeFocused();
}

async function press(page: Page, ...keys: string[]) {
  for (const key of keys) await page.keyboard.press(key);
}

async function paste(page: Page, text: string, html = '') {
  await page.evaluate((types) => navigator.clipboard.write([new ClipboardItem(types)]), {
    'text/plain': text,
    ...(html && { 'text/html': html }),
  });
  await press(page, 'Control+v');
}

/** What is on screen must also be what was saved. */
async function expectSaved(page: Page, lines: string[]) {
  await expectLines(page, lines);
  await control(page, 'Back').tap();
  await card(page, 'Draft').tap();
  await expectLines(page, lines);
}

test('marks apply to the next characters or the selection, and the toolbar follows the caret', async ({ page }) => {
  await startBody(page);
  await page.keyboard.type('a ');
  await control(page, 'Bold').tap();
  await expect(control(page, 'Bold')).toHaveAttribute('aria-pressed', 'true');
  await page.keyboard.type('big\nstill');
  await press(page, 'Control+b', 'Control+i');
  await page.keyboard.type(' lean');
  await press(page, 'Shift+ArrowLeft', 'Shift+ArrowLeft', 'Control+u');
  await expect(control(page, 'Underline')).toHaveAttribute('aria-pressed', 'true');

  await press(page, 'Control+Home');
  await expect(page.locator('[role=toolbar] [aria-pressed=true]')).toHaveCount(0);
  await press(page, 'End');
  await expect(page.locator('[role=toolbar] [aria-pressed=true]')).toHaveAccessibleName('Bold');
  await expectSaved(page, ['a *big*', '*still*/ le/_/an/_']);
});

test('Enter continues and ends a checklist, Backspace removes a box, and arrows cross between lines', async ({
  page,
}) => {
  await startBody(page);
  await page.keyboard.type('List\n');
  await control(page, 'Checklist').tap();
  await page.keyboard.type('one\ntwo\n\nafter');
  await expectLines(page, ['List', '[ ] one', '[ ] two', 'after']);
  await press(page, 'ArrowUp', 'Home', 'Backspace');
  await expectLines(page, ['List', '[ ] one', 'two', 'after']);
  await press(page, 'Backspace');
  await page.keyboard.type('+');
  await press(page, 'End', 'Delete', 'Home', 'ArrowLeft');
  await page.keyboard.type(':');
  await expectSaved(page, ['List:', '[ ] one+twoafter']);
});

test('composition and emoji are neither lost nor doubled', async ({ page }) => {
  await startBody(page);
  const ime = await page.context().newCDPSession(page);
  async function compose(steps: string[], result: string) {
    for (const text of steps) {
      await ime.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
    }
    if (result) await ime.send('Input.insertText', { text: result });
  }

  await compose(['k', 'か', 'かん', 'かんじ'], '漢字');
  await control(page, 'Bold').tap();
  await compose(['ㅎ', '하', '한'], '한');
  await press(page, 'Enter');
  await compose(['x', ''], '');
  await expectLines(page, ['漢字*한*', '']);

  await page.keyboard.insertText('👩‍👩‍👧👍🏽');
  await press(page, 'Backspace');
  await expectLines(page, ['漢字*한*', '👩‍👩‍👧']);

  await press(page, 'Control+a');
  await compose(['n', 'に'], '日');
  await expectLines(page, ['日']);

  await press(page, 'Enter');
  await compose(['mil', 'milk', 'Milk'], '');
  await control(page, 'Checklist').tap();
  await compose(['s'], 's');
  await expectSaved(page, ['日', '[ ] Milks']);
});

test('a paste keeps its lines and loses its markup, and cut and paste give the same text back', async ({ page }) => {
  await startBody(page);
  await paste(page, 'one\r\n\r\n<b>two</b> &  three', '<h1>one</h1><img src="x">');
  await expectLines(page, ['one', '', '<b>two</b> &  three']);
  await press(page, 'Control+a', 'Control+x');
  await expectLines(page, ['']);
  await press(page, 'Control+v', 'Enter');
  await control(page, 'Checklist').tap();
  await paste(page, 'milk\neggs');
  await page.keyboard.type('!');
  await expectSaved(page, ['one', '', '<b>two</b> &  three', '[ ] milk', '[ ] eggs!']);
});

test("undo and redo step through the model, and the browser's own commands cannot corrupt it", async ({ page }) => {
  await startBody(page);
  await page.keyboard.type('keep this');
  await press(page, 'Control+a', 'Control+b', 'Backspace');
  await expectLines(page, ['']);
  await press(page, 'Control+z');
  await expectLines(page, ['*keep this*']);
  await press(page, 'Control+z', 'Control+z');
  await expectLines(page, ['keep ']);
  await press(page, 'Control+Shift+z', 'Control+a');

  await page.evaluate(() => ['strikeThrough', 'insertOrderedList'].forEach((command) => document.execCommand(command)));
  await press(page, 'End');
  await page.keyboard.type('!');
  await expectSaved(page, ['keep this!']);
});

test('rotating mid-sentence keeps the caret and the unsaved text', async ({ page }) => {
  await startBody(page);
  await page.keyboard.type('The fox');
  await press(page, 'ArrowLeft', 'ArrowLeft', 'ArrowLeft');
  await page.keyboard.type('qui');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await boxOf(noteText(page))).width).toBeGreaterThan(600);
  await page.keyboard.type('ck ');
  await expectSaved(page, ['The quick fox']);
});

test('what a title cannot hold goes to the body, and Enter leaves a full title', async ({ page }) => {
  await page.goto('/');
  await startNote(page);
  await paste(page, 'word '.repeat(16_000));
  await expect(titleField(page)).toHaveValue('word '.repeat(40));
  await expectLines(page, ['word '.repeat(15_960)]);
  await expect(noteText(page)).toBeFocused();
  expect(await titleField(page).evaluate((field) => field.scrollHeight - field.clientHeight)).toBeLessThan(2);

  await control(page, 'Undo').tap();
  await titleField(page).tap();
  await paste(page, `two\nlines ${'word '.repeat(38)}`);
  await expect(titleField(page)).toHaveValue(`two lines ${'word '.repeat(38)}`);
  await page.keyboard.type('\nbody');
  await expectLines(page, ['body']);
});

test('Undo and Redo buttons take back a wiped text and leave the keyboard up', async ({ page }) => {
  await startBody(page);
  await page.keyboard.type('keep this');
  await expect(control(page, 'Redo')).toBeDisabled();
  await press(page, 'Control+a', 'Backspace');
  await control(page, 'Undo').tap();
  await expectLines(page, ['keep this']);
  await control(page, 'Redo').tap();
  await expectLines(page, ['']);
  await control(page, 'Undo').tap();
  await expect(noteText(page)).toBeFocused();
  await expectSaved(page, ['keep this']);
});

test('Checklist with no caret starts a new item in view, and the empty item left by Enter is not counted', async ({
  page,
}) => {
  const body = Array.from({ length: 80 }, (_, index) => paragraph(`Line ${index}`));
  await seed(page, { notes: [{ title: 'Draft', body }] }, '/note/note-0');
  await control(page, 'Checklist').tap();
  await expect(page.getByRole('textbox', { name: 'Checklist item' })).toBeInViewport();
  await page.keyboard.type('milk\neggs\n');
  for (const name of ['milk', 'eggs']) await page.getByRole('checkbox', { name }).tap();
  await expect
    .poll(async () => (await shownLines(page)).slice(-4))
    .toEqual(['Line 79', '[x] milk', '[x] eggs', '[ ] ']);
  await control(page, 'Back').tap();
  await expect(card(page, 'Draft')).toContainText('2/2');
});

test('a long checklist scrolls to its end, and the caret stays in view as it grows', async ({ page }) => {
  const body = Array.from({ length: 600 }, (_, index) => checkItem(`Item ${index}`));
  await seed(page, { notes: [{ title: 'Draft', body }] }, '/note/note-0');
  await titleField(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 40_000);
    await expect(page.getByText('Item 599')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await page.getByText('Item 599').tap();
  await press(page, 'End', 'Enter');
  await paste(page, Array.from({ length: 200 }, (_, index) => `More ${index}`).join('\n'));
  await page.keyboard.type('\nlast');

  await expect(page.getByText('last', { exact: true })).toBeInViewport();
  expect((await shownLines(page)).length).toBeLessThan(80);
  await control(page, 'Back').tap();
  await expect(card(page, 'Draft')).toContainText('0/801');
});
