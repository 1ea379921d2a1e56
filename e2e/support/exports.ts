import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { readPng } from './pixels';

export const saveButton = (page: Page) => page.getByRole('button', { name: 'Save to files' });

/** From an open board or note. */
export async function openExport(page: Page, row: 'Export PNG' | 'Export PDF' | 'Share') {
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('menuitem', { name: row }).click();
}

export async function choose(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('radio', { name, exact: true }).click();
}

/** Saves from the open sheet and reads the download. */
export async function saveFile(page: Page) {
  const started = page.waitForEvent('download', { timeout: 100_000 });
  await saveButton(page).click();
  const download = await started;
  await expect(page.getByRole('dialog', { name: 'Export' })).toBeHidden();
  return { bytes: await readFile(await download.path()), name: download.suggestedFilename() };
}

export async function savePng(page: Page) {
  const file = await saveFile(page);
  return { ...readPng(file.bytes), ...file };
}

/** Runs `use` on a page of the app's origin that holds only `html`, out of the service worker's reach. */
async function onBarePage<Result>(page: Page, html: string, use: (bare: Page) => Promise<Result>) {
  const bare = await page.context().browser()!.newPage({ serviceWorkers: 'block' });
  try {
    await bare.route('**/bare', (route) => route.fulfill({ contentType: 'text/html', body: html }));
    await bare.goto(new URL('/bare', page.url()).href);
    return await use(bare);
  } finally {
    await bare.close();
  }
}

const fromDataUri = (uri: string) => readPng(Buffer.from(uri.split(',')[1], 'base64'));

/** As Chromium draws it. */
export async function drawSvg(page: Page, bytes: Buffer) {
  const html = `<img src="data:image/svg+xml;base64,${bytes.toString('base64')}">`;
  const uri = await onBarePage(page, html, (bare) =>
    bare.locator('img').evaluate((image: HTMLImageElement) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: image.width, height: image.height });
      canvas.getContext('2d')!.drawImage(image, 0, 0);
      return canvas.toDataURL();
    }),
  );
  return fromDataUri(uri);
}

/** Each page as pdf.js draws it, at 96 dpi. */
export async function drawPdf(page: Page, bytes: Buffer) {
  const library = path.join(__dirname, '../../node_modules/unpdf/dist');
  const uris = await onBarePage(page, '', async (bare) => {
    await bare.route('**/*.mjs', (route) =>
      route.fulfill({ path: path.join(library, path.basename(route.request().url())) }),
    );
    const pdfjs = await bare.evaluateHandle<typeof import('unpdf/pdfjs')>("import('/pdfjs.mjs')");
    return pdfjs.evaluate(async ({ getDocument }, base64) => {
      const pdf = await getDocument({ data: atob(base64) }).promise;
      const drawn = [];
      for (let number = 1; number <= pdf.numPages; number++) {
        const sheet = await pdf.getPage(number);
        const viewport = sheet.getViewport({ scale: 96 / 72 });
        const canvas = Object.assign(document.createElement('canvas'), {
          width: viewport.width,
          height: viewport.height,
        });
        await sheet.render({ canvas, viewport }).promise;
        drawn.push(canvas.toDataURL());
      }
      return drawn;
    }, bytes.toString('base64'));
  });
  return uris.map(fromDataUri);
}

/** Each page's text, as pdf.js extracts it. */
export async function textsOf(bytes: Buffer) {
  const { extractText } = await import('unpdf');
  return (await extractText(new Uint8Array(bytes))).text;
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

/** Saves a note's PDF from the open sheet, prints the same HTML with Chromium and reads the result. */
export async function printPdf(page: Page) {
  const { html, name } = await catchPrint(page);
  const bytes = await onBarePage(page, html, async (bare) => {
    await bare.evaluate(() => document.fonts.ready);
    return bare.pdf({ preferCSSPageSize: true });
  });
  return { name, html, texts: await textsOf(bytes) };
}
