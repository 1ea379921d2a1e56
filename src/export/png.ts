import { renderPng, type Drawing, type Framing, type Ground } from '@/render/snapshot';
import type { Bounds } from '@/types';
import { asPreview, framePng } from './framing';
import type { ExportPlan } from './types';

export function planPng(
  content: Bounds,
  wantedScale: number,
  draw: (framing: Framing, ground: Ground) => Drawing,
): ExportPlan {
  const framing = framePng(content, wantedScale);
  return {
    format: 'png',
    outline: { kind: 'image', size: framing.size, scale: framing.scale },
    previews: [(ground) => draw(asPreview(framing), ground)],
    render: async (ground, job) => [await renderPng(draw(framing, ground), job)],
  };
}
