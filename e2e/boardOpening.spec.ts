import { expectItems, inkIn, reopenBoard } from './support/board';
import { control } from './support/control';
import { line } from './support/paths';
import { seed } from './support/seed';
import { expect, test } from './support/test';

const ITEMS = 5200;
const STORED_INK = { x: 0, y: 190, width: 390, height: 40 };
const NEW_INK = { x: 0, y: 380, width: 390, height: 40 };

/** Keeps the query for all of a board's rows from the database until the page hears `read-on`. */
function holdBackReading() {
  const allowed = new Promise((resolve) => addEventListener('read-on', resolve));
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message) {
    const send = () => postMessage.call(this, message);
    if (/AND true ORDER BY id/.test(message.data?.source)) void allowed.then(send);
    else send();
  };
}

test('a large board shows its view and takes a stroke while the rest is still being read', async ({ page, touch }) => {
  const items = Array.from({ length: ITEMS }, (_, index) => ({ points: [20 * index, 200, 20 * index + 9, 220] }));
  await seed(page, { boards: [{ items }] });
  const holding = await page.addInitScript(holdBackReading);
  await page.goto('/board/board-0');

  await expect.poll(() => inkIn(page, STORED_INK)).toBeGreaterThan(100);
  await touch.stroke(line({ x: 60, y: 400 }, { x: 300, y: 400 }));
  await expect.poll(() => inkIn(page, NEW_INK)).toBeGreaterThan(100);
  await expect(page.getByRole('progressbar', { name: 'Opening the board' })).toBeVisible();
  await expect(control(page, 'Fit')).toBeHidden();

  await page.evaluate(() => dispatchEvent(new Event('read-on')));
  await expectItems(page, ITEMS + 1);
  await holding.dispose();
  await reopenBoard(page, ITEMS + 1);
});
