import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { device, setSystemScheme } from '@/platform/device';
import { PALETTES, PaletteScope } from '@/theme';
import { usePreferences } from './PreferencesProvider';

type AppearanceProviderProps = { children: ReactNode };

/** Resolves the theme choice; `usePalette` reads the result. */
export function AppearanceProvider({ children }: AppearanceProviderProps) {
  const { theme } = usePreferences().preferences;
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? system : theme;

  useEffect(() => device.setRootColor(PALETTES[scheme].surface), [scheme]);
  useEffect(() => setSystemScheme(theme, scheme), [theme, scheme]);

  return (
    <PaletteScope scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </PaletteScope>
  );
}
