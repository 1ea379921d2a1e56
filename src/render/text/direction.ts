const FIRST_STRONG = /[\p{L}\u200E\u200F\u061C]/u;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFF\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

export type Alignment = 'left' | 'center' | 'right';

/** How much of a line's spare room lies to its left. */
export const SHARE_AT_LEFT: Record<Alignment, number> = { left: 0, center: 0.5, right: 1 };

/** The first letter decides, as it does in a text field. */
export function isRightToLeft(text: string) {
  return RIGHT_TO_LEFT.test(FIRST_STRONG.exec(text)?.[0] ?? '');
}

export const startSideOf = (text: string): Alignment => (isRightToLeft(text) ? 'right' : 'left');
