import { expectItems, openNewBoard } from './support/board';
import { boxOf, control } from './support/control';
import { line } from './support/paths';
import { around, like, readScreen } from './support/pixels';
import { expect, test } from './support/test';

test.use({ viewport: { width: 360, height: 640 } });

test('an eight-node flow chart takes under 25 taps and drags, and moving a node takes two', async ({ page, touch }) => {
  const field = page.getByRole('textbox', { name: 'Board text' });
  let actions = 0;

  async function act(action) {
    await expect(page.getByTestId('tap-shield')).toBeHidden();
    await action();
    actions++;
  }
  const press = (name) => act(() => control(page, name).tap());

  async function write(text) {
    await expect(field).toBeFocused();
    await expect(field).toHaveValue('');
    await page.keyboard.type(text);
  }

  /** From the buttons on the free sides of the shape that is being labelled. */
  async function nodeBox() {
    const [below, right] = await Promise.all(
      ['below', 'right'].map((side) => boxOf(control(page, `Add shape ${side}`))),
    );
    const [x, y] = [below.x + 24, right.y + 24];
    return { x, y, top: 2 * y - (below.y - 9), left: 2 * x - (right.x - 9) };
  }

  async function add(side, text, kind?) {
    await press(`Add shape ${side}`);
    if (kind) await press(kind);
    await write(text);
    await expect.poll(async () => (await nodeBox()).y).toBeLessThan(500);
    await expect.poll(async () => (await nodeBox()).x).toBeLessThan(264);
  }

  await openNewBoard(page);
  await press('Shape');
  await act(() => touch.stroke(line({ x: 50, y: 110 }, { x: 150, y: 156 })));
  await act(() => touch.tap({ x: 100, y: 133 }));
  await write('Wake up');
  await add('below', 'Look out');
  await add('below', 'Rain?', 'Diamond');
  await add('right', 'Walk', 'Rectangle');
  const walk = await nodeBox();
  await act(() => touch.tap({ x: walk.left - 34, y: walk.y }));
  await write('no');
  await act(() => touch.tap({ x: walk.left - 118, y: walk.y }));
  await expect(field).toHaveValue('Rain?');
  await add('below', 'Take a coat', 'Rectangle');
  const coat = await nodeBox();
  await act(() => touch.tap({ x: coat.x, y: coat.top - 34 }));
  await write('yes');
  await act(() => touch.tap(coat));
  await expect(field).toHaveValue('Take a coat');
  await add('below', 'Bus');
  await add('below', 'Read');
  await add('right', 'School', 'Ellipse');
  const school = await nodeBox();
  await press('Done');
  await expectItems(page, 15);
  expect(actions).toBeLessThanOrEqual(25);

  await control(page, 'Select').tap();
  const held = { x: school.x, y: school.y - 20 };
  await touch.tap(held);
  await expect(page.getByText('1 selected')).toBeVisible();
  await touch.down(held);
  await touch.move({ x: held.x, y: held.y - 168 });
  const inkAt = async (spot) => (await readScreen(page)).count(like('#26201A', 60), around(spot, 4));
  await expect.poll(() => inkAt({ x: school.x - 84, y: school.y - 84 })).toBeGreaterThan(10);
  await expect.poll(() => inkAt({ x: school.x - 84, y: school.y })).toBe(0);
  await touch.up();

  await control(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Search' }).tap();
  await page.getByLabel('Search notes and boards').fill('coat');
  await expect(page.getByRole('button', { name: /^Board/ })).toContainText('Take a coat');
});
