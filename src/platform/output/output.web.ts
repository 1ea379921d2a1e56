import { FILE_TYPES } from './fileTypes';
import type { Output } from './types';

/** Long enough for the browser to have started the download. */
const LINK_LIFETIME_MS = 60_000;

let printFrame: HTMLIFrameElement | undefined;

function download(blob: Blob, fileName: string) {
  const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: fileName });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFETIME_MS);
}

/** The frame stays until the next print, because some browsers return from `print()` before they have read it. */
async function loadPrintFrame(html: string) {
  printFrame?.remove();
  const frame = document.createElement('iframe');
  printFrame = frame;
  frame.title = 'Print preview';
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await Promise.all(Array.from(frame.contentDocument?.fonts ?? [], (font) => font.load()));
  return frame;
}

export const output: Output = {
  destinations: ['save'],

  async stageFile({ name, type }, chunks) {
    const parts: Blob[] = [];
    for await (const chunk of chunks) parts.push(new Blob([chunk as BlobPart]));
    const blob = new Blob(parts, { type: FILE_TYPES[type].mimeType });
    return {
      async deliver() {
        download(blob, `${name}.${type}`);
        return 'handed-over';
      },
    };
  },

  async stagePdf(name, html) {
    const frame = await loadPrintFrame(html);
    return {
      async deliver() {
        // The print dialog names the PDF after the outer page.
        const { title } = document;
        document.title = name;
        frame.contentWindow?.print();
        document.title = title;
        return 'handed-over';
      },
    };
  },

  // Nothing staged on the web outlives the page.
  clearStaged() {},
};
