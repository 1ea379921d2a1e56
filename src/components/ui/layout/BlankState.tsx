import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useElevation, usePalette } from '@/theme';
import { AppText } from '../primitives/AppText';
import { PaperGrain } from '../primitives/PaperGrain';

const ART = {
  lines: 'M20 34h96M20 62h120M20 90h64M20 118h104',
  sketch: 'M22 28h54v36H22zM82 48c26 0 36 14 36 40m-8-8l8 9 7-10M96 116a22 18 0 1 0 44 0a22 18 0 1 0-44 0',
};
const FLOURISH = 'M24 172c10-22 16-22 16-8s8 12 16-2 8 14 22 6';
const SHORTEST_WITH_ART = 560;

type BlankStateProps = { title: string; hint?: string; art?: keyof typeof ART };

export function BlankState({ title, hint, art = 'lines' }: BlankStateProps) {
  const { colors } = usePalette();
  const shadow = useElevation('card');
  const hasRoom = useWindowDimensions().height >= SHORTEST_WITH_ART;
  return (
    <View className="flex-1 items-center justify-center px-8 pb-20">
      {hasRoom && (
        <View
          aria-hidden
          className="mb-6 overflow-hidden rounded-card border border-outline-variant bg-surface-container-low"
          style={[shadow, { transform: [{ rotate: '-3deg' }] }]}
        >
          <PaperGrain />
          <Svg width={160} height={200} fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={ART[art]} stroke={colors.outlineVariant} strokeWidth={1.5} />
            <Path d={FLOURISH} stroke={colors.primary} strokeWidth={2} />
          </Svg>
        </View>
      )}
      <AppText variant="heading" className="text-center">
        {title}
      </AppText>
      {hint && (
        <AppText variant="detail" tone="onSurfaceVariant" className="text-center">
          {hint}
        </AppText>
      )}
    </View>
  );
}
