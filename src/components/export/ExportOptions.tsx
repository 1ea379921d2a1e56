import { View } from 'react-native';
import { ChoiceGroup } from '@/components/ui';
import type { ExportChoices } from '@/hooks/export';
import { scaleLabel } from './wording';

const FORMATS = [
  { value: 'png', label: 'PNG' },
  { value: 'pdf', label: 'PDF' },
] as const;
const SCALES = [1, 2, 3].map((value) => ({ value, label: scaleLabel(value) }));
const BACKGROUNDS = [
  { value: 'theme', label: 'Theme' },
  { value: 'white', label: 'White' },
] as const;
const AREAS = [
  { value: 'whole', label: 'Whole board' },
  { value: 'selection', label: 'Selection' },
] as const;

type ExportOptionsProps = {
  choices: ExportChoices;
  hasSelection: boolean;
  disabled: boolean;
  onChange: (change: Partial<ExportChoices>) => void;
};

export function ExportOptions({ choices, hasSelection, disabled, onChange }: ExportOptionsProps) {
  return (
    <View>
      {hasSelection && (
        <ChoiceGroup
          label="Area"
          options={AREAS}
          value={choices.area}
          disabled={disabled}
          onChange={(area) => onChange({ area })}
        />
      )}
      <ChoiceGroup
        label="Format"
        options={FORMATS}
        value={choices.format}
        disabled={disabled}
        onChange={(format) => onChange({ format })}
      />
      <ChoiceGroup
        label="Scale"
        options={SCALES}
        value={choices.scale}
        disabled={disabled || choices.format === 'pdf'}
        onChange={(scale) => onChange({ scale })}
      />
      <ChoiceGroup
        label="Background"
        options={BACKGROUNDS}
        value={choices.background}
        disabled={disabled}
        onChange={(background) => onChange({ background })}
      />
    </View>
  );
}
