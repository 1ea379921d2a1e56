import type { Page } from '@playwright/test';

export const control = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
