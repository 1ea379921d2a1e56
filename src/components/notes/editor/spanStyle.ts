import { Platform } from 'react-native';

import { TYPEFACES } from '@/theme';
import type { Field, Marks } from '@/model/richText';

export const BODY_FONT_SIZE = 16;
export const BODY_LINE_HEIGHT = 24;
const CHECK_ROW_HEIGHT = 48;

export function spanStyle({ bold, italic, underline }: Marks) {
  const upright = bold ? TYPEFACES.sansBold : TYPEFACES.sans;
  const slanted = bold ? TYPEFACES.sansBoldItalic : TYPEFACES.sansItalic;
  const style = {
    fontFamily: italic ? slanted : upright,
    textDecorationLine: underline ? 'underline' : 'none',
  } as const;
  if (Platform.OS !== 'web') return style;
  // The weight and the second family are for scripts that the typeface lacks.
  return { ...style, fontFamily: `${style.fontFamily}, sans-serif`, fontWeight: bold ? 'bold' : 'normal' } as const;
}

export const inkRoleOf = (field: Field) => (field.checked ? 'onSurfaceVariant' : 'onSurface');

/** An item's first line is level with its box. Paragraphs have none, so no seam shows between two inputs. */
export const paddingOf = (field: Field) => (field.type === 'check' ? (CHECK_ROW_HEIGHT - BODY_LINE_HEIGHT) / 2 : 0);
