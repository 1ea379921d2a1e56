import '../global.css';
import { PortalProvider } from '@gorhom/portal';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { MessageScreen, Toast } from '@/components/ui';
import { AppearanceProvider } from '@/providers/AppearanceProvider';
import { BackupProvider } from '@/providers/BackupProvider';
import { DeviceProvider } from '@/providers/DeviceProvider';
import { NotebookProvider, type OpenProblem } from '@/providers/NotebookProvider';
import { OutputProvider } from '@/providers/OutputProvider';
import { PreferencesProvider } from '@/providers/PreferencesProvider';
import { ToastProvider } from '@/providers/ToastProvider';
import { TYPEFACE_FILES } from '@/theme';

const OPEN_PROBLEMS: Record<OpenProblem, { title: string; message: string }> = {
  failed: { title: "Couldn't open your notebook", message: 'Your notes and boards have been left untouched.' },
  newerVersion: {
    title: 'Update the app',
    message: 'A newer version saved this notebook. It has been left untouched.',
  },
  otherTab: { title: 'Open in another tab', message: 'Close the other tab, then try again here.' },
};

const renderProblem = (problem: OpenProblem, retry: () => void) => (
  <MessageScreen {...OPEN_PROBLEMS[problem]} action={{ label: 'Retry', onPress: retry }} />
);

export default function AppRoot() {
  const [hasFonts, fontError] = useFonts(TYPEFACE_FILES);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <DeviceProvider>
          <PreferencesProvider>
            <AppearanceProvider>
              <NotebookProvider renderProblem={renderProblem}>
                <ToastProvider renderToast={(message) => <Toast message={message} />}>
                  <OutputProvider>
                    <BackupProvider>
                      <PortalProvider>
                        {(hasFonts || fontError) && (
                          <Stack screenOptions={{ headerShown: false }}>
                            <Stack.Screen name="(tabs)" />
                            {/* A swipe on the canvas is ink, never "back". */}
                            <Stack.Screen name="board/[id]" options={{ gestureEnabled: false }} />
                          </Stack>
                        )}
                      </PortalProvider>
                    </BackupProvider>
                  </OutputProvider>
                </ToastProvider>
              </NotebookProvider>
            </AppearanceProvider>
          </PreferencesProvider>
        </DeviceProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
