import type { ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Button } from '@/components/ui';
import type { Bounds } from '@/types';

type ClearAreaProps = {
  notice: string | null;
  onLayout: (clear: Bounds) => void;
  /** Given while no content is in view. */
  onBackToContent?: () => void;
  /** Small controls for its top right corner. */
  children: ReactNode;
};

/** The part of the screen between the bars. Touches fall through it to the canvas. */
export function ClearArea({ notice, onLayout, onBackToContent, children }: ClearAreaProps) {
  const { left, right } = useSafeAreaInsets();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { x, y, width, height } = layout;
    if (width > 0) onLayout({ minX: x, minY: y, maxX: x + width, maxY: y + height });
  }

  return (
    <View
      pointerEvents="box-none"
      className="flex-1"
      style={{ marginLeft: left, marginRight: right }}
      onLayout={handleLayout}
    >
      <View pointerEvents="box-none" className="absolute right-2 top-2 flex-row gap-2">
        {children}
      </View>
      {onBackToContent && (
        <Button
          label="Back to content"
          icon="locate"
          kind="tonal"
          className="absolute bottom-2 self-center"
          onPress={onBackToContent}
        />
      )}
      {notice && (
        <View pointerEvents="none" className="absolute left-3 top-4 rounded-full bg-inverse-surface px-4 py-1">
          <AppText variant="action" tone="inverseOnSurface" role="status">
            {notice}
          </AppText>
        </View>
      )}
    </View>
  );
}
