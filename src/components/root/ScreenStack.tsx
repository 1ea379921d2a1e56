import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { BannerFrame, OverlayHost } from '@/components/ui';
import { useSaveStatus } from '@/hooks/data';
import { useTraceRemoval } from '@/hooks/export';
import { usePalette } from '@/theme';
import { KeptScreen } from './KeptScreen';
import { SavingSign } from './SavingSign';

const MAKE_ROOM = { label: 'Make room', onPress: () => router.navigate('/deleted') };

// The web's stack takes a screen out of the layout unless the one above it is see-through. A list would then measure
// its rows as empty, mount them all and lose its place.
const IS_WEB = Platform.OS === 'web';
const presentation = IS_WEB ? 'transparentModal' : 'card';
const keepScreen = ({ children }: { children: ReactNode }) => <KeptScreen>{children}</KeptScreen>;

export function ScreenStack() {
  useTraceRemoval();
  const hasSaveFailed = useSaveStatus('hasSaveFailed');
  const { surface } = usePalette().colors;
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <BannerFrame warning={hasSaveFailed ? "Couldn't save — free some space" : null} action={MAKE_ROOM}>
      <OverlayHost>
        <Stack
          screenLayout={IS_WEB ? keepScreen : undefined}
          screenOptions={{ headerShown: false, animation, presentation, contentStyle: { backgroundColor: surface } }}
        >
          <Stack.Screen name="(tabs)" />
          {/* A swipe on the canvas is ink, never "back". */}
          <Stack.Screen name="board/[id]" options={{ gestureEnabled: false }} />
        </Stack>
      </OverlayHost>
      <SavingSign />
    </BannerFrame>
  );
}
