import { View } from 'react-native';
import { AppText, IconButton } from '@/components/ui';
import { SizeGlyph } from './SizeGlyph';
import type { TrayProps } from './trayProps';

export function SizeButton({ shown, drawer, onDrawer }: TrayProps) {
  const isOpen = drawer === 'size';
  const isText = shown.sizeOf === 'text';
  return (
    <IconButton
      label={isText ? 'Text size' : 'Width'}
      selected={isOpen}
      onPress={() => onDrawer(isOpen ? null : 'size')}
    >
      <View className="items-center">
        <View className="h-4 justify-center">
          <SizeGlyph size={isText ? 20 : shown.size} isText={isText} />
        </View>
        <AppText variant="caption" tone="onSurfaceVariant" allowFontScaling={false}>
          {Math.round(shown.size)}
        </AppText>
      </View>
    </IconButton>
  );
}
