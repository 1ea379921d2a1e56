import { boundsOfFrame, loopAround } from '@/utils/geometry';
import { closedShape } from './closedShape';

export const rect = closedShape<'rect'>({
  labelRoom: { across: 1, down: 0.85 },
  loop: (frame) => loopAround(boundsOfFrame(frame)),
});
