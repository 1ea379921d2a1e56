import { View } from 'react-native';
import { AppText } from '../primitives/AppText';
import { Pill } from '../primitives/Pill';

type ChoiceGroupProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
};

export function ChoiceGroup<Value>({ label, options, value, onChange, disabled }: ChoiceGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap items-center justify-end gap-x-2">
      <AppText variant="detail" tone="onSurfaceVariant" className="grow">
        {label}
      </AppText>
      {options.map((option) => (
        <Pill
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
