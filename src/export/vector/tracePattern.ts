import { rulingOf } from '@/render/paper/ruling';
import { patternZoomOf, type Page } from '@/render/snapshot';
import type { PaperPattern } from '@/types';
import type { Work } from '@/utils/tasks';
import type { Grid } from './grid';
import { strokeMark } from './marks';
import type { VectorSink } from './traceItems';

export function* tracePattern(page: Page, pattern: PaperPattern, grid: Grid, sink: VectorSink): Work {
  const { minX, minY, maxX, maxY } = page.clip;
  const { isDotted, color, width, columns, rows } = rulingOf(pattern, grid.paper, page.clip, patternZoomOf(page));
  function rule(paths: number[][]) {
    const lines = paths.map((points) => ({ points, pressures: null }));
    sink.mark(strokeMark(lines, width, { color, alpha: 1, blend: 'normal' }, grid));
  }

  if (!isDotted) rule(columns.map((x) => [x, minY, x, maxY]));
  for (const y of rows) {
    rule(isDotted ? columns.map((x) => [x, y]) : [[minX, y, maxX, y]]);
    yield;
  }
}
