import { closedShape } from './closedShape';

export const diamond = closedShape<'diamond'>({
  labelRoom: { across: 0.65, down: 0.42 },
  loop: ({ x, y, w, h }) => [x + w / 2, y, x + w, y + h / 2, x + w / 2, y + h, x, y + h / 2, x + w / 2, y],
});
