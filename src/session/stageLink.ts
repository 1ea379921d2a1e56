import type { TouchInput, TouchRules } from '@/engine';
import { createStage, receiveDelivery, sightOf, type Brush, type Delivery, type Screen } from '@/render';
import type { Camera } from '@/types';
import { closeLoop, feedLoop, wakeLoop, type FrameLoopRef, type Report } from './frameLoop';
import { onUiThread } from './onUiThread';

type Opening = { readonly viewId: number; readonly camera: Camera; readonly screen: Screen };

function openLoop(ref: FrameLoopRef, { viewId, camera, screen }: Opening, onReport: (report: Report) => void) {
  'worklet';
  const stage = createStage(camera, screen);
  ref.value = {
    stage,
    viewId,
    onReport,
    reported: sightOf(stage.router),
    isAwake: false,
    isClosed: false,
  };
  wakeLoop(ref.value);
}

function setRules(ref: FrameLoopRef, rules: TouchRules, brush: Brush | null) {
  'worklet';
  if (!ref.value) return;
  ref.value.stage.router.rules = rules;
  ref.value.stage.brush = brush;
}

function setScreen(ref: FrameLoopRef, screen: Screen) {
  'worklet';
  if (!ref.value) return;
  ref.value.stage.screen = screen;
  ref.value.stage.isStale = true;
  wakeLoop(ref.value);
}

function deliver(ref: FrameLoopRef, delivery: Delivery) {
  'worklet';
  if (!ref.value) return;
  receiveDelivery(ref.value.stage, delivery);
  wakeLoop(ref.value);
}

/** The JS thread's handle on the stage. Calls arrive in the order they are made. */
export function openStageLink(ref: FrameLoopRef, opening: Opening, onReport: (report: Report) => void) {
  onUiThread(openLoop, ref, opening, onReport);
  return {
    send: (input: TouchInput) => onUiThread(feedLoop, ref, input),
    setRules: (rules: TouchRules, brush: Brush | null) => onUiThread(setRules, ref, rules, brush),
    setScreen: (screen: Screen) => onUiThread(setScreen, ref, screen),
    deliver: (delivery: Delivery) => onUiThread(deliver, ref, delivery),
    close: () => onUiThread(closeLoop, ref),
  };
}
