export { exportableBoard } from './exportableBoard';
export { exportableNote } from './exportableNote';
export { safeFileName } from './fileName';
export { centerOn, lowerScale, PNG_SIDE_LIMIT, scaleToFit } from './framing';
export { PAGE_LIMIT } from './pageTiles';
export { thumbnailDrawing } from './thumbnail';
export type { Exportable, ExportFormat, ExportPlan } from './types';
