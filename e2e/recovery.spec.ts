import { control } from './support/control';
import { seed } from './support/seed';
import { expect, test } from './support/test';

test('a link to nowhere offers a way back', async ({ page }) => {
  await page.goto('/no/such/page');
  await control(page, 'Go to notes').tap();
  await expect(page.getByText('No notes yet')).toBeVisible();
});

test('a render error keeps the last edit and offers a way back', async ({ page, touch, problems }) => {
  problems.allow(/Broken clock/);
  await seed(page, { boards: [{ title: 'Plan' }] }, '/boards');
  await expect(control(page, /^Plan,/)).toBeVisible();
  await touch.longPress({ x: 90, y: 180 });
  await page.getByRole('menuitem', { name: 'Rename' }).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Roadmap');
  // From here on a tile cannot show its date.
  await page.evaluate(() => {
    // eslint-disable-next-line no-extend-native -- the fault under test
    Date.prototype.toDateString = () => {
      throw new Error('Broken clock');
    };
  });
  await control(page, 'Save').tap();

  await expect(page.getByText('Something went wrong')).toBeVisible();
  await control(page, 'Go to notes').tap();
  await expect(page.getByText('No notes yet')).toBeVisible();
  await page.goto('/boards');
  await expect(control(page, /^Roadmap,/)).toBeVisible();
});
