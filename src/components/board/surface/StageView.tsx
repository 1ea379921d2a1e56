import { Canvas, useCanvasRef } from '@shopify/react-native-skia';
import { useImperativeHandle, type Ref } from 'react';
import { StyleSheet } from 'react-native';

export type StageHandle = { viewId(): number | undefined };

export type StageViewProps = { ref: Ref<StageHandle> };

/** The canvas has no children: the frame loop hands it each picture on the UI thread. */
export function StageView({ ref }: StageViewProps) {
  const canvas = useCanvasRef();
  useImperativeHandle(ref, () => ({ viewId: () => canvas.current?.getNativeId() }));

  return <Canvas ref={canvas} colorSpace="srgb" style={StyleSheet.absoluteFill} />;
}
