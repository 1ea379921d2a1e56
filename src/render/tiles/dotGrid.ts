import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { PaintView } from '../paint/view';

const SPACING_AT_FULL_SIZE = 32;
const DOT_COLORS = { light: '#E2D8C5', dark: '#342D25', white: '#E3E3E3' } as const;

/** The spacing doubles or halves as the zoom does, so the dots never crowd. */
export function paintDotGrid(canvas: SkCanvas, { area, scale, paper }: PaintView, pixelRatio: number): void {
  const spacing = SPACING_AT_FULL_SIZE / 2 ** Math.round(Math.log2(scale / pixelRatio));
  const first = (min: number) => Math.ceil((min - pixelRatio / scale) / spacing) * spacing;
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(DOT_COLORS[paper]));
  for (let y = first(area.minY); y < area.maxY + pixelRatio / scale; y += spacing) {
    for (let x = first(area.minX); x < area.maxX + pixelRatio / scale; x += spacing) {
      canvas.drawCircle((x - area.minX) * scale, (y - area.minY) * scale, pixelRatio, paint);
    }
  }
  paint.dispose();
}
