import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { PaperGrain } from '../primitives/PaperGrain';

export function SheetPaper({ style }: BottomSheetBackgroundProps) {
  return (
    <View pointerEvents="none" style={style}>
      <View className="flex-1 overflow-hidden rounded-t-3xl bg-surface-container-low">
        <PaperGrain />
      </View>
    </View>
  );
}
