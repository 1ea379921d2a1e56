import { View } from 'react-native';
import { AppText } from '@/components/ui';

type SizeGlyphProps = { size: number; isText: boolean };

/** A line or letters that grow with the size, more slowly, so that the largest still fits a button. */
export function SizeGlyph({ size, isText }: SizeGlyphProps) {
  if (!isText)
    return <View className="w-6 rounded-full bg-on-surface" style={{ height: Math.round(1.2 * size ** 0.7) }} />;
  return (
    <AppText variant="action" allowFontScaling={false} style={{ fontSize: 2 * size ** 0.7 }}>
      Aa
    </AppText>
  );
}
