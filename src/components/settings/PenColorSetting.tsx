import { useState } from 'react';
import { ColorSheet, PaintedDot, PreferenceLine } from '@/components/ui';
import { colorName, inkOnPaper } from '@/model/ink';
import { usePreferences } from '@/providers/PreferencesProvider';
import { usePalette } from '@/theme';

export function PenColorSetting() {
  const { preferences, setPreferences, rememberColor } = usePreferences();
  const { scheme } = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const ink = { color: preferences.penColor, pickedOn: preferences.penPickedOn };

  return (
    <>
      <PreferenceLine
        icon="palette"
        label="Pen colour"
        value={inkOnPaper(ink, scheme) === ink.color ? colorName(ink.color) : 'Suits the theme'}
        sample={<PaintedDot ink={ink} tool="pen" paper={scheme} size={22} />}
        onPress={() => setIsOpen(true)}
      />
      <ColorSheet
        open={isOpen}
        ink={ink}
        tool="pen"
        paper={scheme}
        recents={preferences.recentColors}
        onPick={({ color, pickedOn }) => setPreferences({ penColor: color, penPickedOn: pickedOn })}
        onSettle={rememberColor}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
