import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../primitives/AppText';

// Above the tab bar, the create button and the tool tray.
const CLEARANCE = 150;

type ToastProps = { message: string };

export function Toast({ message }: ToastProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View pointerEvents="none" className="absolute inset-x-4 items-center" style={{ bottom: bottom + CLEARANCE }}>
      <View className="rounded-xl bg-inverse-surface px-4 py-3">
        <AppText variant="detail" tone="inverseOnSurface" role="alert">
          {message}
        </AppText>
      </View>
    </View>
  );
}
