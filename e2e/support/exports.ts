import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { readPng } from './pixels';

export const saveButton = (page: Page) => page.getByRole('button', { name: 'Save to files' });

/** From an open board or note. */
export async function openExport(page: Page, row: 'Export PNG' | 'Export PDF') {
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('menuitem', { name: row }).click();
}

export async function choose(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('radio', { name, exact: true }).click();
}

/** Saves from the open sheet and decodes the download. */
export async function savePng(page: Page) {
  const started = page.waitForEvent('download', { timeout: 100_000 });
  await saveButton(page).click();
  const download = await started;
  await expect(saveButton(page)).toBeHidden();
  const bytes = await readFile(await download.path());
  return { ...readPng(bytes), bytes, name: download.suggestedFilename() };
}

/** A headless browser has no print dialog, so the document that the app sends to it is caught on the way. */
async function catchPrint(page: Page) {
  const printed = await page.evaluateHandle(() => {
    const caught = { html: '', name: '' };
    Object.defineProperty(HTMLIFrameElement.prototype, 'contentWindow', {
      configurable: true,
      get() {
        return { print: () => Object.assign(caught, { html: this.srcdoc, name: document.title }) };
      },
    });
    return caught;
  });
  await saveButton(page).click();
  await page.waitForFunction((caught) => caught.html !== '', printed, { timeout: 100_000 });
  await expect(saveButton(page)).toBeHidden();
  return printed.jsonValue();
}

async function printWithChromium(page: Page, html: string) {
  const sheet = await page.context().newPage();
  await sheet.route('**/printed', (route) => route.fulfill({ contentType: 'text/html', body: html }));
  await sheet.goto('/printed');
  await sheet.evaluate(() => document.fonts.ready);
  const bytes = await sheet.pdf({ preferCSSPageSize: true });
  await sheet.close();
  return bytes;
}

type RawImage = { data: Uint8ClampedArray; width: number; height: number };

function toPixels({ data, width, height }: RawImage) {
  const channels = data.length / (width * height);
  const png = new PNG({ width, height });
  png.data.fill(255);
  for (let pixel = 0; pixel < width * height; pixel++) {
    for (let channel = 0; channel < 3; channel++)
      png.data[4 * pixel + channel] = data[channels * pixel + (channel % channels)];
  }
  return readPng(PNG.sync.write(png, { filterType: 0, deflateLevel: 1 }));
}

/** Saves from the open sheet, prints the same HTML with Chromium and reads the PDF. */
export async function savePdf(page: Page) {
  const { html, name } = await catchPrint(page);
  const bytes = await printWithChromium(page, html);
  const { extractImages, extractText, getDocumentProxy } = await import('unpdf');
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const [, , width, height] = (await pdf.getPage(1)).view;
  return {
    name,
    html,
    bytes,
    paperSize: { width, height },
    texts: (await extractText(pdf)).text,
    /** The largest image on each page. */
    async images() {
      const pictures = [];
      for (let number = 1; number <= pdf.numPages; number++) {
        const [largest] = (await extractImages(pdf, number)).sort((a, b) => b.data.length - a.data.length);
        pictures.push(toPixels(largest));
      }
      return pictures;
    },
  };
}
