import { BlendMode, type SkPaint } from '@shopify/react-native-skia';
import { UNSETTLED_POINTS, type LiveInk } from '@/engine';
import { radiusAt, traceCurve, type Polyline } from '@/model';
import { createPaint, type Brush } from '../paint/brush';
import { CURVE_TOLERANCE, type PaintView } from '../paint/view';
import type { Cel } from '../present/sheet';
import { paintOverPatch, PATCH_PIXELS, patchesUnder, type Patch, type Patches } from './wetPatches';

/**
 * A stroke that the tiles do not show yet. It is painted solid into small patches on the CPU, like the tiles it will
 * join, and only its tail is painted again each frame, so a frame costs the same at any length.
 */
export type WetInk = {
  readonly ink: LiveInk;
  readonly view: PaintView;
  readonly solid: SkPaint;
  /** Lays the patches on the paper, so that a translucent ink has one even tone. */
  readonly brush: Brush;
  readonly patches: Patches;
  bakedUpTo: number;
  /** Where the points began that could still move in the last frame, and the patches under them. */
  tipFrom: number;
  tip: Patch[];
};

const LONGEST_TAIL_POINTS = 24;

export function startWetInk(ink: LiveInk, brush: Brush, view: PaintView): WetInk {
  'worklet';
  const solid = createPaint({ color: brush.color, alpha: 1, blend: BlendMode.SrcOver });
  return { ink, view, solid, brush, patches: new Map(), bakedUpTo: 0, tipFrom: 0, tip: [] };
}

export function disposeWetInk(wet: WetInk): void {
  'worklet';
  wet.patches.forEach((patch) => {
    patch.baked?.dispose();
    patch.withTail?.dispose();
  });
  wet.solid.dispose();
}

function curveBetween({ ink, view }: WetInk, from: number, to: number): Polyline {
  'worklet';
  return traceCurve(ink, CURVE_TOLERANCE / view.scale, from, to);
}

function patchesAlong({ patches, ink, view }: WetInk, line: Polyline): Patch[] {
  'worklet';
  return patchesUnder(patches, line, radiusAt(ink.style.width, 1), view);
}

function paintInto(slot: 'baked' | 'withTail', patch: Patch, line: Polyline, { ink, solid, view }: WetInk): void {
  'worklet';
  const image = paintOverPatch(patch, line, ink.style.width, solid, view);
  if (!image) return;
  patch.withTail?.dispose();
  patch.withTail = null;
  patch[slot]?.dispose();
  patch[slot] = image;
}

/** Paints what the stroke has gained. The images are good until the next call. */
export function wetCels(wet: WetInk): Cel[] {
  'worklet';
  const last = wet.ink.points.length / 2 - 1;
  const settled = Math.max(wet.tipFrom, last - UNSETTLED_POINTS);
  const changed = new Set(wet.tip.concat(patchesAlong(wet, curveBetween(wet, wet.tipFrom, last))));
  if (settled - wet.bakedUpTo >= LONGEST_TAIL_POINTS) {
    const dried = curveBetween(wet, wet.bakedUpTo, settled);
    patchesAlong(wet, dried).forEach((patch) => paintInto('baked', patch, dried, wet));
    wet.bakedUpTo = settled;
  }
  const tail = curveBetween(wet, wet.bakedUpTo, last);
  changed.forEach((patch) => paintInto('withTail', patch, tail, wet));
  wet.tipFrom = settled;
  wet.tip = patchesAlong(wet, curveBetween(wet, settled, last));

  const cels: Cel[] = [];
  wet.patches.forEach(({ x, y, baked, withTail }) => {
    const image = withTail ?? baked;
    if (image) cels.push({ image, x, y, side: PATCH_PIXELS });
  });
  return cels;
}
