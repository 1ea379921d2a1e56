import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppearanceProvider } from '@/providers/AppearanceProvider';
import { PreferencesProvider } from '@/providers/PreferencesProvider';
import { TYPEFACE_FILES } from '@/theme';

type AppFrameProps = { children: ReactNode };

/** The theme and the typefaces: what every screen needs, also one that reports a failure. */
export function AppFrame({ children }: AppFrameProps) {
  const [hasFonts, fontError] = useFonts(TYPEFACE_FILES);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <PreferencesProvider>
        <AppearanceProvider>{(hasFonts || fontError) && children}</AppearanceProvider>
      </PreferencesProvider>
    </GestureHandlerRootView>
  );
}
