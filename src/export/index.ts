export { exportableBoard } from './exportableBoard';
export { safeFileName } from './fileName';
export { centerOn, lowerScale, PNG_SIDE_LIMIT, scaleToFit } from './framing';
export { exportableNote } from './note/exportableNote';
export { PDF_LAYOUTS } from './pages/layOutPages';
export { PAGE_LIMIT } from './pages/paginate';
export { thumbnailDrawing } from './thumbnail';
export { EXPORT_FORMATS } from './types';
export type { Exportable, ExportFormat, ExportOutline, ExportPlan, ExportShape } from './types';
