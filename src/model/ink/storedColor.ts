import type { Colord } from 'colord';
import { SWATCHES } from '@/constants';

/** Upper-case #RRGGBBAA. */
export function toStoredColor(color: Colord): string {
  return color.toHex().toUpperCase().padEnd(9, 'F');
}

/** Hex as people type it: 3, 4, 6 or 8 digits, with or without "#" and spaces around it. Null for anything else. */
export function parseColor(text: string): string | null {
  const digits = /^#?\s*([\dA-F]{3,4}|[\dA-F]{6}|[\dA-F]{8})$/.exec(text.normalize('NFKC').trim().toUpperCase())?.[1];
  if (!digits) return null;
  return `#${(digits.length > 4 ? digits : digits.replace(/./g, '$&$&')).padEnd(8, 'F')}`;
}

/** As shown to people: without the alpha when it is opaque. */
export function shortColor(color: string): string {
  return color.endsWith('FF') ? color.slice(0, 7) : color;
}

/** A swatch's name, or the hex of any other colour. */
export function colorName(color: string): string {
  return SWATCHES.find((swatch) => swatch.color === color)?.name ?? shortColor(color);
}
