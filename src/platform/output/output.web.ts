import { FILE_TYPES } from './fileTypes';
import type { Delivery, FileName, Output } from './types';

/** Long enough for the browser to have started the download. */
const LINK_LIFETIME_MS = 60_000;

let printFrame: HTMLIFrameElement | undefined;

const fileOf = ({ name, type }: FileName, parts: BlobPart[]) =>
  new File(parts, `${name}.${type}`, { type: FILE_TYPES[type].mimeType });

function download(file: File): Delivery {
  const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(file), download: file.name });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFETIME_MS);
  return 'handed-over';
}

/** Browsers refuse once the tap is a few seconds old, so after a long export it takes another. */
async function share(file: File): Promise<Delivery> {
  try {
    await navigator.share({ files: [file] });
    return 'handed-over';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'dismissed';
    throw error;
  }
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
  await Promise.allSettled(Array.from(frame.contentDocument?.fonts ?? [], (font) => font.load()));
  return frame;
}

export const output: Output = {
  destinationsFor: (type) =>
    navigator.canShare?.({ files: [fileOf({ name: 'file', type }, [])] }) ? ['save', 'share'] : ['save'],

  async stageFile(name, chunks) {
    const parts: Blob[] = [];
    for await (const chunk of chunks) parts.push(new Blob([chunk as BlobPart]));
    const file = fileOf(name, parts);
    return { deliver: async (destination) => (destination === 'share' ? share(file) : download(file)) };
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

  clearStaged() {
    printFrame?.remove();
    printFrame = undefined;
  },
};
