import { PathVerb, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';
import { JsiSkCanvas } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';
import { JsiSkPaint } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkPaint';
import type { Canvas, Paint } from 'canvaskit-wasm';
import type { PathPen } from './linePaths';

const { Move, Line, Conic } = PathVerb;

/** Hands the whole path to WebAssembly in one call: a call for each point costs as much as painting it. */
export function drawPath(canvas: SkCanvas, paint: SkPaint, trace: (pen: PathPen) => void): void {
  const commands: number[] = [];
  trace({
    moveTo: (x, y) => commands.push(Move, x, y),
    lineTo: (x, y) => commands.push(Line, x, y),
    conicTo: (controlX, controlY, x, y, weight) => commands.push(Conic, controlX, controlY, x, y, weight),
  });
  const path = commands.length > 0 ? CanvasKit.Path.MakeFromCmds(commands) : null;
  if (!path) return;
  JsiSkCanvas.fromValue<Canvas>(canvas as JsiSkCanvas).drawPath(path, JsiSkPaint.fromValue<Paint>(paint));
  path.delete();
}
