import { BlendMode, PaintStyle, type SkCanvas } from '@shopify/react-native-skia';
import { MARK_COLORS } from '@/constants';
import { isStroke, kindOf, type BoardItem } from '@/model';
import { inflate } from '@/utils/geometry';
import { createPaint, paintLines } from '../paint/brush';
import { EDGE_BLEED, pixelRect, type PaintView } from '../paint/view';
import type { Coating } from './sheerArtwork';

// In screen pixels. What is smaller than a speck is marked by its box, without reading its points.
const REACH = 3;
const SPECK = 8;
const TOLERANCE = 0.3;

/** A lone shape, line or text is told apart by its handles. */
export const needsHalo = (items: readonly BoardItem[]) => items.length > 1 || items.some(isStroke);

/** Marks selected ink. It is painted solid and laid on thinly, so it has one tone where items cross. */
export function haloCoating(pixelRatio: number): Coating {
  function paint(canvas: SkCanvas, items: readonly BoardItem[], view: PaintView) {
    const zoom = view.scale / pixelRatio;
    const accent = createPaint({ color: MARK_COLORS[view.paper], alpha: 1, blend: BlendMode.SrcOver });
    for (const item of items) {
      const isSpeck = Math.max(item.maxX - item.minX, item.maxY - item.minY) * zoom < SPECK;
      const lines = isSpeck && view.isDistant ? [] : kindOf(item).outline(item, TOLERANCE / zoom);
      accent.setAntiAlias(lines.length > 0);
      accent.setStyle(PaintStyle.Fill);
      if (lines.length === 0) canvas.drawRect(pixelRect(inflate(kindOf(item).extent(item), 1 / zoom), view), accent);
      else
        paintLines(
          canvas,
          lines.map(({ points }) => ({ points, pressures: null })),
          item.width + (2 * REACH) / zoom,
          accent,
          view,
        );
    }
    accent.dispose();
  }

  return { paint, bleed: EDGE_BLEED + REACH * pixelRatio, laying: { alpha: 0.25, blend: BlendMode.SrcOver } };
}
