import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { createTurns } from '@/utils/tasks';

const A4_POINTS = { width: 595, height: 842 };

/** The print module never answers when the system kills its web view. */
const TIMEOUT_MS = 180_000;

const inTurn = createTurns();

function printWithTimeout(html: string, margin: number) {
  const margins = { left: margin, top: margin, right: margin, bottom: margin };
  return new Promise<File>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Printing took too long')), TIMEOUT_MS);
    printToFileAsync({ html, ...A4_POINTS, margins, textZoom: 100 })
      .then(({ uri }) => resolve(new File(uri)))
      .catch(reject)
      .finally(() => clearTimeout(timer));
  });
}

/** One at a time: a cancelled export's print runs on, and each takes a web view. */
export function printToFile(html: string, margin: number) {
  return inTurn(() => printWithTimeout(html, margin));
}
