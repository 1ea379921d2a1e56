import { PaintStyle, Skia, StrokeCap, type SkCanvas } from '@shopify/react-native-skia';
import { PLAIN_INK } from '@/constants';
import { inkOnPaper } from '@/model/ink';
import { layOut, paintLayout } from '../text';
import { areaOf, type Framing } from './boardDrawing';
import { CHECK_INDENT, type NoteRow } from './noteLayout';
import { backgroundOf, type Ground } from './pageDrawing';
import type { Drawing } from './types';

const CHECKBOX = { y: 4.5, width: 15, height: 15 };

function paintCheckbox(canvas: SkCanvas, x: number, checked: boolean, ink: string) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(ink));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(1.4);
  paint.setStrokeCap(StrokeCap.Round);
  canvas.drawRRect({ rect: { x, ...CHECKBOX }, rx: 3, ry: 3 }, paint);
  if (checked) {
    canvas.drawLine(x + 3.8, 12.2, x + 6.5, 15, paint);
    canvas.drawLine(x + 6.5, 15, x + 11.4, 9, paint);
  }
  paint.dispose();
}

function paintRow(canvas: SkCanvas, { runs, style, fontSize, check, box }: NoteRow, ink: string) {
  if (check) {
    const x = check.atRight ? box.maxX - box.minX + CHECK_INDENT - CHECKBOX.width : -CHECK_INDENT;
    paintCheckbox(canvas, x, check.checked, ink);
  }
  const layout = layOut(runs, style, ink);
  canvas.scale(fontSize, fontSize);
  paintLayout(canvas, layout);
  layout.paragraph.dispose();
}

export function noteDrawing(rows: readonly NoteRow[], framing: Framing, ground: Ground): Drawing {
  const { origin, scale, size } = framing;
  const ink = inkOnPaper(PLAIN_INK, ground.paper);
  return {
    size,
    background: backgroundOf(ground),
    *paint(canvas, top, height, report) {
      const { minY, maxY } = areaOf(framing, top, height);
      const shown = rows.filter(({ box, fontSize }) => box.maxY + fontSize > minY && box.minY - fontSize < maxY);
      for (const [index, row] of shown.entries()) {
        canvas.save();
        canvas.translate((row.box.minX - origin.x) * scale, (row.box.minY - minY) * scale);
        canvas.scale(scale, scale);
        paintRow(canvas, row, ink);
        canvas.restore();
        report((index + 1) / shown.length);
        yield;
      }
    },
  };
}
