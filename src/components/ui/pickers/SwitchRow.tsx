import { View } from 'react-native';
import { AppText } from '../primitives/AppText';
import { Touchable } from '../primitives/Touchable';

type SwitchRowProps = { label: string; checked: boolean; onChange: (checked: boolean) => void };

/** The whole row is the target, which the platform's own switch does not allow. */
export function SwitchRow({ label, checked, onChange }: SwitchRowProps) {
  const track = checked
    ? 'items-end border-primary bg-primary px-0.5'
    : 'border-outline bg-surface-container-highest px-1.5';
  return (
    <Touchable
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className="min-h-12 flex-row items-center gap-3 rounded-xl px-1"
    >
      <AppText className="flex-1">{label}</AppText>
      <View className={`h-8 w-[52px] justify-center rounded-full border-2 ${track}`}>
        <View className={`rounded-full ${checked ? 'h-6 w-6 bg-on-primary' : 'h-4 w-4 bg-outline'}`} />
      </View>
    </Touchable>
  );
}
