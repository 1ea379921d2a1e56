export type Point = { readonly x: number; readonly y: number };

export type Size = { readonly width: number; readonly height: number };

export type Bounds = { readonly minX: number; readonly minY: number; readonly maxX: number; readonly maxY: number };

export type Frame = { readonly x: number; readonly y: number; readonly w: number; readonly h: number };

export type Range = { readonly min: number; readonly max: number };

/** screen = (canvas − view) × zoom, where `x` and `y` are the view. */
export type Camera = { readonly x: number; readonly y: number; readonly zoom: number };
