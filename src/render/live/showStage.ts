import type { ISkiaViewApi } from '@shopify/react-native-skia';
import { recordFrame } from './recordFrame';
import type { Stage } from './stage';

// Skia installs this global and does not export it. Its own Canvas shows each frame the same way.
declare const globalThis: { SkiaViewApi: ISkiaViewApi };
const { SkiaViewApi } = globalThis;

export function showStage(stage: Stage, viewId: number): void {
  'worklet';
  const frame = recordFrame(stage);
  SkiaViewApi.setJsiProperty(viewId, 'picture', frame);
  stage.frame?.dispose();
  stage.frame = frame;
}
