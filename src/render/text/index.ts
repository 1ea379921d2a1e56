export { caretRect, linesOf, measureText, paintText, TEXT_LINE_HEIGHT } from './boardText';
export { isRightToLeft } from './direction';
export { fallbacks } from './fallbacks';
export { loadFontsFor } from './fonts';
export { layOut, paintLayout } from './layout';
export type { BlockStyle, TextRun } from './layout';
