import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

const ROW = 'min-h-14 flex-row items-center gap-3 px-1 py-2';

type PreferenceLineProps = {
  icon: IconName;
  label: string;
  value?: string;
  /** Shown before the value. */
  sample?: ReactNode;
  onPress?: () => void;
};

export function PreferenceLine({ icon, label, value, sample, onPress }: PreferenceLineProps) {
  const content = (
    <>
      <Icon name={icon} size={20} />
      <AppText className="flex-1">{label}</AppText>
      {sample}
      {value !== undefined && (
        <AppText variant="detail" tone="onSurfaceVariant">
          {value}
        </AppText>
      )}
    </>
  );
  if (!onPress) {
    return (
      <View accessible className={ROW}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} className={`${ROW} rounded-xl`}>
      {content}
      <Icon name="chevron" size={16} color="outline" />
    </Touchable>
  );
}
