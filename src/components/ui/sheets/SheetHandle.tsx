import { useRef, type ComponentRef } from 'react';
import { View } from 'react-native';
import { useFlingGuard } from '../pickers/useFlingGuard';

export function SheetHandle() {
  const view = useRef<ComponentRef<typeof View>>(null);
  useFlingGuard(view);

  return (
    <View ref={view} className="items-center pb-1 pt-3">
      <View className="h-1 w-9 rounded-full bg-outline" />
    </View>
  );
}
