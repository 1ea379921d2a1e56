export { alignmentOf, BASELINE, centredBaseline, HAND_METRICS, TEXT_LINE_HEIGHT } from './boardLayout';
export { caretRect, linesOf, measureText, paintText, type TextLine } from './boardText';
export { isRightToLeft, SHARE_AT_LEFT } from './direction';
export { fallbacks } from './fallbacks';
export { loadedFontCount } from './families';
export { fieldRuns } from './fieldFonts';
export { loadFontsBriefly, loadFontsFor, onFontArrival } from './fonts';
export { drawable, layOut, paintLayout } from './layout';
export type { BlockStyle, TextRun } from './layout';
