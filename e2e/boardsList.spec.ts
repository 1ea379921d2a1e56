import { chooseFromMenu, expectItems } from './support/board';
import { boxOf, control } from './support/control';
import { seed } from './support/seed';
import { expect, test } from './support/test';

const PLAN = { title: 'Plan', items: [{ points: [0, 0, 80, 60] }, { kind: 'rect', x: 0, y: 0, w: 50, h: 50 }] };

const tile = (page, title) => page.getByRole('button', { name: new RegExp(`^${title},`) });

async function chooseFor(page, title, action) {
  await page.getByRole('group', { name: title, exact: true }).getByRole('button', { name: 'More options' }).tap();
  await page.getByRole('menuitem', { name: action }).tap();
}

async function scrollTo(page, title) {
  await page.mouse.move(100, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(tile(page, title)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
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
  const box = await boxOf(tile(page, 'Plan'));
  await touch.down({ x: box.x + 40, y: box.y + 40 });
  await expect(page.getByRole('menu')).toBeVisible();
  await touch.up();
  await page.getByRole('menuitem', { name: 'Rename' }).tap();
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

test('copies can be told apart and keep their items, and a deleted board comes back with Undo', async ({ page }) => {
  const title = 'Board 17 Jan, 18:18 with a long ending';
  await seed(page, { boards: [{ ...PLAN, title }] }, '/boards');
  for (const ending of ['copy', 'copy 2']) {
    await chooseFor(page, title, 'Duplicate');
    await expect(tile(page, `${title} ${ending}`).getByText(ending, { exact: true })).toBeInViewport({ ratio: 0.9 });
  }

  for (const isUndone of [true, false]) {
    await chooseFor(page, title, 'Delete');
    await expect(page.getByRole('dialog')).toContainText(`“${title}” will be kept in Recently deleted`);
    await control(page, 'Delete').tap();
    await expect(tile(page, title)).toBeHidden();
    if (isUndone) await control(page, 'Undo').tap();
  }

  await tile(page, `${title} copy 2`).tap();
  await expectItems(page, 2);
});

test('the list keeps its place after Back, and goes to a board that is renamed, copied or new', async ({ page }) => {
  const boards = Array.from({ length: 30 }, (_, index) => ({ title: `Sketch ${index}`, updatedAt: 1e12 - index }));
  await seed(page, { boards }, '/boards');

  await scrollTo(page, 'Sketch 29');
  await tile(page, 'Sketch 29').tap();
  await expectItems(page, 0);
  await chooseFromMenu(page, 'Rename');
  await control(page, 'Save').tap();
  await control(page, 'Back').tap();
  await expect(tile(page, 'Sketch 29')).toBeInViewport();
  await chooseFor(page, 'Sketch 29', 'Rename');
  await control(page, 'Save').tap();

  await chooseFor(page, 'Sketch 28', 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill('Roadmap');
  await control(page, 'Save').tap();
  await expect(tile(page, 'Roadmap')).toBeInViewport();

  await scrollTo(page, 'Sketch 29');
  await expect(tile(page, 'Sketch 29'), 'an unchanged title keeps its date').toContainText('2001');
  await chooseFor(page, 'Sketch 29', 'Duplicate');
  await expect(tile(page, 'Sketch 29 copy')).toBeInViewport();

  await scrollTo(page, 'Sketch 29');
  await control(page, 'New board').tap();
  await expectItems(page, 0);
  await control(page, 'Back').tap();
  await expect(control(page, /^Board \d/)).toBeInViewport();
});

test('at midnight a tile’s time becomes a date', async ({ page }) => {
  const evening = Date.UTC(2026, 2, 9, 23, 0);
  await seed(page, { boards: [{ title: 'Plan', updatedAt: evening }] });
  await page.clock.install({ time: evening });
  await page.goto('/boards');
  await expect(tile(page, 'Plan')).toContainText('23:00');
  await page.clock.fastForward('01:00:00');
  await expect(tile(page, 'Plan')).toContainText('9 Mar');
});

test('a thousand boards scroll to the end with only a few tiles mounted', async ({ page }) => {
  const boards = Array.from({ length: 1000 }, (_, index) => ({ title: `Sketch ${index}`, updatedAt: 1e12 - index }));
  await seed(page, { boards }, '/boards');
  await scrollTo(page, 'Sketch 999');
  expect(await page.getByRole('button', { name: /^Sketch/ }).count()).toBeLessThan(50);
});
