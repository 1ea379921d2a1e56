import type { Polyline } from '@/model';
import type { Bounds, Camera, Point } from '@/types';
import type { InkStyle, LiveInk } from './liveInk';
import type { Motion, TrailMark } from './motion';

/** A place that a touch passed between two reports. */
export type Waypoint = { readonly at: Point; readonly pressure: number; readonly time: number };

/** Points are in screen pixels. `time` is when it happened, where the platform says; it may be handled much later. */
export type TouchInput = { readonly time?: number } &
  // `isFirst` says that the system holds no other touch, so any that is still counted was cancelled or lost its lift.
  (
    | {
        readonly type: 'down';
        readonly id: number;
        readonly at: Point;
        readonly isStylus: boolean;
        readonly isFirst: boolean;
      }
    | { readonly type: 'move' | 'up'; readonly id: number; readonly at: Point; readonly via?: readonly Waypoint[] }
    | { readonly type: 'pressure'; readonly value: number }
    | { readonly type: 'wheel'; readonly at: Point; readonly pan: Point; readonly zoomBy: number }
    | { readonly type: 'look'; readonly camera: Camera; readonly isAnimated: boolean }
    // `cancel` is the system taking the touches; `release` is the app letting go of them, and keeps all their work.
    | { readonly type: 'cancel' | 'release' | 'tick' }
  );

/** What a lone finger or the stylus does with the current tool. */
export type TouchRole =
  | { readonly kind: 'ink'; readonly style: InkStyle }
  | { readonly kind: 'select'; readonly grab: Bounds | null }
  | { readonly kind: 'drag' | 'tap' | 'pan' };

export type TouchRules = { readonly role: TouchRole; readonly fingersDraw: boolean };

/** Points are in canvas units. */
export type Gesture =
  | { readonly type: 'inked'; readonly serial: number; readonly style: InkStyle; readonly samples: Polyline }
  | { readonly type: 'tap' | 'hold' | 'dragStart' | 'dragMove'; readonly at: Point; readonly zoom: number }
  | { readonly type: 'stylus' | 'straightened' | 'dragEnd' | 'dragCancel' | 'undo' | 'redo' };

export type Contact = { readonly id: number; readonly start: Point; readonly isStylus: boolean; at: Point };

/** Where the board was held when the number of fingers last changed. */
export type Grip = { readonly canvas: Point; readonly spread: number; readonly zoom: number };

export type Router = {
  camera: Camera;
  rules: TouchRules;
  motion: Motion | null;
  /** The touches that count; a palm under the stylus is left out. */
  contacts: Contact[];
  phase: 'idle' | 'undecided' | 'ink' | 'drag' | 'navigate';
  role: TouchRole;
  startedAt: number;
  /** The farthest any contact has been from where it landed. */
  reach: number;
  mostContacts: number;
  /** False for a touch that stopped a glide or may be the writing hand. */
  mayTap: boolean;
  stylusLiftedAt: number;
  /** Set while a cancelled stroke or drag waits to be kept. */
  cancelledAt: number | null;
  /** Where the touch has been still. `isHeld` once that has lasted long enough to mean something. */
  rest: { readonly at: Point; readonly since: number; isHeld: boolean } | null;
  /** The stroke as it was drawn, while `ink` shows it straightened. */
  drawn: LiveInk | null;
  /** When the last input was handled, and how long the last touch had waited for that. */
  handledAt: number;
  lag: number;
  ink: LiveInk | null;
  inkCount: number;
  grip: Grip;
  trail: TrailMark[];
  /** Recognised and not yet collected. */
  gestures: Gesture[];
};

export function createRouter(camera: Camera): Router {
  'worklet';
  return {
    camera,
    rules: { role: { kind: 'pan' }, fingersDraw: true },
    motion: null,
    contacts: [],
    phase: 'idle',
    role: { kind: 'pan' },
    startedAt: 0,
    reach: 0,
    mostContacts: 0,
    mayTap: true,
    stylusLiftedAt: -Infinity,
    cancelledAt: null,
    rest: null,
    drawn: null,
    handledAt: 0,
    lag: 0,
    ink: null,
    inkCount: 0,
    grip: { canvas: camera, spread: 0, zoom: camera.zoom },
    trail: [],
    gestures: [],
  };
}
