import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

type KeptScreenProps = { children: ReactNode };

/** Hides a covered screen on the web, but leaves it laid out. */
export function KeptScreen({ children }: KeptScreenProps) {
  return <View className={`flex-1 ${useIsFocused() ? '' : 'invisible'}`}>{children}</View>;
}
