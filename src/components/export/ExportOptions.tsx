import { View } from 'react-native';
import { ChoiceGroup } from '@/components/ui';
import type { Exportable } from '@/export';
import type { ExportChoices, ExportSource } from '@/hooks/export';
import { scaleLabel } from './wording';

const LAYOUT_NAMES = { pages: 'Pages', onePage: 'One page', places: 'Places' };
const PATTERN_NAMES = { dots: 'Dots', squared: 'Squared', ruled: 'Ruled', plain: 'Plain' };
const SCALES = [1, 2, 3].map((value) => ({ value, label: scaleLabel(value) }));
const PAPERS = [
  { value: 'theme', label: 'Theme' },
  { value: 'white', label: 'White' },
] as const;
const IMAGE_PAPERS = [...PAPERS, { value: 'transparent', label: 'Transparent' }] as const;
const AREAS = [
  { value: 'whole', label: 'Whole board' },
  { value: 'selection', label: 'Selection' },
] as const;

type ExportOptionsProps = {
  source: ExportSource;
  layouts: Exportable['layouts'];
  choices: ExportChoices;
  disabled: boolean;
  onChange: (change: Partial<ExportChoices>) => void;
};

/** The choices that apply to the chosen format. */
export function ExportOptions({ source, layouts, choices, disabled, onChange }: ExportOptionsProps) {
  const { format } = choices;
  const layoutOptions = layouts.map((value) => ({ value, label: LAYOUT_NAMES[value] }));
  const patterns = [false, true].map((value) => ({ value, label: PATTERN_NAMES[value ? source.pattern : 'plain'] }));

  function row<Name extends keyof ExportChoices>(
    label: string,
    name: Name,
    options: readonly { value: ExportChoices[Name]; label: string }[],
  ) {
    return (
      <ChoiceGroup
        label={label}
        options={options}
        value={choices[name]}
        disabled={disabled}
        onChange={(value) => onChange({ [name]: value })}
      />
    );
  }

  return (
    <View>
      {source.selection && row('Area', 'area', AREAS)}
      {format === 'png' && row('Scale', 'scale', SCALES)}
      {format === 'pdf' && layouts.length > 0 && row('Layout', 'layout', layoutOptions)}
      {format !== 'txt' && row('Paper', 'background', format === 'pdf' ? PAPERS : IMAGE_PAPERS)}
      {source.pattern !== 'plain' && choices.background !== 'transparent' && row('Pattern', 'hasPattern', patterns)}
    </View>
  );
}
