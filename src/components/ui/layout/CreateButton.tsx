import { useElevation } from '@/theme';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

/** The bottom padding that lets a list's last row clear the button. */
export const CREATE_BUTTON_CLEARANCE = 96;

type CreateButtonProps = { label: string; onPress: () => void; extended?: boolean };

export function CreateButton({ label, onPress, extended }: CreateButtonProps) {
  const shadow = useElevation('floating');
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      layer="onPrimary"
      style={shadow}
      className="absolute bottom-5 right-5 h-14 flex-row items-center gap-2 rounded-[18px] bg-primary px-4"
    >
      <Icon name="plus" size={24} color="onPrimary" />
      {extended && (
        <AppText variant="title" tone="onPrimary" className="pr-1 pt-1">
          {label}
        </AppText>
      )}
    </Touchable>
  );
}
