import type { Page } from '@playwright/test';
import { control } from './support/control';
import { card, expectLines, expectPlaceKept, scrollTo, topOf } from './support/notes';
import { checkItem, paragraph } from './support/richText';
import { seed } from './support/seed';
import { expect, test } from './support/test';

const search = (page: Page, query: string) =>
  page.getByRole('textbox', { name: 'Search notes and boards' }).fill(query);
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

const highlights = (page: Page) =>
  card(page, '.*')
    .locator('span')
    .evaluateAll((spans) =>
      spans
        .filter((span) => getComputedStyle(span).backgroundColor !== 'rgba(0, 0, 0, 0)')
        .map((span) => span.textContent),
    );

test('a search finds a note and a board text, and opens each', async ({ page }) => {
  const text = { kind: 'text', text: 'Roadmap', x: 40, y: 200, w: 120, h: 34, fontSize: 24 };
  const notes = [{ title: 'Biology', body: [paragraph('Leaves run photosynthesis all day')] }];
  await seed(page, { notes, boards: [{ title: 'Planning', items: [text] }] }, '/search');
  await expect(heading(page, 'Recent notes')).toBeVisible();
  await expect(card(page, '.*')).toHaveCount(2);

  await search(page, 'photo');
  await expect.poll(() => highlights(page)).toEqual(['photo']);
  expect(await topOf(heading(page, 'Notes'))).toBeLessThan(await topOf(card(page, 'Biology')));
  await expect(heading(page, 'Boards')).toBeHidden();
  await card(page, 'Biology').tap();
  await expectLines(page, ['Leaves run photosynthesis all day']);
  await control(page, 'Back').tap();

  await search(page, 'road');
  await expect.poll(() => highlights(page)).toEqual(['Road']);
  expect(await topOf(heading(page, 'Boards'))).toBeLessThan(await topOf(card(page, 'Planning')));
  await expect(heading(page, 'Notes')).toBeHidden();
  await card(page, 'Planning').tap();
  await expect(page.getByLabel(/^Board canvas, 1 item/)).toBeVisible();
  await expect(page).toHaveURL(/board-0\?item=item-0/);
});

test('search ignores order, case and accents in any script, and takes wildcards literally', async ({ page }) => {
  const titles = ['Всеобщая перепись', 'Déclaration universelle', 'snake_case', '100% cotton', '1000 cranes'];
  await seed(page, { notes: titles.map((title) => ({ title })) }, '/search');

  for (const [query, found] of [
    ['всеобщая', 'Всеобщая'],
    ['universelle  declaration', 'Déclaration universelle'],
    ['_', '_'],
    ['100%', '100%'],
  ]) {
    await search(page, query);
    await expect.poll(() => highlights(page)).toEqual(found.split(' '));
    await expect(card(page, '.*')).toHaveCount(1);
  }

  await search(page, 'zebra');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await control(page, 'Clear search').tap();
  await expect(card(page, '.*')).toHaveCount(titles.length);
});

test('matches older than the first hundred can be reached, and keep their place', async ({ page }) => {
  const notes = Array.from({ length: 104 }, (_, index) => ({ title: `Lab ${index}`, updatedAt: 1000 + index }));
  await seed(page, { notes }, '/search');
  await search(page, 'lab');
  await expect(heading(page, 'Notes')).toBeVisible();
  await card(page, 'Lab 103').hover();

  await scrollTo(control(page, 'Show older matches'));
  await expect(card(page, 'Lab 0')).toBeHidden();
  await control(page, 'Show older matches').click();
  await scrollTo(card(page, 'Lab 0'));
  await expect(control(page, 'Show older matches')).toBeHidden();
  await expectPlaceKept(page, 'Lab 1');
});

test('a match deep in a long note opens in view, on a marked line, with no keyboard', async ({ page }) => {
  const filler = (count: number) => Array.from({ length: count }, (_, at) => paragraph('lorem ipsum '.repeat(at % 30)));
  const sentence = `${'dolor sit amet '.repeat(150)}needle ${'dolor sit amet '.repeat(80)}`;
  const body = [...filler(200), paragraph(sentence), ...filler(100), checkItem('Buy thread'), ...filler(100)];
  await seed(page, { notes: [{ title: 'Long', body }] }, '/search');
  const band = page.getByTestId('found-line');

  for (const word of ['needle', 'thread']) {
    await search(page, word);
    await card(page, 'Long').filter({ hasText: word }).tap();
    await expect(band).toBeInViewport();
    const wordTop = () =>
      page.locator('[contenteditable] span', { hasText: word }).evaluate(({ firstChild: text }, found) => {
        const range = new Range();
        range.setStart(text!, text!.textContent!.indexOf(found) + 1);
        return range.getBoundingClientRect().top;
      }, word);
    await expect.poll(async () => (await topOf(band)) - (await wordTop())).toBeCloseTo(0, -1);
    await expect(page.locator('[contenteditable]:focus')).toHaveCount(0);
    expect(page.url()).not.toContain(word);
    await control(page, 'Back').tap();
  }
});

test('each matching text of a board has a card of its own, which opens the board there', async ({ page }) => {
  const days = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
  const items = days.map((day, at) => ({
    kind: 'text',
    text: `deadline ${day}`,
    x: at * 9000,
    y: 0,
    w: 160,
    h: 28,
    fontSize: 20,
  }));
  await seed(page, { boards: [{ title: 'Term', items }] }, '/search');
  await search(page, 'deadline');
  await control(page, 'Show 2 more on this board').tap();
  await expect(card(page, 'Term')).toHaveCount(5);
  for (const at of [0, 4]) {
    await card(page, 'Term').filter({ hasText: days[at] }).tap();
    await expect(page).toHaveURL(new RegExp(`item=item-${at}`));
    await control(page, 'Back').tap();
  }
});
