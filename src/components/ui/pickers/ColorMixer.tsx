import { colord, type HslaColor } from 'colord';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Point } from '@/types';
import { AppText } from '../primitives/AppText';
import { DragArea } from './DragArea';
import { Slider } from './Slider';

const HUES = [0, 60, 120, 180, 240, 300, 360];
const PERCENT = { min: 0, max: 100 };

type ColorMixerProps = { mix: HslaColor; onChange: (mix: HslaColor) => void; onCommit: (mix: HslaColor) => void };

export function ColorMixer({ mix, onChange, onCommit }: ColorMixerProps) {
  // From a near-black or near-white ink no hue would show, so the area brings the lightness to where one does.
  const l = mix.l < 20 || mix.l > 90 ? 45 : mix.l;
  const mixAt = ({ x, y }: Point) => ({ ...mix, h: x * 359, s: 100 - y * 100, l });
  const grey = colord({ h: 0, s: 0, l }).toHex();
  return (
    <>
      <DragArea
        role="img"
        aria-label="Hue and saturation"
        onMove={(at) => onChange(mixAt(at))}
        onRelease={(at) => onCommit(mixAt(at))}
        className="mt-2 h-28"
      >
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="hues" x1="0" y1="0" x2="1" y2="0">
              {HUES.map((h) => (
                <Stop key={h} offset={h / 360} stopColor={colord({ h, s: 100, l }).toHex()} />
              ))}
            </LinearGradient>
            <LinearGradient id="greying" x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={grey} stopOpacity={0} />
              <Stop offset={1} stopColor={grey} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" rx={12} fill="url(#hues)" />
          <Rect width="100%" height="100%" rx={12} fill="url(#greying)" />
        </Svg>
        <View
          className="absolute -m-3 h-6 w-6 rounded-full border-2 border-white"
          style={{ left: `${mix.h / 3.6}%`, top: `${100 - mix.s}%`, backgroundColor: colord(mix).toHex() }}
        />
      </DragArea>
      <View className="flex-row items-center gap-2">
        <AppText variant="caption" tone="onSurfaceVariant">
          Lightness
        </AppText>
        <View className="flex-1">
          <Slider
            label="Lightness"
            value={Math.round(mix.l)}
            range={PERCENT}
            onChange={(next) => onChange({ ...mix, l: next })}
            onCommit={(next) => onCommit({ ...mix, l: next })}
          />
        </View>
      </View>
    </>
  );
}
