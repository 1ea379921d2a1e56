import { View } from 'react-native';
import { clamp } from '@/utils/geometry';
import { DragArea } from './DragArea';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const KEY_STEPS: Record<string, number | undefined> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

type SliderProps = {
  label: string;
  value: number;
  range: { min: number; max: number };
  onChange: (value: number) => void;
  onCommit: (value: number) => void;
};

export function Slider({ label, value, range: { min, max }, onChange, onCommit }: SliderProps) {
  const valueAt = (share: number) => Math.round(min + share * (max - min));
  const filled = `${((value - min) / (max - min)) * 100}%` as const;
  const step = (by: number | undefined) => by && onCommit(clamp(value + by, min, max));
  return (
    <DragArea
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
      tabIndex={0}
      onKeyDown={({ nativeEvent }) => step(KEY_STEPS[nativeEvent.key])}
      onMove={({ x }) => onChange(valueAt(x))}
      onRelease={({ x }) => onCommit(valueAt(x))}
      className="mx-3 h-12 justify-center"
    >
      <View className="h-1.5 rounded-full bg-surface-container-highest">
        <View className="h-full rounded-full bg-primary" style={{ width: filled }} />
      </View>
      <View className="absolute -ml-3 h-6 w-6 rounded-full bg-primary" style={{ left: filled }} />
    </DragArea>
  );
}
