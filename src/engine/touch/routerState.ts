import type { Bounds, Camera, Point, Size } from '@/types';
import type { Figure } from '../recognition/figures';
import type { Gesture } from './gestures';
import type { InkStyle, LiveInk } from './liveInk';
import type { Motion, TrailMark } from './motion';

/** What a lone finger or the stylus does with the current tool. */
export type TouchRole =
  | { readonly kind: 'ink'; readonly style: InkStyle }
  | { readonly kind: 'select'; readonly grab: Bounds | null }
  | { readonly kind: 'drag' | 'tap' | 'pan' };

export type TouchRules = { readonly role: TouchRole; readonly fingersDraw: boolean; readonly viewport?: Size };

export type Contact = {
  readonly id: number;
  readonly start: Point;
  readonly isStylus: boolean;
  readonly isErasing: boolean;
  at: Point;
};

/** Where the board was held when the number of fingers last changed. */
type Grip = { readonly canvas: Point; readonly spread: number; readonly zoom: number };

export type Router = {
  camera: Camera;
  rules: TouchRules;
  motion: Motion | null;
  /** Recognised and not yet collected. */
  gestures: Gesture[];
  /** When the last input was handled, and how long the last touch had waited for that. */
  handledAt: number;
  lag: number;

  /** The touches that count; a palm under the stylus is left out. */
  contacts: Contact[];
  phase: 'idle' | 'undecided' | 'ink' | 'drag' | 'navigate';
  role: TouchRole;
  startedAt: number;
  /** The farthest any contact has been from where it landed. */
  reach: number;
  /** Where the contacts were when there were most of them. */
  landings: Point[];
  /** False for a touch that stopped a glide or may be the writing hand. */
  mayTap: boolean;
  /** Set while a cancelled stroke or drag waits to be kept. */
  cancelledAt: number | null;
  /** Where the touch has been still. `isHeld` once that has lasted long enough to mean something. */
  rest: { readonly at: Point; readonly since: number; isHeld: boolean } | null;

  ink: LiveInk | null;
  inkCount: number;
  /** Set while `ink` shows the figure that resting `at` a spot made of the `drawn` stroke. */
  held: { readonly drawn: LiveInk; readonly figure: Figure; readonly at: Point } | null;

  grip: Grip;
  trail: TrailMark[];
  /** The factor by which the fingers have gone on closing at the smallest zoom. */
  squeeze: number;

  stylusLiftedAt: number;
  /** The view before a movement so slight that it may be the writing hand settling. */
  nudge: { readonly from: Camera; readonly movedAt: number } | null;
};

export function createRouter(camera: Camera): Router {
  'worklet';
  return {
    camera,
    rules: { role: { kind: 'pan' }, fingersDraw: true },
    motion: null,
    gestures: [],
    handledAt: 0,
    lag: 0,
    contacts: [],
    phase: 'idle',
    role: { kind: 'pan' },
    startedAt: 0,
    reach: 0,
    landings: [],
    mayTap: true,
    cancelledAt: null,
    rest: null,
    ink: null,
    inkCount: 0,
    held: null,
    grip: { canvas: camera, spread: 0, zoom: camera.zoom },
    trail: [],
    squeeze: 1,
    stylusLiftedAt: -Infinity,
    nudge: null,
  };
}
