import { usePalette } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_COLORS = {
  filled: { ground: 'primary', tone: 'onPrimary' },
  tonal: { ground: 'secondaryContainer', tone: 'onSecondaryContainer' },
  text: { ground: null, tone: 'primary' },
  danger: { ground: null, tone: 'error' },
  onError: { ground: null, tone: 'onErrorContainer' },
  onInverse: { ground: null, tone: 'inversePrimary' },
} as const;

export type ButtonKind = keyof typeof BUTTON_COLORS;

type ButtonProps = {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: IconName;
  disabled?: boolean;
  className?: string;
};

export function Button({ label, onPress, kind = 'filled', icon, disabled, className = '' }: ButtonProps) {
  const { colors } = usePalette();
  const { ground, tone } = BUTTON_COLORS[kind];
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      layer={tone}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-card px-4 ${className}`}
      style={{ backgroundColor: ground ? colors[ground] : 'transparent', opacity: disabled ? 0.38 : 1 }}
    >
      {icon && <Icon name={icon} size={20} color={tone} />}
      <AppText variant="action" tone={tone} className="shrink pt-0.5">
        {label}
      </AppText>
    </Touchable>
  );
}
