import { View } from 'react-native';

export function SheetHandle() {
  return (
    <View className="items-center pb-1 pt-3">
      <View className="h-1 w-9 rounded-full bg-outline" />
    </View>
  );
}
