import type { Page } from '@playwright/test';
import { createRandom } from '../bench/boards/random.js';
import { line } from './support/paths';
import { checkItem, paragraph } from './support/richText';
import { seed } from './support/seed';
import { expect, test } from './support/test';
import type { Touch } from './support/touch';

const STEPS = Number(process.env.MONKEY_STEPS ?? 500);
const WALKS = 4;
const SEED = Number(process.env.TEST_SEED ?? 1);
const STEPS_PER_VISIT = 50;

const SCREENS = ['/', '/note', '/folders', '/boards', '/board', '/search', '/settings'];
const KEYS = ['Enter', 'Backspace', 'Delete', 'Escape', 'Tab', 'ArrowUp', 'ArrowDown', 'Home', 'Shift+ArrowLeft'];
const SHORTCUTS = ['Control+a', 'Control+b', 'Control+z', 'Control+Shift+z', 'Control+x', 'Control+v'];
const TEXTS = [
  'a',
  'plan ',
  'Ärzte',
  '漢字',
  '👩‍👩‍👧',
  'مرحبا',
  '100%_',
  '<b>&',
  'one\ntwo',
  '#CC3430',
  'long '.repeat(60),
];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
  { width: 844, height: 390 },
];
const FAILURE_TEXT = /Something went wrong|Couldn't|can't be read/;

const RECORDS = {
  folders: [{ name: 'Work' }, { name: 'Home' }],
  notes: Array.from({ length: 8 }, (_, index) => ({
    title: `Plan ${index}`,
    folderId: `folder-${index % 2}`,
    body: [paragraph('A first line'), checkItem('to do'), checkItem('done', true)],
  })),
  boards: Array.from({ length: 4 }, (_, index) => ({
    title: `Plan ${index}`,
    items: [
      { id: `stroke-${index}`, points: [60, 200, 150, 260, 300, 220] },
      { id: `rect-${index}`, kind: 'rect', x: 80, y: 300, w: 160, h: 100 },
      { id: `text-${index}`, kind: 'text', text: 'A plan', x: 90, y: 440, w: 80, h: 34, fontSize: 24 },
    ],
  })),
};

/** The middle of each control that a finger could reach now. */
const reachableControls = (page: Page) =>
  page.evaluate(() =>
    Array.from(document.querySelectorAll('[role], button, input, textarea')).flatMap((control) => {
      if (control.matches('[role=heading], [role=toolbar], [role=tablist], [role=dialog], [role=menu]')) return [];
      const { left, top, width, height } = control.getBoundingClientRect();
      const spot = { x: left + width / 2, y: top + height / 2 };
      const name = control.getAttribute('aria-label') ?? control.textContent;
      return control.contains(document.elementFromPoint(spot.x, spot.y)) ? [{ spot, name: name.slice(0, 30) }] : [];
    }),
  );

/** Each action tells what it did, and is listed as many times as its weight. */
function createActions(page: Page, touch: Touch, random: () => number) {
  const pick = <Choice>(choices: Choice[]) => choices[Math.floor(random() * choices.length)];
  const anywhere = (margin = 30) => {
    const { width, height } = page.viewportSize()!;
    return { x: margin + random() * (width - 2 * margin), y: margin + random() * (height - 2 * margin) };
  };
  const anyControl = async () => pick(await reachableControls(page)) ?? { spot: anywhere(), name: 'nothing' };
  const told = async <Input>(name: string, input: Input, act: (input: Input) => Promise<unknown>) => {
    await act(input);
    return `${name} ${JSON.stringify(input)}`;
  };

  const weighted: [number, () => Promise<string>][] = [
    [40, async () => told('tap', await anyControl(), ({ spot }) => touch.tap(spot))],
    [3, async () => told('hold', await anyControl(), ({ spot }) => touch.longPress(spot))],
    [8, () => told('tap', anywhere(), touch.tap)],
    [2, () => told('two-finger tap', [anywhere(), anywhere()], (spots) => touch.tap(...spots))],
    [13, () => told('drag', [anywhere(), anywhere()], ([from, to]) => touch.stroke(line(from, to, 5)))],
    [4, () => told('pinch', anywhere(120), (at) => touch.pinch(at, 100, 20 + random() * 200, { steps: 4, holdMs: 0 }))],
    [2, () => told('cancelled touch', anywhere(), (spot) => touch.down(spot).then(touch.cancel))],
    [13, () => told('type', pick(TEXTS), (text) => page.keyboard.insertText(text))],
    [14, () => told('press', pick([...KEYS, ...SHORTCUTS]), (key) => page.keyboard.press(key))],
    [1, () => told('resize', pick(VIEWPORTS), (size) => page.setViewportSize(size))],
  ];
  const actions = weighted.flatMap(([weight, action]) => Array.from({ length: weight }, () => action));
  return () => pick(actions)();
}

/** A Back that the last tap set off aborts a navigation which starts before it ends. */
const load = (page: Page, route: string) => expect(() => page.goto(route)).toPass({ timeout: 15_000 });

/** Random taps leave an editor quickly, so each screen is also opened in turn. */
async function visit(page: Page, screen: string) {
  const editor = { '/note': ['/', 'New note'], '/board': ['/boards', 'New board'] }[screen];
  await load(page, editor?.[0] ?? screen);
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
  if (editor) await page.getByRole('button', { name: editor[1] }).tap();
}

test.describe.configure({ mode: 'parallel' });

for (let walk = 0; walk < WALKS; walk++) {
  test(`${STEPS} random taps, gestures and keys over all screens end with no error, with seed ${SEED + walk}`, async ({
    page,
    touch,
    problems,
  }) => {
    test.setTimeout(60_000 + STEPS * 600);
    await seed(page, RECORDS);
    page.on('filechooser', (chooser) => chooser.setFiles([]).catch(() => {}));
    const act = createActions(page, touch, createRandom(SEED + walk));
    const seen = new Set<string>();
    const trail: string[] = [];

    try {
      for (let step = 0; step < STEPS; step++) {
        if (step % STEPS_PER_VISIT === 0) await visit(page, SCREENS[(step / STEPS_PER_VISIT) % SCREENS.length]);
        const screen = `/${new URL(page.url()).pathname.split('/')[1]}`;
        seen.add(screen);
        trail.push(`${step} ${screen} ${await act()}`);

        const failure = FAILURE_TEXT.exec(await page.evaluate(() => document.body.innerText)) ?? [];
        expect([...problems.unexpected(), ...failure]).toEqual([]);
      }
    } catch (cause) {
      throw new Error(`Failed after:\n${trail.slice(-12).join('\n')}`, { cause });
    }

    expect([...seen]).toEqual(expect.arrayContaining(SCREENS));
    await load(page, '/search');
    await expect(page.getByText(/^(Recent notes|Recent boards|Nothing here yet)$/).first()).toBeVisible();
  });
}
