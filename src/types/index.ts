export type * from './board';
export type * from './geometry';
export type * from './note';
export type * from './notebook';
export type * from './settings';
