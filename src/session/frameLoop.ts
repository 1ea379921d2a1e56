import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { needsTicks, type Gesture, type TouchInput } from '@/engine';
import { clearStage, feedStage, showStage, sightOf, type Sight, type Stage } from '@/render';

export type Report = { readonly sight: Sight; readonly gestures: readonly Gesture[] };

/** Lives on the UI thread, and asks for frames only while something moves. */
export type FrameLoop = {
  readonly stage: Stage;
  readonly viewId: number;
  readonly onReport: (report: Report) => void;
  reported: Sight;
  isAwake: boolean;
  isClosed: boolean;
};

/** Only the UI thread reads or writes the value. */
export type FrameLoopRef = SharedValue<FrameLoop | null>;

function report(loop: FrameLoop): void {
  'worklet';
  const { router } = loop.stage;
  const { gestures } = router;
  const sight = sightOf(router);
  const keys = ['camera', 'heading', 'isZooming', 'isMoving', 'isTouching'] as const;
  if (gestures.length === 0 && keys.every((key) => sight[key] === loop.reported[key])) return;
  router.gestures = [];
  loop.reported = sight;
  scheduleOnRN(loop.onReport, { sight, gestures });
}

export function wakeLoop(loop: FrameLoop): void {
  'worklet';
  if (loop.isAwake) return;
  loop.isAwake = true;
  const step = () => {
    if (loop.isClosed) return;
    const { stage } = loop;
    feedStage(stage, { type: 'tick' }, performance.now());
    if (stage.isStale) showStage(stage, loop.viewId);
    stage.isStale = false;
    report(loop);
    loop.isAwake = needsTicks(stage.router);
    if (loop.isAwake) requestAnimationFrame(step);
  };
  requestAnimationFrame(step);
}

export function feedLoop(ref: FrameLoopRef, input: TouchInput): void {
  'worklet';
  const loop = ref.value;
  if (!loop) return;
  feedStage(loop.stage, input, performance.now());
  if (loop.stage.router.gestures.length > 0) report(loop);
  wakeLoop(loop);
}

/** A stroke still under the finger is reported before the loop goes. */
export function closeLoop(ref: FrameLoopRef): void {
  'worklet';
  const loop = ref.value;
  if (!loop) return;
  feedLoop(ref, { type: 'release' });
  loop.isClosed = true;
  clearStage(loop.stage);
  ref.value = null;
}
