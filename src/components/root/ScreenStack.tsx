import { router, Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { BannerFrame, OverlayHost } from '@/components/ui';
import { useSaveFailed } from '@/hooks/data';
import { usePalette } from '@/theme';

const MAKE_ROOM = { label: 'Make room', onPress: () => router.navigate('/deleted') };

export function ScreenStack() {
  const hasSaveFailed = useSaveFailed();
  const { surface } = usePalette().colors;
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <BannerFrame warning={hasSaveFailed ? "Couldn't save — free some space" : null} action={MAKE_ROOM}>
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
