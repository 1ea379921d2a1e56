// The short way through packed points, for ink that is seen from afar. Without a JIT, a call or a named constant for
// each number would double its time, so the format in packing.ts is spelled out here at each place that reads one.

const codes = new Uint8Array(4096);
const encoder = new TextEncoder();
const spots: number[] = [];

/** In steps of the packing grid. `spots` holds the first point, then the offset of each other one from that. */
export type Sketch = { readonly spots: readonly number[]; readonly longestHop: number };

/** A stroke's ends, and the samples between that each lie over `least` from the one before. Null if it is very long. */
export function skimPoints(text: string, least: number): Sketch | null {
  const bytes = codes;
  const found = spots;
  if (text.length > bytes.length) return null;
  encoder.encodeInto(text, bytes);
  const last = text.length - 1;
  let reach = -1;
  let longest = 0;
  let count = 0;
  let fromX = 0;
  let fromY = 0;
  let x = 0;
  let y = 0;

  for (let i = -1; i < last;) {
    let zigzag = bytes[++i] - 63;
    if (zigzag > 31) {
      let digit = bytes[++i] - 64;
      zigzag += digit << 5;
      if (digit > 30) for (let place = 1024; digit > 30; place *= 32) zigzag += (digit = bytes[++i] - 64) * place;
    }
    x += (zigzag & 1 ? -1 - zigzag : zigzag) / 2;

    zigzag = bytes[++i] - 63;
    if (zigzag > 31) {
      let digit = bytes[++i] - 64;
      zigzag += digit << 5;
      if (digit > 30) for (let place = 1024; digit > 30; place *= 32) zigzag += (digit = bytes[++i] - 64) * place;
    }
    y += (zigzag & 1 ? -1 - zigzag : zigzag) / 2;

    const squared = x * x + y * y;
    if (squared > reach) {
      found[count++] = fromX += x;
      found[count++] = fromY += y;
      if (count === 2) {
        reach = least * least;
        fromX = fromY = 0;
      } else if (squared > longest) longest = squared;
      x = y = 0;
    }
  }
  found[count++] = fromX + x;
  found[count++] = fromY + y;
  return { spots: found.slice(0, count), longestHop: Math.sqrt(longest) };
}

/** The mean of packed pressures, in steps of the packing grid. Of a very long stroke, only the start counts. */
export function skimPressures(text: string): number {
  const bytes = codes;
  const last = encoder.encodeInto(text, bytes).written - 1;
  let pressure = 0;
  let sum = 0;
  let count = 0;
  for (let i = -1; i < last; count++) {
    let zigzag = bytes[++i] - 63;
    if (zigzag > 31) zigzag += (bytes[++i] - 64) << 5;
    sum += pressure += zigzag & 1 ? ~(zigzag >> 1) : zigzag >> 1;
  }
  return sum / count;
}
