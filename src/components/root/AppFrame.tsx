import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TapShield } from '@/components/ui';
import { AppearanceProvider } from '@/providers/AppearanceProvider';
import { PreferencesProvider } from '@/providers/PreferencesProvider';
import { TYPEFACE_FILES } from '@/theme';

type AppFrameProps = { children: ReactNode };

/** The theme and the typefaces: what every screen needs, also one that reports a failure. */
export function AppFrame({ children }: AppFrameProps) {
  const [hasFonts, fontError] = useFonts(TYPEFACE_FILES);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      {/* The router's own provider reports no insets on the web. */}
      <SafeAreaProvider>
        <PreferencesProvider>
          <AppearanceProvider>
            <TapShield>{(hasFonts || fontError) && children}</TapShield>
          </AppearanceProvider>
        </PreferencesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
