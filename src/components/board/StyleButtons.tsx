import { View } from 'react-native';
import { AppText, IconButton, InkDot } from '@/components/ui';
import type { ShownStyle } from '@/engine';
import { usePalette } from '@/theme';
import { inkOnPaper } from '@/model/ink';
import { clamp } from '@/utils/geometry';

export type StyleSheetName = 'color' | 'size';

type StyleButtonsProps = { shown: ShownStyle; onOpen: (sheet: StyleSheetName) => void };

export function StyleButtons({ shown, onOpen }: StyleButtonsProps) {
  const { scheme } = usePalette();
  return (
    <>
      <IconButton label="Colour" onPress={() => onOpen('color')}>
        <InkDot color={inkOnPaper(shown, scheme)} size={26} />
      </IconButton>
      <IconButton label={shown.isText ? 'Text size' : 'Width'} onPress={() => onOpen('size')}>
        <View className="items-center gap-0.5">
          {shown.isText ? (
            <AppText variant="action" allowFontScaling={false} className="-my-1">
              Aa
            </AppText>
          ) : (
            <View className="w-6 rounded-full bg-on-surface" style={{ height: clamp(shown.size / 2, 1.5, 12) }} />
          )}
          <AppText variant="caption" tone="onSurfaceVariant" allowFontScaling={false}>
            {Math.round(shown.size)}
          </AppText>
        </View>
      </IconButton>
    </>
  );
}
