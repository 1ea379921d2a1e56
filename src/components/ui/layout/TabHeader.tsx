import { View } from 'react-native';
import { AccentStroke } from '../primitives/AccentStroke';
import { AppText } from '../primitives/AppText';

type TabHeaderProps = { overline: string; title: string };

export function TabHeader({ overline, title }: TabHeaderProps) {
  return (
    <View className="px-6 pb-2 pt-5">
      <AppText variant="overline" tone="onSurfaceVariant">
        {overline}
      </AppText>
      <AppText variant="display" role="heading">
        {title}
      </AppText>
      <AccentStroke width={92} />
    </View>
  );
}
