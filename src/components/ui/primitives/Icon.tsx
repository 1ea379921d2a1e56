import { I18nManager, View } from 'react-native';
import { ICONS } from '@/assets/icons';
import { usePalette, type ColorRole } from '@/theme';

export type IconName = keyof typeof ICONS;

const POINTING_ALONG_TEXT: readonly IconName[] = ['back', 'chevron', 'previous'];
const MIRRORED = { transform: [{ scaleX: -1 }] };

type GlyphProps = { name: IconName; size?: number; color?: ColorRole; filled?: boolean };

export function Icon({ name, size = 22, color = 'onSurfaceVariant', filled = false }: GlyphProps) {
  const tint = usePalette().colors[color];
  const Glyph = ICONS[name];
  return (
    <View aria-hidden style={I18nManager.isRTL && POINTING_ALONG_TEXT.includes(name) && MIRRORED}>
      <Glyph width={size} height={size} color={tint} fill={filled ? tint : 'none'} strokeWidth={1.6} />
    </View>
  );
}
