import type { Page } from '@playwright/test';
import { control } from './support/control';
import { card, chooseFromCardMenu, writeNote } from './support/notes';
import { seed } from './support/seed';
import { expect, test } from './support/test';

const WORK = {
  folders: [{ name: 'Work' }],
  notes: [{ title: 'Agenda', folderId: 'folder-0' }, { title: 'Minutes', folderId: 'folder-0' }, { title: 'Diary' }],
};

async function submitName(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Folder name' }).fill(name);
  await page.keyboard.press('Enter');
}

/** Once to be undone, and once more. */
async function deleteWork(page: Page, choice: string) {
  await control(page, 'Work').tap();
  await expect(card(page, '.*')).toHaveCount(2);
  await control(page, 'Manage folders').tap();
  await control(page, 'Delete Work').tap();
  await control(page, choice).tap();
  await expect(page.getByText('No folders yet')).toBeVisible();
  await control(page, 'Undo').tap();
  await expect(page.getByText('2 notes')).toBeVisible();

  await control(page, 'Delete Work').tap();
  await control(page, choice).tap();
  await expect(page.getByText('No folders yet')).toBeVisible();
  await control(page, 'Back').tap();
}

test('deleting a folder can move its notes to Unfiled', async ({ page }) => {
  await seed(page, WORK);
  await expect(card(page, 'Agenda')).toContainText('Work');
  await deleteWork(page, 'Move to Unfiled');
  await expect(card(page, '.*')).toHaveCount(3);
  await expect(page.getByText('Work', { exact: true })).toHaveCount(0);
  await expect(control(page, 'Unfiled')).toBeHidden();

  await card(page, 'Agenda').tap();
  await control(page, 'Folder').tap();
  await expect(page.getByRole('radio', { name: 'Unfiled' })).toBeChecked();
});

test('a folder can be deleted together with its notes', async ({ page }) => {
  await seed(page, WORK);
  await deleteWork(page, 'Delete 2 notes');
  await expect(card(page, 'Diary')).toBeVisible();
  await expect(card(page, '.*')).toHaveCount(1);
});

test('a blank name, a chip’s own, or one that differs only in case and spaces, is refused inline', async ({ page }) => {
  await page.goto('/folders');
  await control(page, 'New folder').tap();
  await submitName(page, 'Ärzte');
  await expect(control(page, 'Rename Ärzte')).toBeVisible();

  await control(page, 'New folder').tap();
  await submitName(page, ' ärzte ');
  await expect(page.getByText('A folder with this name already exists')).toBeVisible();
  await submitName(page, 'unfiled');
  await expect(page.getByText('“Unfiled” is a built-in list')).toBeVisible();
  await submitName(page, '  ');
  await expect(page.getByText('Enter a name')).toBeVisible();
  await control(page, 'Cancel').tap();

  await control(page, 'Rename Ärzte').tap();
  await submitName(page, ' ÄRZTE ');
  await expect(page.getByRole('button', { name: /^Rename/ })).toHaveAccessibleName('Rename ÄRZTE');
});

test('there is an Unfiled chip while there are folders and notes in none', async ({ page, touch }) => {
  await seed(page, WORK);
  await control(page, 'Unfiled').tap();
  await expect(card(page, '.*')).toHaveCount(1);
  await chooseFromCardMenu(page, touch, 'Diary', 'Move to folder');
  await page.getByRole('radio', { name: 'Work' }).tap();
  await expect(control(page, 'Unfiled')).toBeHidden();
  await expect(card(page, '.*')).toHaveCount(3);
});

test('a note lands in the chosen folder, and can be moved from the list and the editor', async ({ page, touch }) => {
  await seed(page, WORK);
  await control(page, 'Work').tap();
  await writeNote(page, 'Plan');
  await expect(card(page, 'Plan')).toContainText('Work');

  await chooseFromCardMenu(page, touch, 'Agenda', 'Move to folder');
  await page.getByRole('radio', { name: 'Unfiled' }).tap();
  await expect(card(page, 'Agenda')).toBeHidden();

  await card(page, 'Plan').tap();
  await control(page, 'Folder').tap();
  await control(page, 'New folder').tap();
  await submitName(page, 'Home');
  await control(page, 'Back').tap();
  await control(page, 'Home').tap();
  await expect(card(page, 'Plan')).toContainText('Home');
  await expect(card(page, '.*')).toHaveCount(1);
});
