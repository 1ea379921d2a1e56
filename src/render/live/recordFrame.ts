import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import { PAPER_COLORS } from '@/constants';
import { recordPicture } from '../paint/recordPicture';
import { viewThrough } from '../paint/screen';
import type { PaintView } from '../paint/view';
import { drawCels } from '../present/recording';
import { anchorOf, placeInView, type Anchor } from '../present/sheet';
import { sheetsInView, type Stage } from './stage';
import { wetCels } from './wetInk';

function drawAnchored(canvas: SkCanvas, anchor: Anchor, view: PaintView, draw: () => void): void {
  'worklet';
  const { x, y, stretch } = placeInView(anchor, view);
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(stretch, stretch);
  draw();
  canvas.restore();
}

/** A phone's whole frame, in screen pixels. The caller disposes it. */
export function recordFrame(stage: Stage): SkPicture {
  'worklet';
  const { screen } = stage;
  const view = viewThrough(stage.router.camera, screen);
  return recordPicture((canvas) => {
    canvas.clear(Skia.Color(PAPER_COLORS[screen.paper]));
    canvas.scale(1 / screen.pixelRatio, 1 / screen.pixelRatio);
    for (const { anchor, recording } of sheetsInView(stage, view)) {
      drawAnchored(canvas, anchor, view, () => canvas.drawPicture(recording));
    }
    for (const wet of stage.wet) {
      drawAnchored(canvas, anchorOf(wet.view), view, () => drawCels(canvas, wetCels(wet), wet.brush));
    }
  });
}
