import type { ReactNode } from 'react';
import { I18nManager, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** One that `reachesBottom` has no bar under it to keep clear of the home bar. */
type ScreenProps = { reachesBottom?: boolean; children: ReactNode };

export function Screen({ reachesBottom, children }: ScreenProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [paddingStart, paddingEnd] = I18nManager.isRTL ? [right, left] : [left, right];
  return (
    <View
      className="flex-1 bg-surface"
      style={{ paddingTop: top, paddingStart, paddingEnd, paddingBottom: reachesBottom ? bottom : 0 }}
    >
      {/* Floating children ignore their parent's padding. */}
      <View className="flex-1">{children}</View>
    </View>
  );
}
