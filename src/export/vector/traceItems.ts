import { kindOf, type BoardItem, type TextBlock } from '@/model';
import { coatOf, type Coat } from '@/model/ink';
import { continuesStroke } from '@/render/paint/batches';
import type { Bounds } from '@/types';
import { boundsOfFrame, clamp, overlaps } from '@/utils/geometry';
import type { Report, Work } from '@/utils/tasks';
import { SUBPIXELS } from './contours';
import { glyphsIn, windowsOver, type Glyphs } from './glyphs';
import { STEP_TOLERANCE, type Grid } from './grid';
import { fillMark, lineMarks, type Mark } from './marks';

/** A file format's way of drawing. */
export type VectorSink = {
  mark(mark: Mark): void;
  /** The glyphs' origin is at the step `x`, `y`, and each of their subpixels is `scale` steps. */
  glyphs(glyphs: Glyphs, at: { x: number; y: number; scale: number }, coat: Coat): Work;
};

/** Text of up to 24 units is traced at 70 pixels to the em. Larger text gets a multiple, so sizes share their glyphs. */
const pixelsPerEm = (stepsPerEm: number) => 70 * clamp(Math.ceil(stepsPerEm / 480), 1, 3);

function* traceText(block: TextBlock, coat: Coat, clip: Bounds, { area, scale }: Grid, sink: VectorSink): Work {
  const em = pixelsPerEm(block.fontSize * scale);
  const pixel = block.fontSize / em;
  const at = { x: (block.x - area.minX) * scale, y: (block.y - area.minY) * scale, scale: (pixel * scale) / SUBPIXELS };
  for (const window of windowsOver(block, em)) {
    const onBoard = {
      x: block.x + window.x * pixel,
      y: block.y + window.y * pixel,
      w: window.w * pixel,
      h: window.h * pixel,
    };
    if (!overlaps(boundsOfFrame(onBoard), clip)) continue;
    yield* sink.glyphs(yield* glyphsIn(window, { ...block, fontSize: em }, coat.color), at, coat);
  }
}

/** Hands the sink what `paintItems` paints on screen. Items come bottom first. */
export function* traceItems(
  items: readonly BoardItem[],
  clip: Bounds,
  grid: Grid,
  sink: VectorSink,
  report?: Report,
): Work {
  const tolerance = STEP_TOLERANCE / grid.scale;
  for (let index = 0; index < items.length; index++) {
    const item = items[index];
    const kind = kindOf(item);
    const coat = coatOf(kind.inkTool(item), item, grid.paper);
    const fill = kind.fill(item, tolerance);
    const block = kind.text(item);
    const lines = kind.outline(item, tolerance);
    while (index + 1 < items.length && continuesStroke(items[index], items[index + 1])) {
      lines.push(...kind.outline(items[++index], tolerance));
    }

    if (fill) sink.mark(fillMark(fill, coatOf('fill', item, grid.paper), grid));
    if (block) yield* traceText(block, coat, clip, grid, sink);
    if (lines.length > 0) lineMarks(lines, item.width, coat, grid).forEach(sink.mark);
    report?.((index + 1) / items.length);
    yield;
  }
}
