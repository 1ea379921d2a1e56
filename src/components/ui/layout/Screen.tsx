import type { ReactNode } from 'react';
import { I18nManager, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type ScreenProps = { children: ReactNode };

export function Screen({ children }: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  const [paddingStart, paddingEnd] = I18nManager.isRTL ? [right, left] : [left, right];
  return (
    <View className="flex-1 bg-surface" style={{ paddingTop: top, paddingStart, paddingEnd }}>
      {children}
    </View>
  );
}
