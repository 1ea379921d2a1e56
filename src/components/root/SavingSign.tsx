import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui';
import { useSaveStatus } from '@/hooks/data';

/** Shown above every screen while saving takes over a second. */
export function SavingSign() {
  const { top } = useSafeAreaInsets();
  const isBusy = useSaveStatus('isBusy');
  if (!isBusy) return null;

  return (
    <View pointerEvents="none" className="absolute self-center rounded-full bg-inverse-surface px-3" style={{ top }}>
      <AppText variant="caption" tone="inverseOnSurface" aria-live="polite">
        Saving…
      </AppText>
    </View>
  );
}
