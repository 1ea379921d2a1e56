import { AxeBuilder } from '@axe-core/playwright';
import { control } from './support/control';
import { caughtUp } from './support/pixels';
import { seed } from './support/seed';
import { expect, test } from './support/test';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// A card is named by its title and a summary, not by every word on it.
const WHOLE_TEXT_IN_NAME = 'label-content-name-mismatch';
const TARGETS = '[role=button],[role=tab],[role=radio],[role^=menuitem],[role=checkbox],[role=slider],input';

const block = (type, text) => ({
  type,
  checked: false,
  spans: [{ text, bold: false, italic: false, underline: false }],
});
const NOTEBOOK = {
  folders: [{ name: 'Biology' }],
  notes: [
    { title: 'Lab', folderId: 'folder-0', pinned: true, pinnedAt: 1, body: [block('paragraph', 'Plan the lab')] },
    { title: 'Shopping', body: [block('check', 'Lemons')] },
  ],
  boards: [{ title: 'Plan', items: [{ points: [60, 200, 180, 260, 300, 220] }] }],
};

const BOARD_MENU = ['Export PNG', 'Export PDF', 'Paper', 'Gestures', 'Overview', 'Earlier versions'];

/** Each stop is a route, then the controls to press. After every press the page is checked, and then Escape closes. */
const TOUR: [route: string, ...presses: (string | RegExp)[][]][] = [
  ['/'],
  ['/folders', ['New folder']],
  ['/note/note-1', ['More options', 'Export PDF'], [/^Folder/], ['More options', 'Delete']],
  ['/boards'],
  [
    '/board/board-0',
    ['Colour'],
    ['Width', 'Eraser', 'Shape', 'Select', 'Pen'],
    ...BOARD_MENU.map((row) => ['More options', row]),
  ],
  ['/search'],
  ['/settings', [/^Theme/], [/^Pen colour/], [/^Pen width/]],
  ['/deleted'],
  ['/nowhere'],
];

async function problemsOn(page) {
  // Contrast and size mean nothing halfway through a slide.
  await caughtUp(page);
  await page.waitForTimeout(400);
  await caughtUp(page);
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_AA).disableRules(WHOLE_TEXT_IN_NAME).analyze();
  const small = await page
    .locator(TARGETS)
    .evaluateAll((targets) =>
      targets
        .filter(({ offsetWidth, offsetHeight }) => offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 48)
        .map((target) => `under 48 dp: ${target.ariaLabel ?? target.textContent}`),
    );
  return [...violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`)), ...small];
}

test.describe.configure({ mode: 'parallel' });

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every screen, menu and sheet meets WCAG AA with 48 dp targets, in ${colorScheme}`, async ({ page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 360, height: 640 });
    await seed(page, NOTEBOOK);
    for (const [route, ...paths] of TOUR) {
      await page.goto(route);
      await expect(page.getByRole('button').first()).toBeVisible();
      expect.soft(await problemsOn(page), route).toEqual([]);
      const checked = new Set();
      for (const path of paths) {
        for (const name of path) {
          await control(page, name).or(page.getByRole('menuitem', { name })).tap();
          if (!checked.has(name)) expect.soft(await problemsOn(page), `${route} ${name}`).toEqual([]);
          checked.add(name);
        }
        await page.keyboard.press('Escape');
        await expect(page.getByRole('dialog')).toBeHidden();
      }
    }
  });
}

test('long-press menus and the backup’s dialog meet WCAG AA with 48 dp targets', async ({ page }) => {
  await seed(page, NOTEBOOK);
  for (const [route, title] of [
    ['/', /^Shopping, /],
    ['/boards', /^Plan, /],
  ] as const) {
    await page.goto(route);
    await control(page, title).click({ button: 'right' });
    await expect(page.getByRole('menu')).toBeVisible();
    expect.soft(await problemsOn(page), route).toEqual([]);
  }
  await page.goto('/settings');
  await control(page, 'Back up to a file').tap();
  await expect(page.getByRole('dialog', { name: 'Backup made' })).toBeVisible();
  expect(await problemsOn(page)).toEqual([]);
});

test('the keyboard stays inside a sheet and returns to its opener', async ({ page }) => {
  await page.goto('/settings');
  await control(page, /^Theme/).press('Enter');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeInViewport();
  for (const name of ['System', 'Light', 'Dark', 'System']) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('radio', { name })).toBeFocused();
  }
  await page.keyboard.press('Escape');
  await expect(control(page, /^Theme/)).toBeFocused();
});

test('with reduced motion a menu is never seen part grown', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await seed(page, NOTEBOOK, '/note/note-0');
  const widths = await control(page, 'More options').evaluate(async (button: HTMLElement) => {
    const seen = new Set();
    button.click();
    for (let frame = 0; frame < 30; frame++) {
      await new Promise(requestAnimationFrame);
      const menu = document.querySelector('[role=menu]');
      if (menu?.checkVisibility({ opacityProperty: true })) seen.add(menu.getBoundingClientRect().width);
    }
    return [...seen];
  });
  expect(widths).toHaveLength(1);
});
