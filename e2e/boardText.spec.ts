import { expectItems, inkBounds, near, openBoardWith, openNewBoard, reopenBoard } from './support/board';
import { expectNoJump, textField } from './support/boardText';
import { boxOf, control } from './support/control';
import { like, readScreen } from './support/pixels';
import { expect, test } from './support/test';

const TEXT = { kind: 'text', x: 40, y: 200, w: 300, h: 28, fontSize: 20, wrap: 15 };
const ARABIC = 'اشتريت iPhone جديد أمس.';

const caretOf = (page) => textField(page).evaluate((field) => field.selectionStart);

test('text does not jump when editing ends, and a second tap edits it in place', async ({ page, touch }) => {
  await openBoardWith(page, [], { zoom: 1.5 });
  await control(page, 'Text').tap();
  await touch.tap({ x: 60, y: 300 });
  await expect(textField(page)).toBeFocused();
  await page.keyboard.type('Light reaction\nCalvin');
  const typed = await inkBounds(page);
  await control(page, 'Done').tap();
  await expect(textField(page)).toBeHidden();
  await expect.poll(() => inkBounds(page)).toEqual(near(typed, 1.1));

  await touch.tap({ x: 100, y: 300 });
  await expect(textField(page)).toBeFocused();
  await page.keyboard.press('Control+End');
  await page.keyboard.type(' cycle');
  await expect(textField(page)).toHaveValue('Light reaction\nCalvin cycle');
  await textField(page).fill('');
  await touch.tap({ x: 200, y: 550 });
  await expectItems(page, 0);
});

test('other scripts, mixed directions and tabs are painted as they were typed', async ({ page, touch }) => {
  await openBoardWith(page, [{ ...TEXT, text: 'Text to replace' }], { zoom: 0.93 });
  await control(page, 'Text').tap();
  for (const [text, font] of [
    ['Все люди рождаются свободными и равными в своем достоинстве и правах.', 'Geist'],
    ['Όλοι οι άνθρωποι γεννιούνται ελεύθεροι και ίσοι στην αξιοπρέπεια.', 'greek'],
    ['name\tmass\tcharge\n\tproton\t1\t+1', 'Kalam'],
    [`Things to do\n${ARABIC}`, 'arabic'],
    [`${ARABIC}\n1. Buy milk.`, 'arabic'],
  ]) {
    await touch.tap({ x: 100, y: 200 });
    await textField(page).fill(text);
    await expect(textField(page)).toHaveCSS('font-family', new RegExp(font));
    await expectNoJump(page);
  }
});

test('a label stays centred as it is typed, in a shape and on an arrow', async ({ page, touch }) => {
  await openBoardWith(page, [
    { kind: 'rect', x: 120, y: 200, w: 150, h: 70 },
    { kind: 'arrow', x: 60, y: 480, w: 270, h: 0 },
  ]);
  await control(page, 'Text').tap();
  for (const y of [235, 480]) {
    await touch.tap({ x: 195, y });
    await textField(page).pressSequentially('Is the лампа plugged in?\nyes');
    await expectNoJump(page);
  }
  await expectItems(page, 2);
});

test('what does not fit is cut from the insertion, with a message, and the caret stays', async ({ page, touch }) => {
  const text = 'word '.repeat(399) + 'end.';
  await openBoardWith(page, [{ ...TEXT, text }]);
  await control(page, 'Text').tap();
  await touch.tap({ x: 100, y: 214 });
  await textField(page).press('Control+Home');
  await page.keyboard.insertText('ABC');
  await expect(page.getByText('A text holds up to 2,000 characters')).toBeVisible();
  await page.keyboard.type('DE');
  await expect(textField(page)).toHaveValue(`A${text}`);
  expect(await caretOf(page)).toBe(1);
});

test('the next text keeps the keyboard, and is saved while it is still being typed', async ({ page, touch }) => {
  await openNewBoard(page);
  await control(page, 'Text').tap();
  await touch.tap({ x: 60, y: 200 });
  await textField(page).pressSequentially('First');
  const first = await textField(page).elementHandle();
  await first.evaluate((field) => (field.onblur = () => (field.dataset.blurred = 'yes')));
  await touch.tap({ x: 60, y: 300 });
  await expect(textField(page)).toHaveValue('');
  expect(await first.evaluate((field) => [field.matches(':focus'), field.dataset.blurred])).toEqual([true, undefined]);

  await page.keyboard.type('ω ≈ 世界 🌱');
  await reopenBoard(page, 2);
  await control(page, 'Text').tap();
  await touch.tap({ x: 70, y: 300 });
  await expect(textField(page)).toHaveValue('ω ≈ 世界 🌱');
});

test('the caret stays above the keyboard and the text keeps its place on the board', async ({ page, touch }) => {
  await openBoardWith(page, [{ color: '#CC3430FF', width: 8, points: [30, 590, 30, 590] }]);
  await control(page, 'Text').tap();
  await touch.tap({ x: 36, y: 660 });
  await expect(textField(page)).toBeFocused();
  await page.setViewportSize({ width: 390, height: 520 });
  await page.keyboard.type('one\ntwo\nthree\nfour');
  const lineHeight = 28;
  const doneTop = async () => (await boxOf(control(page, 'Done'))).y;
  await expect.poll(async () => (await boxOf(textField(page))).y + 4 * lineHeight - (await doneTop())).toBeLessThan(0);
  const markerGap = async () => {
    const marker = (await readScreen(page)).boundsOf(like('#CC3430'));
    return (await boxOf(textField(page))).y + lineHeight / 2 - (marker.y + marker.height / 2);
  };
  await expect.poll(markerGap).toBeCloseTo(70, -0.3);
});
