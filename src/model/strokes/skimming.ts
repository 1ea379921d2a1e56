// The short way through packed points, for ink that is seen from afar. Without a JIT, a call or a named constant for
// each number would double its time, so the format in packing.ts is spelled out here at each place that reads one.

const codes = new Uint8Array(4096);
const encoder = new TextEncoder();

/**
 * Fills `hops` with the first point, then the offset to each next one that is over `least` away, all in steps of the
 * packing grid. Gives how many numbers that is, or 0 if the stroke is very long or a hop is over `most`.
 */
export function skimPoints(text: string, least: number, most: number, hops: number[]): number {
  const bytes = codes;
  if (text.length > bytes.length) return 0;
  encoder.encodeInto(text, bytes);
  const last = text.length - 1;
  let reach = -1;
  let count = 0;
  let x = 0;
  let y = 0;

  for (let i = -1; i < last;) {
    let zigzag = bytes[++i] - 63;
    if (zigzag > 31) {
      let digit = bytes[++i] - 64;
      zigzag += digit << 5;
      if (digit > 30) for (let place = 1024; digit > 30; place *= 32) zigzag += (digit = bytes[++i] - 64) * place;
    }
    x += zigzag & 1 ? (zigzag + 1) / -2 : zigzag / 2;

    zigzag = bytes[++i] - 63;
    if (zigzag > 31) {
      let digit = bytes[++i] - 64;
      zigzag += digit << 5;
      if (digit > 30) for (let place = 1024; digit > 30; place *= 32) zigzag += (digit = bytes[++i] - 64) * place;
    }
    y += zigzag & 1 ? (zigzag + 1) / -2 : zigzag / 2;

    if (x * x + y * y > reach) {
      if (count === 0) reach = least * least;
      else if (x * x + y * y > most * most) return 0;
      hops[count++] = x;
      hops[count++] = y;
      x = y = 0;
    }
  }
  hops[count++] = x;
  hops[count++] = y;
  return count;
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
