export const TOOL_LABELS = {
  pen: 'Pen',
  highlighter: 'Highlighter',
  eraser: 'Eraser',
  shape: 'Shape',
  text: 'Text',
  select: 'Select',
} as const;

export const TOOL_KEYS = { pen: 'p', highlighter: 'h', eraser: 'e', shape: 's', text: 't', select: 'v' } as const;

export const SHAPE_LABELS = {
  rect: 'Rectangle',
  ellipse: 'Ellipse',
  diamond: 'Diamond',
  line: 'Line',
  arrow: 'Arrow',
} as const;

/** The three widths, or text sizes, that are one tap away. */
export const QUICK_SIZES = {
  pen: { Thin: 2, Medium: 4, Thick: 8 },
  highlighter: { Thin: 10, Medium: 18, Thick: 30 },
  eraser: { Thin: 6, Medium: 20, Thick: 40 },
  text: { Small: 14, Medium: 20, Large: 32 },
} as const;
