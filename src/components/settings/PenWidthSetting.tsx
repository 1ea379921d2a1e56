import { useState } from 'react';
import { PreferenceLine, SizeSheet } from '@/components/ui';
import { usePreferences } from '@/providers/PreferencesProvider';
import { usePalette } from '@/theme';
import { inkOnPaper } from '@/model/ink';

export function PenWidthSetting() {
  const { preferences, setPreferences } = usePreferences();
  const { scheme } = usePalette();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PreferenceLine
        icon="width"
        label="Pen width"
        value={`${preferences.penWidth}`}
        onPress={() => setIsOpen(true)}
      />
      <SizeSheet
        open={isOpen}
        kind="width"
        value={preferences.penWidth}
        color={inkOnPaper({ color: preferences.penColor, pickedOn: null }, scheme)}
        onCommit={(penWidth) => setPreferences({ penWidth })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
