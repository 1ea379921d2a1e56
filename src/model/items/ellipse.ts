import { closedShape } from './closedShape';

const MOST_SIDES = 4096;

export const ellipse = closedShape<'ellipse'>({
  labelRoom: { across: 0.85, down: 0.62 },
  loop({ x, y, w, h }, tolerance) {
    const radius = Math.max(Math.abs(w), Math.abs(h)) / 2;
    const sides = Math.min(MOST_SIDES, 4 * Math.max(2, Math.ceil(0.6 * Math.sqrt(radius / tolerance))));
    const points: number[] = [];
    for (let side = 0; side <= sides; side++) {
      const angle = (side / sides) * 2 * Math.PI;
      points.push(x + (w / 2) * (1 + Math.cos(angle)), y + (h / 2) * (1 + Math.sin(angle)));
    }
    return points;
  },
});
