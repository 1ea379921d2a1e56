import { kindOf, packPoints } from '@/model';
import { makeItem } from '@/model/__tests__/makeItem';
import { measureText } from '@/render/text';

let count = 0;
const common = () => ({ id: `item-${count}`, z: count++, color: '#26201AFF', width: 4, createdAt: 0 });

export const stroke = (points, more = {}) =>
  makeItem({ ...common(), kind: 'stroke', tool: 'pen', points: packPoints(points), pressures: null, ...more });

export const mark = (x, y, more = {}) => stroke([x, y, x + 60, y + 40], more);

export const shape = (kind, x, y, w, h, more = {}) => makeItem({ ...common(), kind, x, y, w, h, ...more });

export function label(text, x, y, fontSize = 20) {
  const { width, height } = measureText({ text, fontSize, wrap: 24 });
  return makeItem({ ...common(), kind: 'text', text, fontSize, x, y, w: width, h: height });
}

export function labelled(item, text) {
  const { opened, write } = kindOf(item).writing;
  return write(opened(item, 20), text, measureText);
}

/** Runs sliced work to its end at once. */
export function finish(work) {
  for (let step = work.next(); ; step = work.next()) if (step.done) return step.value;
}
