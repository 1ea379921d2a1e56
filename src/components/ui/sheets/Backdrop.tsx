import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useEffect } from 'react';
import { usePalette } from '@/theme';

const FADE = { duration: 200 };

type BackdropProps = { isDimmed: boolean; onPress?: () => void };

export function Backdrop({ isDimmed, onPress }: BackdropProps) {
  const { scrim } = usePalette().colors;
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(isDimmed ? 0.45 : 0, FADE)), [isDimmed, opacity]);
  const dimming = useAnimatedStyle(() => ({ opacity: opacity.value }));
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: scrim }, dimming]} />
      {onPress && (
        <Pressable role="button" aria-label="Close" tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}
