import type { BlendMode, SkImage } from '@shopify/react-native-skia';
import type { Bounds } from '@/types';
import type { PaintView } from '../paint/view';

/** A finished square image, at whole pixels of its sheet. */
export type Cel<Image = SkImage> = {
  readonly image: Image;
  readonly x: number;
  readonly y: number;
  readonly side: number;
};

/** How a sheet's cels go onto what lies beneath. `Src` is for opaque ones. */
export type Laying = { readonly alpha: number; readonly blend: BlendMode };

/** Pixel (0, 0) lies on the board's point `x`, `y`, and a unit is `scale` pixels. */
export type Anchor = { readonly x: number; readonly y: number; readonly scale: number };

/** Pixels pinned to the board, which can be shown under any view. Each presenter has its own kind of recording. */
export type Sheet<Recording> = { readonly anchor: Anchor; readonly recording: Recording };

export function anchorOf({ area, scale }: PaintView): Anchor {
  'worklet';
  return { x: area.minX, y: area.minY, scale };
}

export function areaUnder({ minX, minY, maxX, maxY }: Bounds, { x, y, scale }: Anchor): Bounds {
  return { minX: x + minX / scale, minY: y + minY / scale, maxX: x + maxX / scale, maxY: y + maxY / scale };
}

/** Where a sheet's first pixel lands in the view, and how many of the view's pixels each of its own takes. */
export function placeInView(anchor: Anchor, { area, scale }: PaintView) {
  'worklet';
  const x = (anchor.x - area.minX) * scale;
  const y = (anchor.y - area.minY) * scale;
  const stretch = scale / anchor.scale;
  return Math.abs(stretch - 1) < 1e-9 ? { x: Math.round(x), y: Math.round(y), stretch: 1 } : { x, y, stretch };
}

/** What the view shows of a sheet, in the sheet's pixels. */
export function windowOn(anchor: Anchor, view: PaintView): Bounds {
  'worklet';
  const { x, y, stretch } = placeInView(anchor, view);
  const width = Math.round((view.area.maxX - view.area.minX) * view.scale);
  const height = Math.round((view.area.maxY - view.area.minY) * view.scale);
  return { minX: -x / stretch, minY: -y / stretch, maxX: (width - x) / stretch, maxY: (height - y) / stretch };
}
