import { expect, type Page } from '@playwright/test';

export const control = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** A locator's tap waits for this by itself. A raw touch on the spot of the last tap has to ask. */
export const shieldGone = (page: Page) => expect(page.getByTestId('tap-shield')).toBeHidden();
