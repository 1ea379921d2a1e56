export { keepCenter, toScreen, visibleArea } from './camera';
export { UNSETTLED_POINTS } from './liveInk';
export type { LiveInk } from './liveInk';
export { createRouter } from './routerState';
export type { Gesture, TouchInput } from './gestures';
export type { Router, TouchRules } from './routerState';
export { needsTicks, routeTouch } from './routeTouch';
