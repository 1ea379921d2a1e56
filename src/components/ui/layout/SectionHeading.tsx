import { View } from 'react-native';
import { AccentStroke } from '../primitives/AccentStroke';
import { AppText } from '../primitives/AppText';

type SectionHeadingProps = { title: string };

export function SectionHeading({ title }: SectionHeadingProps) {
  return (
    <View className="pb-2 pt-3">
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <AccentStroke width={52} />
    </View>
  );
}
