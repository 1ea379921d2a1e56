// Numbers are stored as differences on a 0.01 grid, zigzagged, five bits to a character, low bits first.
// Characters 63–94 ("?" to "^") end a number and 95–126 ("_" to "~") continue it.
export const STEPS_PER_UNIT = 100;
const FINAL_DIGIT = 63;
const CONTINUED_DIGIT = 95;
const BASE = 32;
const LARGEST_PLACE = BASE ** 9;

/** The value that packing would store. */
export function snapToGrid(value: number): number {
  'worklet';
  return Math.round(value * STEPS_PER_UNIT) / STEPS_PER_UNIT;
}

// Arithmetic rather than bit operations: far from the origin a coordinate exceeds 32 bits.
function pack(values: readonly number[], stride: number): string {
  const codes: number[] = [];
  const previous = [0, 0];
  for (let i = 0; i < values.length; i++) {
    const steps = Math.round(values[i] * STEPS_PER_UNIT);
    const delta = steps - previous[i % stride];
    previous[i % stride] = steps;
    let rest = delta < 0 ? -2 * delta - 1 : 2 * delta;
    for (; rest >= BASE; rest = Math.floor(rest / BASE)) codes.push(CONTINUED_DIGIT + (rest % BASE));
    codes.push(FINAL_DIGIT + rest);
  }
  return String.fromCharCode(...codes);
}

function unpack(text: string, stride: number): number[] {
  const values: number[] = [];
  const { length } = text;
  let due = 0;
  let other = 0;
  let allDigits = 0;
  let i = 0;
  while (i < length) {
    let digit = text.charCodeAt(i++) - FINAL_DIGIT;
    let zigzag = digit;
    allDigits |= digit;
    // A digit that is continued reads 32 too high, which is one of the next.
    for (let place = BASE; digit >= BASE; place *= BASE) {
      digit = text.charCodeAt(i++) - FINAL_DIGIT;
      zigzag += (digit - 1) * place;
      allDigits |= place > LARGEST_PLACE ? -1 : digit;
    }
    // Dividing by -2 would have Chromium throw away its compiled code over and over, and take several times as long.
    const steps = due + (zigzag & 1 ? -1 - zigzag : zigzag) / 2;
    values.push(steps / STEPS_PER_UNIT);
    // With a stride of two, x and y take turns.
    due = stride === 2 ? other : steps;
    other = steps;
  }
  const isWhole = i === length && length > 0 && values.length % stride === 0;
  if (!isWhole || allDigits < 0 || allDigits >= 2 * BASE) throw new Error('Damaged stroke data');
  return values;
}

export const packPoints = (points: readonly number[]) => pack(points, 2);
export const unpackPoints = (text: string) => unpack(text, 2);
export const packPressures = (pressures: readonly number[]) => pack(pressures, 1);
export const unpackPressures = (text: string) => unpack(text, 1);

// The usual lengths come first, because a counted repeat is slow without a JIT.
const NUMBER = '(?:[_-~][?-^]|[?-^]|[_-~]{2,9}[?-^])';
const WHOLE_POINTS = new RegExp(`^(?:${NUMBER}${NUMBER})+$`);
const WHOLE_PRESSURES = new RegExp(`^(?:${NUMBER})+$`);

/** Whether unpacking would succeed, at a fraction of its cost. */
export const isPackedPoints = (text: string) => WHOLE_POINTS.test(text);
export const isPackedPressures = (text: string) => WHOLE_PRESSURES.test(text);

/** Only the first point is absolute, so a move rewrites just that. */
export function shiftPackedPoints(text: string, dx: number, dy: number): string {
  let end = 0;
  while (text.charCodeAt(end++) >= CONTINUED_DIGIT);
  while (text.charCodeAt(end++) >= CONTINUED_DIGIT);
  const start = unpack(text.slice(0, end), 2);
  return pack([start[0] + dx, start[1] + dy], 2) + text.slice(end);
}

/** How many numbers the text holds. */
export function countPacked(text: string): number {
  let count = 0;
  for (let i = 0; i < text.length; i++) if (text.charCodeAt(i) < CONTINUED_DIGIT) count++;
  return count;
}
