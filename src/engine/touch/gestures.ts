import type { Polyline } from '@/model';
import type { Camera, Point } from '@/types';
import type { FigureShape } from '../recognition/figures';
import type { InkStyle } from './liveInk';

/** A place that a touch passed between two reports. */
export type Waypoint = { readonly at: Point; readonly pressure: number; readonly time: number };

/** `isErasing` is a stylus's eraser end, or its barrel button held. */
type Touch = { readonly id: number; readonly at: Point; readonly isErasing?: boolean };

/** `isFirst` says that the system holds no other touch, so any that is still counted was cancelled or lost its lift. */
export type Landing = Touch & { readonly isStylus: boolean; readonly isMouse?: boolean; readonly isFirst: boolean };

/** Points are in screen pixels. `time` is when it happened, where the platform says; it may be handled much later. */
export type TouchInput = { readonly time?: number } & (
  | (Landing & { readonly type: 'down' })
  | (Touch & { readonly type: 'move' | 'up'; readonly via?: readonly Waypoint[] })
  | { readonly type: 'pressure'; readonly value: number }
  | { readonly type: 'wheel'; readonly at: Point; readonly pan: Point; readonly zoomBy: number }
  | { readonly type: 'look'; readonly camera: Camera; readonly isAnimated: boolean }
  // The system takes one touch, or all of them.
  | { readonly type: 'cancel'; readonly id?: number }
  // `release` is the app letting go of the touches, and keeps all their work.
  | { readonly type: 'release' | 'tick' }
);

/** What a hold made of a stroke. Without a `shape` it stays ink. */
export type Tidying = { readonly drawn: Polyline; readonly shape: FigureShape | null };

/** `hold` starts a finger's lasso, and `eraseStart` an eraser's drag whatever the tool. */
export type PlacedGestureType = 'tap' | 'hold' | 'lassoStart' | 'eraseStart' | 'dragStart' | 'dragMove';

/** Points are in canvas units. */
export type Gesture =
  | {
      readonly type: 'inked';
      readonly serial: number;
      readonly style: InkStyle;
      readonly samples: Polyline;
      readonly tidying?: Tidying;
    }
  | { readonly type: PlacedGestureType; readonly at: Point; readonly zoom: number }
  | { readonly type: 'straightened' | 'dragEnd' | 'dragCancel' | 'undo' | 'redo' }
  // The stylus has landed, or left the glass.
  | { readonly type: 'stylus' | 'stylusUp' }
  // The system took a stroke or drag away; a pinch went on well past the smallest zoom.
  | { readonly type: 'interrupted' | 'pinchedPastLimit' };
