export { caretRect, measureText, paintText, TEXT_LINE_HEIGHT, TEXT_WRAP_EMS } from './boardText';
export { isRightToLeft } from './direction';
export { loadFontsFor } from './fonts';
