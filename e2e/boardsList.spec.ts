import { expectItems } from './support/board';
import { control } from './support/control';
import { seed } from './support/seed';
import { expect, test } from './support/test';

const PLAN = { title: 'Plan', items: [{ points: [0, 0, 80, 60] }, { kind: 'rect', x: 0, y: 0, w: 50, h: 50 }] };

const tile = (page, title) => page.getByRole('button', { name: new RegExp(`^${title},`) });

async function chooseFor(page, touch, title, action) {
  const box = await tile(page, title).boundingBox();
  await touch.longPress({ x: box.x + 40, y: box.y + 40 });
  await page.getByRole('menuitem', { name: action }).tap();
}

test('a double tap on New board makes one board, with a dated title', async ({ page }) => {
  await page.goto('/boards');
  await expect(page.getByText('No boards yet')).toBeVisible();
  await control(page, 'New board').evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await expectItems(page, 0);
  await control(page, 'Back').tap();
  await expect(page.getByRole('button', { name: /^Board \d+ \w+, \d+:\d\d/ })).toHaveCount(1);
  await control(page, 'New board').tap();
  await expectItems(page, 0);
});

test('renaming refuses a blank or overlong title, and survives a tap outside', async ({ page, touch }) => {
  await seed(page, { boards: [PLAN] }, '/boards');
  await chooseFor(page, touch, 'Plan', 'Rename');
  const title = page.getByRole('textbox', { name: 'Title' });
  await expect(title).toBeFocused();
  for (const [typed, problem] of [
    ['  ', 'Enter a title'],
    ['x'.repeat(201), 'at most 200'],
  ]) {
    await title.fill(typed);
    await control(page, 'Save').tap();
    await expect(page.getByRole('alert')).toContainText(problem);
  }
  await title.fill(' Roadmap ');
  await touch.tap({ x: 200, y: 760 });
  await control(page, 'Save').tap();
  await expect(tile(page, 'Roadmap')).toBeVisible();
  await expect(tile(page, 'Plan')).toBeHidden();
});

test('a duplicate keeps its items when the original is deleted', async ({ page, touch }) => {
  await seed(page, { boards: [PLAN] }, '/boards');
  await chooseFor(page, touch, 'Plan', 'Duplicate');
  await expect(tile(page, 'Plan copy')).toBeVisible();

  await chooseFor(page, touch, 'Plan', 'Delete');
  await expect(page.getByRole('dialog')).toContainText('“Plan”');
  await control(page, 'Cancel').tap();
  await chooseFor(page, touch, 'Plan', 'Delete');
  await control(page, 'Delete').tap();
  await expect(tile(page, 'Plan')).toBeHidden();

  await tile(page, 'Plan copy').tap();
  await expectItems(page, 2);
});

test('a thousand boards scroll to the end with only a few tiles mounted', async ({ page }) => {
  const boards = Array.from({ length: 1000 }, (_, index) => ({ title: `Sketch ${index}`, updatedAt: 1e12 - index }));
  await seed(page, { boards }, '/boards');
  await tile(page, 'Sketch 0').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(tile(page, 'Sketch 999')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
  expect(await page.getByRole('button', { name: /^Sketch/ }).count()).toBeLessThan(50);
});
