import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import { PAPER_COLORS } from '@/constants';
import type { Screen } from '../paint/screen';
import { pixelRect, type PaintView } from '../paint/view';
import { rulingOf } from './ruling';

export function paintPaper(
  canvas: SkCanvas,
  view: PaintView,
  { pattern, pixelRatio }: Pick<Screen, 'pattern' | 'pixelRatio'>,
): void {
  const { area, scale, paper } = view;
  const { isDotted, color, width, columns, rows } = rulingOf(pattern, paper, area, scale / pixelRatio);
  const xs = columns.map((x) => (x - area.minX) * scale);
  const ys = rows.map((y) => (y - area.minY) * scale);
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  canvas.clear(Skia.Color(PAPER_COLORS[paper]));

  if (isDotted) {
    ys.forEach((y) => xs.forEach((x) => canvas.drawCircle(x, y, (width * scale) / 2, paint)));
  } else {
    // On whole pixels, every line is as sharp and as strong as the next at any zoom.
    const thickness = Math.max(1, Math.round(width * scale));
    const whole = pixelRect(area, view);
    xs.forEach((x) => canvas.drawRect({ ...whole, x: Math.round(x - thickness / 2), width: thickness }, paint));
    ys.forEach((y) => canvas.drawRect({ ...whole, y: Math.round(y - thickness / 2), height: thickness }, paint));
  }
  paint.dispose();
}
