import { control } from './support/control';
import { startNote, titleField, writeNote } from './support/notes';
import { seed } from './support/seed';
import { expect, test } from './support/test';

async function setQuota(page, origin, quotaSize) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
}

test('a link to nowhere offers a way back', async ({ page }) => {
  await page.goto('/no/such/page');
  await control(page, 'Go to notes').tap();
  await expect(page.getByText('No notes yet')).toBeVisible();
});

test('a render error keeps the last edit and offers a way back', async ({ page, touch, problems }) => {
  problems.allow(/Broken clock/);
  await seed(page, { boards: [{ title: 'Plan' }] }, '/boards');
  await expect(control(page, /^Plan,/)).toBeVisible();
  await touch.longPress({ x: 90, y: 180 });
  await page.getByRole('menuitem', { name: 'Rename' }).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Roadmap');
  // From here on a tile cannot show its date.
  await page.evaluate(() => {
    // eslint-disable-next-line no-extend-native -- the fault under test
    Date.prototype.toDateString = () => {
      throw new Error('Broken clock');
    };
  });
  await control(page, 'Save').tap();

  await expect(page.getByText('Something went wrong')).toBeVisible();
  await control(page, 'Go to notes').tap();
  await expect(page.getByText('No notes yet')).toBeVisible();
  await page.goto('/boards');
  await expect(control(page, /^Roadmap,/)).toBeVisible();
});

test('a first launch that had no room does not spoil the next', async ({ device, origin, problems }) => {
  problems.allow(/quota|cannot create file/i);
  const cramped = await device.launch('about:blank');
  await setQuota(cramped, origin, 3000);
  await cramped.goto('/');
  await expect(cramped.getByText("Couldn't open your notebook")).toBeVisible();

  const page = await device.launch();
  await writeNote(page, 'Room at last');
});

test('leaving the page asks first while edits cannot be saved, and only then', async ({ device, origin }) => {
  await expect((await device.launch()).getByText('No notes yet')).toBeVisible();
  const page = await device.launch('about:blank');
  await setQuota(page, origin, 1);
  await page.goto('/');
  await startNote(page);
  await page.keyboard.type('Unsaved\n');
  await page.keyboard.insertText('word '.repeat(20_000));
  await expect(page.getByText("Couldn't save")).toBeVisible();
  const asking = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asking).dismiss();
  await expect(titleField(page)).toHaveValue('Unsaved');

  const roomy = await device.launch();
  await writeNote(roomy, 'Saved');
  roomy.on('dialog', (dialog) => dialog.dismiss());
  await Promise.all([roomy.waitForEvent('load'), roomy.evaluate('location.reload()')]);
});
