import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type ScreenProps = { children: ReactNode };

export function Screen({ children }: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-surface" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      {children}
    </View>
  );
}
