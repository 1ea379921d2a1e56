import { renderPng, type Drawing, type Framing } from '@/render/snapshot';
import type { Bounds, Paper } from '@/types';
import { framePng, shrinkTo } from './framing';
import type { PngPlan, Preview } from './types';

export type Draw = (framing: Framing, paper: Paper) => Drawing;

/** In pixels: sharp in the export sheet at twice the density. */
export const PREVIEW_ROOM = { width: 640, height: 400 };

export function planPng(content: Bounds, wantedScale: number, draw: Draw): PngPlan {
  const framing = framePng(content, wantedScale);
  return {
    format: 'png',
    size: framing.size,
    scale: framing.scale,
    render: (paper, job) => renderPng(draw(framing, paper), job),
  };
}

export function previewPng(content: Bounds, draw: Draw, paper: Paper): Preview {
  return { drawing: draw(shrinkTo(framePng(content, 3), PREVIEW_ROOM), paper), pageShare: null };
}
