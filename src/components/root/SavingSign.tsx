import { useCallback, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui';
import { useNotebook } from '@/providers/NotebookProvider';

/** Shown above every screen while saving takes over a second. */
export function SavingSign() {
  const notebook = useNotebook();
  const { top } = useSafeAreaInsets();
  const subscribe = useCallback((listener: () => void) => notebook.subscribe('saving', listener), [notebook]);
  const isBusy = useSyncExternalStore(subscribe, notebook.isBusy);
  if (!isBusy) return null;

  return (
    <View pointerEvents="none" className="absolute self-center rounded-full bg-inverse-surface px-3" style={{ top }}>
      <AppText variant="caption" tone="inverseOnSurface" aria-live="polite">
        Saving…
      </AppText>
    </View>
  );
}
