import type { Page } from '@playwright/test';
import { control } from './support/control';
import { card, chooseFromCardMenu, writeNote } from './support/notes';
import { seed } from './support/seed';
import { expect, test } from './support/test';
import type { Touch } from './support/touch';

const START = Date.UTC(2030, 2, 1, 12);
const tab = (page: Page, name: string) => page.getByRole('tab', { name });
const row = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

async function deleteCard(page: Page, touch: Touch, title: string) {
  await chooseFromCardMenu(page, touch, title, 'Delete');
  await expect(page.getByText(`“${title}” will be kept in Recently deleted for 30 days.`)).toBeVisible();
  await control(page, 'Delete').tap();
  await expect(card(page, title)).toBeHidden();
}

test('deleted notes and boards come back by Undo or from Settings, and go for good only after a dialog', async ({
  page,
  touch,
}) => {
  const titles = ['Agenda', 'Diary', 'Recipe'];
  await seed(page, { notes: titles.map((title) => ({ title })), boards: [{ title: 'Sketch' }] });
  await deleteCard(page, touch, 'Agenda');
  await control(page, 'Undo').tap();
  await expect(control(page, 'Undo')).toBeHidden();
  for (const title of titles) await deleteCard(page, touch, title);
  await tab(page, 'Boards').tap();
  await deleteCard(page, touch, 'Sketch');

  await tab(page, 'Settings').tap();
  await control(page, 'Recently deleted').tap();
  await expect(row(page, 'Sketch')).toContainText(/Board · (30|29) days left/);
  await row(page, 'Agenda').getByRole('button', { name: 'Restore' }).tap();
  await expect(row(page, 'Agenda')).toBeHidden();
  await row(page, 'Diary').getByRole('button', { name: 'Delete for good' }).tap();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('Delete this note for good?“Diary”');
  await dialog.getByRole('button', { name: 'Delete for good' }).tap();
  await expect(page.getByRole('group')).toHaveCount(2);

  await control(page, 'Empty').tap();
  await expect(dialog).toContainText('Delete 1 note and 1 board for good?“Sketch” and “Recipe”');
  await dialog.getByRole('button', { name: 'Delete for good' }).tap();
  await expect(page.getByText('Deleted notes and boards are kept for 30 days.')).toBeVisible();
  await control(page, 'Back').tap();
  await tab(page, 'Notes').tap();
  await expect(card(page, '.*')).toHaveAccessibleName(/^Agenda/);
});

test('a backup is suggested once work has gone 30 days without, until that is dismissed or one is made', async ({
  page,
}) => {
  /** Returning to the app is what tells it that the day has changed. */
  async function returnOnDay(day: number) {
    await page.clock.setSystemTime(START + day * 86_400_000);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }
  const suggestion = control(page, 'Back up');
  await page.clock.install({ time: START });
  await page.goto('/');
  await writeNote(page, 'Thesis');
  await returnOnDay(29);
  await expect(card(page, 'Thesis')).toContainText('1 Mar');
  await expect(suggestion).toBeHidden();
  await returnOnDay(30);
  await control(page, 'Dismiss').tap();
  await expect(suggestion).toBeHidden();

  await returnOnDay(60);
  await suggestion.tap();
  await control(page, 'Back up to a file').tap();
  await control(page, 'OK').tap();
  await returnOnDay(400);
  await tab(page, 'Notes').tap();
  await expect(card(page, 'Thesis')).toContainText('1 Mar 2030');
  await expect(suggestion).toBeHidden();
});
