export { putting, removing, writesFor } from './change';
export type { Carried, Change, Swap } from './change';
export { createDocument } from './document';
export type { BoardDocument } from './document';
export { byDepth, createScene } from './scene';
export type { Scene } from './scene';
