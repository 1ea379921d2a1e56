import { expectItems } from './support/board';
import { control } from './support/control';
import { expect, test } from './support/test';

const UPRIGHT = { size: { width: 390, height: 844 }, insets: { top: 59, bottom: 34, left: 0, right: 0 } };
const SIDEWAYS = { size: { width: 844, height: 390 }, insets: { top: 0, bottom: 21, left: 59, right: 59 } };

test('controls keep clear of the status bar, the home bar and the notch', async ({ page, context }) => {
  const browser = await context.newCDPSession(page);

  async function expectClear({ size, insets }) {
    await page.setViewportSize(size);
    await browser.send('Emulation.setSafeAreaInsetsOverride', { insets });
    const covered = (controls, { top, bottom, left, right }) =>
      controls
        .filter((element) => {
          const box = element.getBoundingClientRect();
          return (
            box.top < top || box.left < left || box.bottom > innerHeight - bottom || box.right > innerWidth - right
          );
        })
        .map((element) => element.ariaLabel ?? element.textContent);
    await expect
      .poll(() => page.getByRole('button').or(page.getByRole('tab')).evaluateAll(covered, insets))
      .toEqual([]);
  }

  await page.goto('/boards');
  await expect(control(page, 'New board')).toBeVisible();
  await expectClear(SIDEWAYS);
  await expectClear(UPRIGHT);
  await control(page, 'New board').tap();
  await expectItems(page, 0);
  await expectClear(UPRIGHT);
  await expectClear(SIDEWAYS);
});
