import { expect, type Locator, type Page } from '@playwright/test';

export const control = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** A locator's tap waits for this by itself. A raw touch on the spot of the last tap has to ask. */
export const shieldGone = (page: Page) => expect(page.getByTestId('tap-shield')).toBeHidden();

/** Where something lies once it shows and has stopped moving. */
export async function boxOf(target: Locator) {
  let box = null;
  await expect(async () => {
    const element = await target.elementHandle();
    await element.waitForElementState('stable');
    box = await element.boundingBox();
    expect(box).not.toBeNull();
  }).toPass({ intervals: [50], timeout: 30_000 });
  return box;
}
