import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

type OptionRowProps = { label: string; icon?: IconName; selected: boolean; onPress: () => void };

export function OptionRow({ label, icon, selected, onPress }: OptionRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 rounded-xl px-1"
    >
      {icon && <Icon name={icon} size={20} />}
      <AppText numberOfLines={1} className="flex-1">
        {label}
      </AppText>
      {selected && <Icon name="check" color="primary" />}
    </Touchable>
  );
}
