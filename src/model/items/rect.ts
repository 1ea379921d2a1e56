import { boundsOfFrame, loopAround } from '@/utils/geometry';
import { closedShape } from './closedShape';

export const rect = closedShape<'rect'>({
  loop: (frame) => loopAround(boundsOfFrame(frame)),
});
