import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/theme';

type AccentStrokeProps = { width: number };

export function AccentStroke({ width }: AccentStrokeProps) {
  const { primary } = usePalette().colors;
  const arch = `M1 5 C${width * 0.3} 1.4 ${width * 0.65} 1.2 ${width - 1} 4.6`;
  return (
    <Svg aria-hidden width={width} height={7}>
      <Path d={arch} fill="none" stroke={primary} strokeLinecap="round" strokeOpacity={0.8} strokeWidth={1.7} />
    </Svg>
  );
}
