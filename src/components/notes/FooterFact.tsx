import { View } from 'react-native';

import { AppText, Icon, type IconName } from '@/components/ui';

type Props = { icon: IconName; text: string };

export function FooterFact({ icon, text }: Props) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={14} color="onSurfaceVariant" />
      <AppText variant="caption" tone="onSurfaceVariant" numberOfLines={1} className="shrink">
        {text}
      </AppText>
    </View>
  );
}
