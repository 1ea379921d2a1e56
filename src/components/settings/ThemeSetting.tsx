import { useState } from 'react';
import { View } from 'react-native';
import { OptionRow, PreferenceLine, Sheet } from '@/components/ui';
import { usePreferences } from '@/providers/PreferencesProvider';
import type { ThemeChoice } from '@/types';

const THEME_NAMES: Record<ThemeChoice, string> = { system: 'System', light: 'Light', dark: 'Dark' };
const THEME_CHOICES = Object.keys(THEME_NAMES) as ThemeChoice[];

export function ThemeSetting() {
  const { preferences, setPreferences } = usePreferences();
  const [isOpen, setIsOpen] = useState(false);

  function choose(theme: ThemeChoice) {
    setPreferences({ theme });
    setIsOpen(false);
  }

  return (
    <>
      <PreferenceLine
        icon="theme"
        label="Theme"
        value={THEME_NAMES[preferences.theme]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet open={isOpen} title="Theme" onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label="Theme">
          {THEME_CHOICES.map((theme) => (
            <OptionRow
              key={theme}
              label={THEME_NAMES[theme]}
              selected={theme === preferences.theme}
              onPress={() => choose(theme)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
