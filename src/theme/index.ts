export { PaletteScope, usePalette } from './PaletteScope';
export type { ColorRole, Scheme } from './PaletteScope';
export { TYPEFACE_FILES, TYPEFACES } from './typefaces';
export { useElevation } from './useElevation';
export { default as PALETTES } from './palette.json';
