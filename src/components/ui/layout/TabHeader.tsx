import { View } from 'react-native';
import { AccentStroke } from '../primitives/AccentStroke';
import { AppText } from '../primitives/AppText';
import { SectionHeading } from './SectionHeading';
import { useIsWindowShort } from './useIsWindowShort';

type TabHeaderProps = { overline: string; title: string };

export function TabHeader({ overline, title }: TabHeaderProps) {
  if (useIsWindowShort()) {
    return (
      <View className="px-6">
        <SectionHeading title={title} />
      </View>
    );
  }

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
