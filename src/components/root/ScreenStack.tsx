import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { BannerFrame, OverlayHost } from '@/components/ui';
import { useSaveFailed } from '@/hooks/data';
import { usePalette } from '@/theme';

export function ScreenStack() {
  const hasSaveFailed = useSaveFailed();
  const { surface } = usePalette().colors;
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <BannerFrame warning={hasSaveFailed ? "Couldn't save — free some space" : null}>
      <OverlayHost>
        <Stack screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor: surface } }}>
          <Stack.Screen name="(tabs)" />
          {/* A swipe on the canvas is ink, never "back". */}
          <Stack.Screen name="board/[id]" options={{ gestureEnabled: false }} />
        </Stack>
      </OverlayHost>
    </BannerFrame>
  );
}
