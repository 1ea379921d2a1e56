import { OPEN_CANVAS, openBoardWith } from './support/board';
import { control } from './support/control';
import { line, ring, type Spot } from './support/paths';
import { openOnPhone } from './support/phoneScreen';
import { readScreen } from './support/pixels';
import { backupText } from './support/seed';
import { expect, test } from './support/test';

const CAMERA = { x: -1000.3, y: 2000.7, zoom: 1.25 };
const through = (spots: Spot[]) =>
  spots.flatMap(({ x, y }) => [CAMERA.x + x / CAMERA.zoom, CAMERA.y + y / CAMERA.zoom]);
const ITEMS = [
  { points: through(ring({ x: 190, y: 330 }, 110)), width: 6 },
  { points: through(line({ x: 60, y: 240 }, { x: 320, y: 430 })), color: '#CC343080', width: 12 },
];
const RECORDS = backupText({ boards: [{ items: ITEMS }] })
  .trim()
  .split('\n')
  .flatMap((record) => JSON.parse(record).item ?? []);

for (const [paper, pixelRatio] of [
  ['light', 2],
  ['dark', 2.625],
] as const) {
  test.describe(`on ${paper} paper at ${pixelRatio}× density`, () => {
    test.use({ colorScheme: paper, deviceScaleFactor: pixelRatio });

    test('the browser shows the pixels that a phone does', async ({ page, touch }) => {
      await openBoardWith(page, ITEMS, { viewX: CAMERA.x, viewY: CAMERA.y, zoom: CAMERA.zoom });
      const phone = await openOnPhone(
        RECORDS,
        { size: page.viewportSize(), pixelRatio, paper, pattern: 'dots' },
        CAMERA,
      );
      let earlier = phone.pixels();

      async function expectAlike(state: string, tolerance = 6, mostStrays = 0) {
        const pixels = phone.pixels();
        const differing = async () =>
          (await readScreen(page)).differences({ pixel: pixels.at }, OPEN_CANVAS, tolerance);
        await expect.poll(differing, state).toBeLessThanOrEqual(mostStrays);
        if (state !== 'at rest') expect(pixels.differences(earlier, 20), state).toBeGreaterThan(1000);
        earlier = pixels;
      }

      async function onBoth(type: 'down' | 'move' | 'up', spot: Spot, finger = 0) {
        phone.touch(type, spot, finger);
        phone.catchUp();
        await (type === 'up' ? touch.up(finger) : touch[type](spot, finger));
      }

      async function slide(from: Spot, to: Spot, finger = 0) {
        for (const [step, spot] of line(from, to, 4).entries()) await onBoth(step ? 'move' : 'down', spot, finger);
        return () => onBoth('up', to, finger);
      }

      await expectAlike('at rest', 3);

      await control(page, 'Highlighter').click();
      phone.session.choose({ tool: 'highlighter' });
      const liftPen = await slide({ x: 40, y: 330 }, { x: 340, y: 330 });
      await expectAlike('wet ink');
      await liftPen();

      await page.keyboard.press('Control+a');
      phone.session.selectAll();
      phone.catchUp();
      await expectAlike('selected');

      const putDown = await slide({ x: 190, y: 300 }, { x: 210, y: 400 });
      await expectAlike('carried');
      await putDown();

      await page.keyboard.press('Escape');
      phone.session.deselect();
      await onBoth('down', { x: 100, y: 560 });
      await slide({ x: 240, y: 560 }, { x: 300, y: 560 }, 1);
      // The browser stretches whichever frame it drew last, so part of an edge can be a pixel off.
      await expectAlike('stretched by a pinch', 160, 800);
    });
  });
}
