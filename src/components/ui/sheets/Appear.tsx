import { useEffect, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const APPEAR_MS = 160;

type AppearProps = { style?: ViewStyle; children: ReactNode };

/** Grows in from its transform origin; at once when the system asks for reduced motion. */
export function Appear({ style, children }: AppearProps) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: APPEAR_MS })), [progress]);
  const growing = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{ scale: 0.85 + 0.15 * progress.value }],
  }));
  return <Animated.View style={[style, growing]}>{children}</Animated.View>;
}
