import { View } from 'react-native';
import { Button, ProgressBar, useIsWindowShort } from '@/components/ui';
import type { ExportChoices, ExportRun } from '@/hooks/export';

const BUTTONS = {
  share: { label: 'Share', icon: 'share' },
  save: { label: 'Save to files', icon: 'download' },
} as const;

type ExportActionsProps = {
  run: ExportRun;
  format: ExportChoices['format'];
  disabled: boolean;
  onStart: (destination: keyof typeof BUTTONS) => void;
};

export function ExportActions({ run, format, disabled, onStart }: ExportActionsProps) {
  // Sideways, the buttons share a narrow column.
  const hasIcons = !useIsWindowShort();

  if (run.progress !== null) {
    // Cancel is away from the main button, so that a double tap on that does not land on it.
    return (
      <View className="flex-row items-center gap-4">
        <Button kind="text" label="Cancel" onPress={run.reset} />
        <View className="flex-1">
          <ProgressBar label="Exporting" fraction={run.progress} />
        </View>
      </View>
    );
  }

  return (
    <View className="flex-row-reverse flex-wrap gap-3">
      {run.destinationsFor(format).map((destination, index) => (
        <Button
          key={destination}
          label={BUTTONS[destination].label}
          icon={hasIcons ? BUTTONS[destination].icon : undefined}
          kind={index === 0 ? 'filled' : 'tonal'}
          className="grow"
          disabled={disabled}
          onPress={() => onStart(destination)}
        />
      ))}
    </View>
  );
}
