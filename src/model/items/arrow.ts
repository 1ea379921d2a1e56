import { connector } from './connector';

const BARB_ANGLE = Math.PI / 6.5;

export const arrow = connector<'arrow'>(({ x, y, w, h, width }) => {
  const size = Math.min(9 + 2.6 * width, Math.hypot(w, h) * 0.6);
  const back = Math.atan2(-h, -w);
  const barb = (angle: number) => [x + w + size * Math.cos(angle), y + h + size * Math.sin(angle)];
  return [[...barb(back - BARB_ANGLE), x + w, y + h, ...barb(back + BARB_ANGLE)]];
});
