import { radiusAt, type Polyline } from '@/model';
import type { Coat } from '@/model/ink';
import { addCenterLine, addOutline, type PathPen } from '@/render/paint/linePaths';
import { STEP_TOLERANCE, type Grid } from './grid';
import { simplify } from './simplify';

/** Lines of x, y pairs in steps, painted as one shape: stroked `width` wide with round ends, or else filled. */
export type Mark = { readonly coat: Coat; readonly width: number | null; readonly lines: readonly number[][] };

/** The painter's outlines are made for pixels, and a step is far finer. */
const STEPS_PER_PIXEL = 8;
/** In steps, and as a share of the pen's width: how much a line's width changes at a time. */
const WIDTH_NOTCH = { least: 5, share: 1 / 40 };

/** What `trace` draws with the pen, magnified by `factor`, as few whole points. */
function record(factor: number, trace: (pen: PathPen) => void): number[][] {
  const lines: number[][] = [];
  let line: number[] = [];
  trace({
    moveTo: (x, y) => lines.push((line = [x * factor, y * factor])),
    lineTo: (x, y) => line.push(x * factor, y * factor),
    conicTo(controlX, controlY, x, y, weight) {
      const [startX, startY] = line.slice(-2);
      const pieces = Math.ceil(Math.sqrt(Math.hypot(x * factor - startX, y * factor - startY)) * 0.6);
      for (let piece = 1; piece <= pieces; piece++) {
        const t = piece / pieces;
        const [start, control, end] = [(1 - t) ** 2, 2 * weight * t * (1 - t), t * t];
        line.push(
          (start * startX + (control * controlX + end * x) * factor) / (start + control + end),
          (start * startY + (control * controlY + end * y) * factor) / (start + control + end),
        );
      }
    },
  });
  return lines.map((points) => simplify(points, STEP_TOLERANCE));
}

/** Cuts a line wherever its width has moved on by a notch, and files the runs under their widths in notches. */
function fileRuns(points: readonly number[], notches: readonly number[], runs: Map<number, Polyline[]>) {
  let width = Math.round(notches[0]);
  let run: number[] = [];
  function startRun(x: number, y: number) {
    run = [x, y];
    if (!runs.has(width)) runs.set(width, []);
    runs.get(width)?.push({ points: run, pressures: null });
  }

  startRun(points[0], points[1]);
  for (let i = 1; i < notches.length; i++) {
    // More than half a notch, so that a trembling pressure does not cut the line at every point.
    while (Math.abs(notches[i] - width) > 0.7) {
      const way = notches[i] > width ? 1 : -1;
      const t = (width + 0.7 * way - notches[i - 1]) / (notches[i] - notches[i - 1]);
      const x = points[2 * i - 2] * (1 - t) + points[2 * i] * t;
      const y = points[2 * i - 1] * (1 - t) + points[2 * i + 1] * t;
      run.push(x, y);
      width += way;
      startRun(x, y);
    }
    run.push(points[2 * i], points[2 * i + 1]);
  }
}

export function strokeMark(lines: readonly Polyline[], width: number, coat: Coat, grid: Grid): Mark {
  const recorded = record(1, (pen) => lines.forEach((line) => addCenterLine(pen, line, width, grid)));
  // Some viewers draw nothing for a dot that has no length.
  for (const line of recorded) if (line.length === 4 && line[0] === line[2] && line[1] === line[3]) line[2]++;
  return { coat, width: Math.max(1, Math.round(width * grid.scale)), lines: recorded };
}

/** Pressure is smallest as runs of one width each. Translucent runs would darken where they meet, so they are filled. */
export function lineMarks(lines: readonly Polyline[], penWidth: number, coat: Coat, grid: Grid): Mark[] {
  const width = Math.max(penWidth, grid.thinnest);
  if (!lines[0].pressures) return [strokeMark(lines, width, coat, grid)];

  if (coat.alpha < 1) {
    const view = { ...grid, scale: grid.scale / STEPS_PER_PIXEL };
    const trace = (pen: PathPen) => lines.forEach((line) => addOutline(pen, line, width, view));
    return [{ coat, width: null, lines: record(STEPS_PER_PIXEL, trace) }];
  }

  const notch = Math.max(WIDTH_NOTCH.least / grid.scale, WIDTH_NOTCH.share * width);
  const runs = new Map<number, Polyline[]>();
  for (const { points, pressures } of lines) {
    fileRuns(points, pressures?.map((pressure) => (2 * radiusAt(width, pressure)) / notch) ?? [], runs);
  }
  return Array.from(runs, ([notches, ofOneWidth]) => strokeMark(ofOneWidth, notches * notch, coat, grid));
}

export function fillMark(loop: readonly number[], coat: Coat, { area, scale }: Grid): Mark {
  const steps = loop.map((value, i) => (value - (i % 2 ? area.minY : area.minX)) * scale);
  return { coat, width: null, lines: [simplify(steps, STEP_TOLERANCE)] };
}
