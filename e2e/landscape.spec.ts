import { openBoardWith } from './support/board';
import { boxOf, control } from './support/control';
import { openExport, saveButton } from './support/exports';
import { seed } from './support/seed';
import { expect, test } from './support/test';

const BOX = { kind: 'rect', x: 60, y: 100, w: 120, h: 80 };

test.use({ viewport: { width: 740, height: 360 } });

test('a phone on its side gives most of its height to the list', async ({ page }) => {
  await seed(page, { boards: [{ title: 'Plan', items: [BOX] }] }, '/boards');
  await expect(control(page, /^Plan, /)).toBeInViewport({ ratio: 1 });
  expect((await boxOf(page.getByRole('tab', { name: 'Notes' }))).height).toBe(48);
});

test('a phone on its side shows every export choice and the button without scrolling', async ({ page, touch }) => {
  await openBoardWith(page, [BOX]);
  await control(page, 'Select').tap();
  await touch.tap({ x: 120, y: 140 });
  await openExport(page, 'Export PNG');
  for (const name of ['Selection', 'White', 'Dots']) {
    await expect(page.getByRole('radio', { name })).toBeInViewport({ ratio: 1 });
  }
  await expect(saveButton(page)).toBeInViewport({ ratio: 1 });
});
