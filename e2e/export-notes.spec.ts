import { choose, openExport, printPdf, saveFile, savePng } from './support/exports';
import { unlike } from './support/pixels';
import { seed } from './support/seed';
import { expect, test } from './support/test';

const span = (text: string, marks = {}) => ({ text, bold: false, italic: false, underline: false, ...marks });
const paragraph = (...spans: object[]) => ({ type: 'paragraph', checked: false, spans });
const check = (text: string, checked: boolean) => ({ type: 'check', checked, spans: [span(text)] });

test('a note prints as real text with its formatting and checklist, and leaves as a text file', async ({ page }) => {
  const body = [
    paragraph(span('Light drives '), span('photosynthesis', { bold: true, italic: true, underline: true })),
    paragraph(span('<script>alert(1)</script> & more')),
    check('Read', true),
    check('Write', false),
    paragraph(span('План αβω 한국어')),
    ...Array.from({ length: 80 }, () => paragraph()),
  ];
  await seed(page, { notes: [{ title: 'Lab <b>', body }] }, '/note/note-0');
  await openExport(page, 'Export PDF');
  await expect(page.getByText('About 1 page, A4')).toBeVisible();
  const { texts, html } = await printPdf(page);

  expect(texts).toHaveLength(1);
  for (const text of [
    /^Lab <b>/,
    /photosynthesis/,
    /<script>alert\(1\)<\/script> & more/,
    /☑\W*Read/,
    /☐\W*Write/,
    /План αβω 한국어/,
  ]) {
    expect(texts[0]).toMatch(text);
  }
  expect(html).toContain('<u><i><b>photosynthesis</b></i></u>');

  await openExport(page, 'Share');
  await choose(page, 'Text');
  const { name, bytes } = await saveFile(page);
  expect(name).toBe('Lab b.txt');
  expect(bytes.toString()).toMatch(/^Lab <b>\n\nLight drives photosynthesis\n.*\n☑ Read\n☐ Write\nПлан αβω 한국어\n$/);
});

test('a long note flows over pages and loses no line', async ({ page }) => {
  const lines = Array.from({ length: 110 }, (_, index) => `Line ${index}.`);
  await seed(page, { notes: [{ body: lines.map((text) => paragraph(span(text))) }] }, '/note/note-0');
  await openExport(page, 'Export PDF');
  await expect(page.getByText('About 3 pages, A4')).toBeVisible();
  const { texts } = await printPdf(page);
  expect(texts).toHaveLength(3);
  expect(texts.join('\n').split('\n')).toEqual(lines);
});

test('a note exports as a PNG at each scale, with its formatting and ticks', async ({ page }) => {
  const styles = [{}, { bold: true }, { underline: true }];
  const body = [...styles.map((marks) => paragraph(span('minimum', marks))), check('same', false), check('same', true)];
  await seed(page, { notes: [{ body }] }, '/note/note-0');

  for (const scale of [1, 3]) {
    await openExport(page, 'Export PDF');
    await choose(page, 'PNG', `${scale}×`);
    const png = await savePng(page);
    expect(png.height).toBe((5 * 24 + 64) * scale);
    const [plain, bold, underlined, open, ticked] = body.map((_, row) =>
      png.count(unlike('#FFFFFF'), { x: 0, y: (32 + 24 * row) * scale, width: png.width, height: 24 * scale }),
    );
    expect(plain).toBeGreaterThan(100 * scale);
    expect(Math.min(bold, underlined)).toBeGreaterThan(plain * 1.1);
    expect(ticked).toBeGreaterThan(open + 8 * scale);
  }
});

test('an empty note has nothing to export', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'New note' }).click();
  await openExport(page, 'Export PDF');
  await expect(page.getByText('Nothing to export')).toBeVisible();
});
