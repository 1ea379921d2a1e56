import { View } from 'react-native';
import { AppText, Icon, toggleState, Touchable } from '@/components/ui';
import type { EraserWay } from '@/engine';

const WAYS = [
  { way: 'whole', label: 'Whole items', caption: 'Whole', icon: 'wholeItems' },
  { way: 'part', label: 'Part of a stroke', caption: 'Part', icon: 'cut' },
  { way: 'highlighter', label: 'Highlighter only', caption: 'Highlight', icon: 'highlighter' },
] as const;

type EraserWaysProps = { chosen: EraserWay; onChoose: (way: EraserWay) => void };

export function EraserWays({ chosen, onChoose }: EraserWaysProps) {
  return WAYS.map(({ way, label, caption, icon }) => {
    const tone = way === chosen ? 'onPrimaryContainer' : 'onSurfaceVariant';
    return (
      <Touchable
        key={way}
        aria-label={label}
        onPress={() => onChoose(way)}
        className="h-12 w-16 items-center justify-center rounded-card"
        {...toggleState(way === chosen)}
      >
        {way === chosen && <View className="absolute inset-0.5 rounded-xl bg-primary-container" />}
        <View className="items-center">
          <Icon name={icon} size={18} color={tone} />
          <AppText variant="caption" tone={tone} allowFontScaling={false}>
            {caption}
          </AppText>
        </View>
      </Touchable>
    );
  });
}
