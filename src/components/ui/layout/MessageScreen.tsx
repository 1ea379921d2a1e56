import { View } from 'react-native';
import { AccentStroke } from '../primitives/AccentStroke';
import { AppText } from '../primitives/AppText';
import { Button } from '../primitives/Button';

type MessageScreenProps = { title: string; message: string; action?: { label: string; onPress: () => void } };

export function MessageScreen({ title, message, action }: MessageScreenProps) {
  return (
    <View className="flex-1 items-center justify-center bg-surface px-8">
      <AppText variant="heading" role="heading" className="text-center">
        {title}
      </AppText>
      <AccentStroke width={72} />
      <AppText tone="onSurfaceVariant" className="mb-6 mt-3 max-w-md text-center">
        {message}
      </AppText>
      {action && <Button {...action} />}
    </View>
  );
}
