import { usePalette } from './PaletteScope';

const SHADOWS = { card: '0 2px 8px', floating: '0 3px 12px' };

export function useElevation(level: keyof typeof SHADOWS) {
  const { colors, scheme } = usePalette();
  return { boxShadow: `${SHADOWS[level]} ${colors.shadow}${scheme === 'dark' ? '66' : '1F'}` };
}
