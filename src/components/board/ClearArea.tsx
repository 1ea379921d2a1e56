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
  /** Small controls to show above it, at the right. */
  children: ReactNode;
};

/** The part of the screen between the controls. Touches fall through it to the canvas. */
export function ClearArea({ notice, onLayout, onBackToContent, children }: ClearAreaProps) {
  const { left, right } = useSafeAreaInsets();
  const sides = { marginLeft: left, marginRight: right };

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { x, y, width, height } = layout;
    if (width > 0) onLayout({ minX: x, minY: y, maxX: x + width, maxY: y + height });
  }

  return (
    <>
      <View pointerEvents="box-none" className="flex-row items-center justify-end gap-2 px-2 pt-2" style={sides}>
        {notice && (
          <View pointerEvents="none" className="mr-auto rounded-full bg-inverse-surface px-4 py-1">
            <AppText variant="action" tone="inverseOnSurface" role="status">
              {notice}
            </AppText>
          </View>
        )}
        {children}
      </View>
      <View
        pointerEvents="box-none"
        className="flex-1 items-center justify-end pb-2"
        style={sides}
        onLayout={handleLayout}
      >
        {onBackToContent && <Button label="Back to content" icon="locate" kind="tonal" onPress={onBackToContent} />}
      </View>
    </>
  );
}
