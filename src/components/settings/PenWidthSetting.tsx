import { useState } from 'react';
import { PreferenceLine, Sheet, WidthPicker } from '@/components/ui';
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
      <Sheet open={isOpen} title="Width" onClose={() => setIsOpen(false)}>
        <WidthPicker
          value={preferences.penWidth}
          color={inkOnPaper({ color: preferences.penColor, pickedOn: preferences.penPickedOn }, scheme)}
          onCommit={(penWidth) => setPreferences({ penWidth })}
        />
      </Sheet>
    </>
  );
}
