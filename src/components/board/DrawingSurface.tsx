import { useRef, type ComponentRef } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useFlingGuard } from '@/components/ui';
import type { SurfaceLayout } from '@/hooks/board';
import type { FrameLoopRef } from '@/session';
import { StageView, type StageHandle } from './surface/StageView';
import { useBrowserSurface } from './useBrowserSurface';
import { useTouchGesture } from './useTouchGesture';

type DrawingSurfaceProps = {
  loop: FrameLoopRef;
  label: string;
  onLayout: (layout: SurfaceLayout) => void;
};

export function DrawingSurface({ loop, label, onLayout }: DrawingSurfaceProps) {
  const view = useRef<ComponentRef<typeof View>>(null);
  const stage = useRef<StageHandle>(null);
  const gesture = useTouchGesture(loop);
  useBrowserSurface(view, loop);
  useFlingGuard(view);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    const viewId = stage.current?.viewId();
    if (viewId !== undefined && width > 0) onLayout({ viewId, size: { width, height } });
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View
          ref={view}
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onLayout={handleLayout}
        >
          <StageView ref={stage} />
        </View>
      </GestureDetector>
    </View>
  );
}
