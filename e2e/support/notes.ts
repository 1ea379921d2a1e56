import { expect, type Locator, type Page } from '@playwright/test';
import { boxOf, control } from './control';
import type { Touch } from './touch';

export const titleField = (page: Page) => page.getByRole('textbox', { name: 'Title' });
export const noteText = (page: Page) => page.getByRole('textbox', { name: 'Note text' });

/** A card is named by its title, then a comma and its details. */
export const card = (page: Page, title: string) => page.getByRole('button', { name: new RegExp(`^${title}, `) });

export const topOf = async (locator: Locator) => (await boxOf(locator)).y;

export async function startNote(page: Page) {
  await control(page, 'New note').tap();
  await expect(titleField(page)).toBeFocused();
}

export async function writeNote(page: Page, title: string, text = '') {
  await startNote(page);
  await page.keyboard.type(`${title}\n${text}`);
  await control(page, 'Back').tap();
  await expect(card(page, title)).toBeVisible();
}

export async function chooseFromCardMenu(page: Page, touch: Touch, title: string, label: string) {
  await card(page, title).hover();
  const box = await boxOf(card(page, title));
  await touch.down({ x: box.x + box.width / 2, y: box.y + box.height / 2 });
  await expect(page.getByRole('menu')).toBeVisible();
  await touch.up();
  await page.getByRole('menuitem', { name: label, exact: true }).tap();
}

export const scrollTo = (target: Locator) =>
  expect(async () => {
    await target.page().mouse.wheel(0, 20_000);
    await expect(target).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });

/** Opens a note from a long list and comes back. */
export async function expectPlaceKept(page: Page, title: string) {
  await card(page, title).tap({ trial: true });
  const top = await topOf(card(page, title));
  await card(page, title).tap();
  await expect(titleField(page)).toHaveValue(title);
  await expect(card(page, title)).toBeHidden();
  expect(await page.locator('[role=button][aria-label*=","]').count()).toBeLessThan(50);
  await control(page, 'Back').tap();
  await expect.poll(() => topOf(card(page, title))).toBeCloseTo(top, -1);
}

/** The body as it is drawn, a line each: `[x] ` for a box, and `*bold*`, `/italic/`, `_underline_`. */
export function shownLines(page: Page) {
  return page.locator('[contenteditable]').evaluateAll((inputs) =>
    inputs.flatMap((input) => {
      const box = input.parentElement!.parentElement!.querySelector('[role=checkbox]');
      const prefix = box ? (box.getAttribute('aria-checked') === 'true' ? '[x] ' : '[ ] ') : '';
      const marked = (element: Element) => {
        const { fontFamily, textDecorationLine } = getComputedStyle(element);
        const marks = [
          /bold/i.test(fontFamily) && '*',
          /italic/i.test(fontFamily) && '/',
          textDecorationLine === 'underline' && '_',
        ];
        return marks.reduce<string>((text, mark) => (mark ? `${mark}${text}${mark}` : text), element.textContent);
      };
      return Array.from(input.children, (line) => prefix + Array.from(line.children, marked).join(''));
    }),
  );
}

export const expectLines = (page: Page, lines: string[]) => expect.poll(() => shownLines(page)).toEqual(lines);
