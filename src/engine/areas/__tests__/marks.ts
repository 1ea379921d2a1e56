import { packPoints } from '@/model';
import { makeItem } from '@/model/__tests__/makeItem';

let made = 0;
const item = (fields) =>
  makeItem({ id: `mark-${made}`, z: made, createdAt: made++, color: '#000000FF', width: 4, ...fields });

export const line = (...points) => item({ kind: 'stroke', tool: 'pen', points: packPoints(points) });
export const figure = (kind, x, y, w, h, more = {}) => item({ kind, x, y, w, h, ...more });
export const dot = (x, y) => line(x, y);

/** A row of zigzags, each the size of a letter. */
export const word = (x, y, letters = 5) =>
  Array.from({ length: letters }, (_, i) => line(x + 20 * i, y, x + 20 * i + 8, y + 24, x + 20 * i + 16, y));
