import { BlendMode, type SkPaint } from '@shopify/react-native-skia';
import { UNSETTLED_POINTS, type LiveInk } from '@/engine';
import { radiusAt, traceCurve } from '@/model';
import { createPaint, type Brush } from '../paint/brush';
import { CURVE_TOLERANCE, type PaintView } from '../paint/view';
import type { Cel } from '../present/sheet';
import { paintOverPatch, patchesUnder, type Patch, type Patches } from './wetPatches';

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
  tail: Patch[];
  bakedUpTo: number;
};

const LONGEST_TAIL = { points: 24, patches: 4 };

export function startWetInk(ink: LiveInk, brush: Brush, view: PaintView): WetInk {
  'worklet';
  const solid = createPaint({ color: brush.color, alpha: 1, blend: BlendMode.SrcOver });
  return { ink, view, solid, brush, patches: new Map(), tail: [], bakedUpTo: 0 };
}

function clearPatches(wet: WetInk): void {
  'worklet';
  wet.patches.forEach((patch) => {
    patch.baked?.dispose();
    patch.withTail?.dispose();
  });
  wet.patches.clear();
  wet.tail = [];
  wet.bakedUpTo = 0;
}

export function disposeWetInk(wet: WetInk): void {
  'worklet';
  clearPatches(wet);
  wet.solid.dispose();
}

/** Paints from the baked part up to point `to` into each patch's `slot`, and gives those patches. */
function paintUpTo(wet: WetInk, to: number, slot: 'baked' | 'withTail'): Patch[] {
  'worklet';
  const { ink, view } = wet;
  const line = traceCurve(ink, CURVE_TOLERANCE / view.scale, wet.bakedUpTo, to);
  const touched = patchesUnder(wet.patches, line, radiusAt(ink.style.width, 1), view);
  for (const patch of touched) {
    const image = paintOverPatch(patch, line, ink.style.width, wet.solid, view);
    if (!image) continue;
    patch[slot]?.dispose();
    patch[slot] = image;
  }
  return touched;
}

/** Paints what the stroke has gained. The images are good until the next call. */
export function wetCels(wet: WetInk): Cel[] {
  'worklet';
  const last = wet.ink.points.length / 2 - 1;
  const settled = last - UNSETTLED_POINTS;
  const isTailLong = settled - wet.bakedUpTo >= LONGEST_TAIL.points || wet.tail.length > LONGEST_TAIL.patches;
  if (isTailLong && settled > wet.bakedUpTo) {
    paintUpTo(wet, settled, 'baked');
    wet.bakedUpTo = settled;
  }
  for (const patch of wet.tail) {
    patch.withTail?.dispose();
    patch.withTail = null;
  }
  wet.tail = paintUpTo(wet, last, 'withTail');
  const cels: Cel[] = [];
  wet.patches.forEach(({ x, y, baked, withTail }) => {
    const image = withTail ?? baked;
    if (image) cels.push({ image, x, y });
  });
  return cels;
}
