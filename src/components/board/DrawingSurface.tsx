import { Canvas, useCanvasRef } from '@shopify/react-native-skia';
import { useRef, type ComponentRef } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useFlingGuard } from '@/components/ui';
import type { SurfaceLayout } from '@/hooks/board';
import type { FrameLoopRef } from '@/session';
import { useBrowserSurface } from './useBrowserSurface';
import { useTouchGesture } from './useTouchGesture';

type DrawingSurfaceProps = {
  loop: FrameLoopRef;
  label: string;
  onLayout: (layout: SurfaceLayout) => void;
};

/** The canvas has no children: the frame loop hands it each picture on the UI thread. */
export function DrawingSurface({ loop, label, onLayout }: DrawingSurfaceProps) {
  const view = useRef<ComponentRef<typeof View>>(null);
  const canvas = useCanvasRef();
  const gesture = useTouchGesture(loop);
  useBrowserSurface(view, loop);
  useFlingGuard(view);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    if (canvas.current && width > 0) onLayout({ viewId: canvas.current.getNativeId(), size: { width, height } });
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
          <Canvas ref={canvas} colorSpace="srgb" style={StyleSheet.absoluteFill} />
        </View>
      </GestureDetector>
    </View>
  );
}
