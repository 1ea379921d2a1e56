import { Canvas, useCanvasRef } from '@shopify/react-native-skia';
import { useImperativeHandle, useState, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { FrameLoopRef } from '@/session';

export type StageHandle = { viewId(): number | undefined };

export type StageViewProps = { ref: Ref<StageHandle>; loop: FrameLoopRef };

// Left to itself an opaque canvas is a SurfaceView, which would not fade with the screen's transition.
const ANDROID = { surfaceType: 'TextureView' } as const;

/** The canvas has no children: the frame loop hands it each picture on the UI thread. */
export function StageView({ ref, loop }: StageViewProps) {
  const canvas = useCanvasRef();
  // Until the loop has painted its paper, an opaque canvas would be black.
  const [hasPaper, setHasPaper] = useState(false);
  useAnimatedReaction(
    () => !!loop.value,
    (isOpen) => {
      if (isOpen) scheduleOnRN(setHasPaper, true);
    },
  );
  useImperativeHandle(ref, () => ({ viewId: () => canvas.current?.getNativeId() }));

  return <Canvas ref={canvas} opaque={hasPaper} android={ANDROID} colorSpace="srgb" style={StyleSheet.absoluteFill} />;
}
