/** What a stylus reports for everyday writing. A browser's is also what it gives for one that senses no pressure. */
export const NORMAL_PRESSURE = { applePencil: 0.24, android: 0.4, browser: 0.5 };

/** Bends the scale so that `normal` becomes the half pressure that paints the set width. Its ends stay. */
export function evenedPressure(reported: number, normal: number): number {
  'worklet';
  return Math.max(0, reported) ** (Math.log(0.5) / Math.log(normal));
}
