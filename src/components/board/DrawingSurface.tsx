import { useRef, type ComponentRef } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useFlingGuard } from '@/components/ui';
import type { SurfaceLayout } from '@/hooks/board';
import type { FrameLoopRef } from '@/session';
import { StageView, type StageHandle } from './surface/StageView';
import { TouchArea } from './touch/TouchArea';
import { useBrowserSurface } from './useBrowserSurface';

type DrawingSurfaceProps = {
  loop: FrameLoopRef;
  label: string;
  onLayout: (layout: SurfaceLayout) => void;
};

export function DrawingSurface({ loop, label, onLayout }: DrawingSurfaceProps) {
  const view = useRef<ComponentRef<typeof View>>(null);
  const stage = useRef<StageHandle>(null);
  useBrowserSurface(view, loop);
  useFlingGuard(view);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    const viewId = stage.current?.viewId();
    if (viewId !== undefined && width > 0) onLayout({ viewId, size: { width, height } });
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <TouchArea loop={loop}>
        <View
          ref={view}
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onLayout={handleLayout}
        >
          <StageView ref={stage} loop={loop} />
        </View>
      </TouchArea>
    </View>
  );
}
