import { expect, type Page } from '@playwright/test';
import { control } from './control';

export const expectThumbnails = (page: Page, count: number) =>
  expect(page.locator('img[src^="blob:"]')).toHaveCount(count);

/** From the boards list. */
export async function removeBoard(page: Page, title: RegExp) {
  await control(page, title).click({ button: 'right' });
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await control(page, 'Delete').click();
}

export async function openRecentlyDeleted(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await control(page, 'Recently deleted').click();
}

/** Goes as far as the question. The function that it gives confirms. */
export async function readyToEmpty(page: Page) {
  await control(page, 'Empty').click();
  const confirm = page.getByRole('dialog').getByRole('button', { name: 'Delete for good' });
  await confirm.click({ trial: true });
  return () => confirm.click({ force: true });
}
