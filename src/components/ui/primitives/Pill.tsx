import { View } from 'react-native';
import { usePalette } from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { toggleState } from './toggleState';

type PillProps = {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'button' | 'radio';
  disabled?: boolean;
};

export function Pill({ label, selected, onPress, role = 'button', disabled }: PillProps) {
  const { colors } = usePalette();
  const state = role === 'radio' ? { 'aria-checked': selected } : toggleState(selected);
  return (
    <Touchable
      role={role}
      disabled={disabled}
      onPress={onPress}
      className="min-h-12 min-w-12 justify-center rounded-full"
      {...state}
    >
      <View
        className={`max-w-60 items-center rounded-full border pb-1 pt-1.5 ${role === 'radio' ? 'px-3' : 'px-4'}`}
        style={{
          backgroundColor: selected ? colors.secondaryContainer : 'transparent',
          borderColor: selected ? colors.secondary : colors.outlineVariant,
          opacity: disabled ? 0.38 : 1,
        }}
      >
        <AppText variant="action" tone={selected ? 'onSecondaryContainer' : 'onSurfaceVariant'} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
