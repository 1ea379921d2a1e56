import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '@/theme';
import { Icon, type IconName } from './Icon';
import { toggleState } from './toggleState';
import { Touchable } from './Touchable';

type IconButtonProps = {
  label: string;
  icon?: IconName;
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
  filled?: boolean;
  color?: ColorRole;
  /** A glyph in place of the icon. */
  children?: ReactNode;
};

export function IconButton({ label, icon, onPress, selected, disabled, filled, color, children }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className="h-12 w-12 items-center justify-center rounded-card"
      {...toggleState(selected)}
    >
      {selected && <View className="absolute inset-1 rounded-xl bg-primary-container" />}
      <View style={{ opacity: disabled ? 0.38 : 1 }}>
        {icon ? <Icon name={icon} filled={filled} color={selected ? 'onPrimaryContainer' : color} /> : children}
      </View>
    </Touchable>
  );
}
