import type { TouchInput } from '@/engine';
import type { Point } from '@/types';
import { distanceBetween } from '@/utils/geometry';

/*
 * On phones a gesture knows only the type of its first touch, so a stylus that joins the palm looks like a finger.
 * A second gesture, the probe, therefore looks at each new touch alone. It is dismissed if that is a finger, which
 * frees it for the next, and otherwise follows the stylus. The two hear of a touch in either order.
 */

type RawTouch = Point & { readonly id: number };

export type Sorting = {
  /** What the main gesture has seen land, held until the probe has answered. */
  waiting: (RawTouch & { readonly isFirst: boolean })[];
  probe: { readonly tag: number; readonly touch: RawTouch; verdict: 'unasked' | 'unsure' | 'stylus' } | null;
};

/** Where sorted touches go, and how the probe is made to fail. */
export type Outlets = { feed(input: TouchInput): void; dismiss(tag: number): void };

export type Report =
  | { readonly type: 'down'; readonly touches: readonly RawTouch[]; readonly areAlone: boolean; readonly tag: number }
  | { readonly type: 'move' | 'up'; readonly touches: readonly RawTouch[] }
  | { readonly type: 'cancel' };

const STYLUS_ID = -1;

function landFingers(sorting: Sorting, { feed }: Outlets): void {
  'worklet';
  for (const { id, x, y, isFirst } of sorting.waiting)
    feed({ type: 'down', id, at: { x, y }, isFirst, isStylus: false });
  sorting.waiting = [];
}

function landStylus(sorting: Sorting, { feed }: Outlets): void {
  'worklet';
  const { probe } = sorting;
  if (!probe || probe.verdict === 'stylus') return;
  probe.verdict = 'stylus';
  sorting.waiting = [];
  feed({ type: 'down', id: STYLUS_ID, at: { x: probe.touch.x, y: probe.touch.y }, isFirst: true, isStylus: true });
}

function freeProbe(sorting: Sorting, { dismiss }: Outlets): void {
  'worklet';
  const { probe } = sorting;
  sorting.probe = null;
  if (probe) dismiss(probe.tag);
}

/** A touch that both gestures see, and that has no pressure, is a finger. */
function settleFinger(sorting: Sorting, outlets: Outlets): void {
  'worklet';
  const { probe, waiting } = sorting;
  if (probe?.verdict !== 'unsure' || !waiting.some((touch) => distanceBetween(touch, probe.touch) < 1)) return;
  freeProbe(sorting, outlets);
  landFingers(sorting, outlets);
}

export function hearMain(sorting: Sorting, outlets: Outlets, report: Report): void {
  'worklet';
  if (sorting.probe?.verdict === 'stylus') return;
  if (report.type === 'down') {
    sorting.waiting.push(...report.touches.map((touch, i) => ({ ...touch, isFirst: report.areAlone && i === 0 })));
    return settleFinger(sorting, outlets);
  }
  // Android reports the other touches' moves before the probe can answer, so a move settles nothing.
  if (report.type !== 'move') landFingers(sorting, outlets);
  if (report.type === 'cancel') return outlets.feed(report);
  for (const { id, x, y } of report.touches) outlets.feed({ type: report.type, id, at: { x, y } });
}

export function hearProbe(sorting: Sorting, outlets: Outlets, report: Report): void {
  'worklet';
  if (report.type === 'cancel') {
    sorting.probe = null;
    return outlets.feed({ type: 'cancel', id: STYLUS_ID });
  }
  if (report.type === 'down') {
    if (report.areAlone) sorting.probe = { tag: report.tag, touch: report.touches[0], verdict: 'unasked' };
    return;
  }
  const tip = report.touches.find(({ id }) => id === sorting.probe?.touch.id);
  if (!tip) return;
  // Beside a palm iOS may give no pressure, but it keeps a Pencil from a gesture that holds a finger.
  landStylus(sorting, outlets);
  outlets.feed({ type: report.type, id: STYLUS_ID, at: { x: tip.x, y: tip.y } });
  if (report.type === 'up') freeProbe(sorting, outlets);
}

/** From the probe as it begins and goes on. Only a stylus has a pressure. */
export function hearPressure(sorting: Sorting, outlets: Outlets, pressure: number | undefined): void {
  'worklet';
  if (sorting.probe?.verdict === 'unasked') sorting.probe.verdict = 'unsure';
  if (pressure === undefined) return settleFinger(sorting, outlets);
  landStylus(sorting, outlets);
  outlets.feed({ type: 'pressure', value: pressure });
}

/** For the frame after a touch lands. By then the probe has answered, if it is going to. */
export function stopWaiting(sorting: Sorting, outlets: Outlets): void {
  'worklet';
  hearPressure(sorting, outlets, undefined);
  landFingers(sorting, outlets);
}
