import { View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui';

export const TAG_SIDE = 18;

type NumberTagProps = { number: number; style: ViewStyle };

/** Ties an area's picture to its spot on the map. */
export function NumberTag({ number, style }: NumberTagProps) {
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute items-center justify-center rounded-full bg-secondary-container px-0.5"
      style={[{ height: TAG_SIDE, minWidth: TAG_SIDE }, style]}
    >
      <AppText variant="caption" tone="onSecondaryContainer" allowFontScaling={false}>
        {number}
      </AppText>
    </View>
  );
}
