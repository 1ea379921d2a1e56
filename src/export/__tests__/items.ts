import { packPoints, withBounds } from '@/model';
import { measureText } from '@/render/text';

let count = 0;
const common = () => ({ id: `item-${count}`, z: count++, color: '#26201AFF', width: 4, createdAt: 0 });

export const stroke = (points, more = {}) =>
  withBounds({ ...common(), kind: 'stroke', tool: 'pen', points: packPoints(points), pressures: null, ...more });

export const mark = (x, y, more = {}) => stroke([x, y, x + 60, y + 40], more);

export const shape = (kind, x, y, w, h, more = {}) => withBounds({ ...common(), kind, x, y, w, h, ...more });

export function label(text, x, y, fontSize = 24) {
  const { width, height } = measureText({ text, fontSize });
  return withBounds({ ...common(), kind: 'text', text, fontSize, x, y, w: width, h: height });
}
