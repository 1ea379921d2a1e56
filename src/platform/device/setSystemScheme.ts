import { Appearance } from 'react-native';
import type { ThemeChoice } from '@/types';

/** Makes the keyboard, the share sheet and the navigation bar follow the app's theme. */
export function setSystemScheme(theme: ThemeChoice, _shown: 'light' | 'dark'): void {
  Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
}
