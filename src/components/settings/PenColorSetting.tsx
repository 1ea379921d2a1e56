import { useState } from 'react';
import { ColorSheet, InkDot, PreferenceLine } from '@/components/ui';
import { usePreferences } from '@/providers/PreferencesProvider';
import { usePalette } from '@/theme';
import { colorName, inkOnPaper } from '@/model/ink';

export function PenColorSetting() {
  const { preferences, setPreferences, rememberColor } = usePreferences();
  const { scheme } = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const shownAs = (color: string) => inkOnPaper({ color, pickedOn: null }, scheme);
  const shown = shownAs(preferences.penColor);

  return (
    <>
      <PreferenceLine
        icon="palette"
        label="Pen colour"
        value={shown === preferences.penColor ? colorName(shown) : 'Suits the theme'}
        sample={<InkDot color={shown} size={16} />}
        onPress={() => setIsOpen(true)}
      />
      <ColorSheet
        open={isOpen}
        color={preferences.penColor}
        recents={preferences.recentColors}
        shownAs={shownAs}
        onPick={(penColor) => setPreferences({ penColor })}
        onSettle={rememberColor}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
