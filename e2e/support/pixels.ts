import type { Page } from '@playwright/test';
import { colord } from 'colord';
import { PNG } from 'pngjs';
import type { Spot } from './paths';

export type Rgb = [red: number, green: number, blue: number];
export type Area = { x: number; y: number; width: number; height: number };
export type ColorTest = (color: Rgb) => boolean;

function toRgb(color: Rgb | string): Rgb {
  if (typeof color !== 'string') return color;
  const { r, g, b } = colord(color).toRgb();
  return [r, g, b];
}

/** The largest difference in any channel, from 0 to 255. */
export const colorGap = (a: Rgb, b: Rgb) =>
  Math.max(Math.abs(a[0] - b[0]), Math.abs(a[1] - b[1]), Math.abs(a[2] - b[2]));

export function like(color: Rgb | string, tolerance = 24): ColorTest {
  const wanted = toRgb(color);
  return (found) => colorGap(found, wanted) <= tolerance;
}

/** With the paper's colour, this finds ink. */
export function unlike(color: Rgb | string, tolerance = 64): ColorTest {
  const isLike = like(color, tolerance);
  return (found) => !isLike(found);
}

/** A decoded PNG. Spots and areas are in units of `scale` pixels; counts are in pixels. */
export function readPng(bytes: Buffer, scale = 1) {
  const { width, height, data } = PNG.sync.read(bytes);
  const whole: Area = { x: 0, y: 0, width: width / scale, height: height / scale };

  function pixel(column: number, row: number): Rgb {
    const offset = (row * width + column) * 4;
    return [data[offset], data[offset + 1], data[offset + 2]];
  }

  function scan(area: Area, matches: (column: number, row: number) => boolean) {
    const edge = (position: number, limit: number) => Math.min(limit, Math.max(0, Math.round(position * scale)));
    const [left, right] = [edge(area.x, width), edge(area.x + area.width, width)];
    const [top, bottom] = [edge(area.y, height), edge(area.y + area.height, height)];
    const found = { count: 0, left: Infinity, top: Infinity, right: 0, bottom: 0 };
    for (let row = top; row < bottom; row++) {
      for (let column = left; column < right; column++) {
        if (!matches(column, row)) continue;
        found.count++;
        found.left = Math.min(found.left, column);
        found.right = Math.max(found.right, column + 1);
        found.top = Math.min(found.top, row);
        found.bottom = row + 1;
      }
    }
    return found;
  }

  const find = (test: ColorTest, area: Area) => scan(area, (column, row) => test(pixel(column, row)));

  return {
    width: whole.width,
    height: whole.height,
    pixel,
    at: ({ x, y }: Spot) => pixel(Math.floor(x * scale), Math.floor(y * scale)),
    count: (test: ColorTest, area = whole) => find(test, area).count,
    /** The smallest area that holds every matching pixel. With none it is all NaN, which fails a poll but lets it go on. */
    boundsOf(test: ColorTest, area = whole): Area {
      const { count, left, top, right, bottom } = find(test, area);
      if (count === 0) return { x: NaN, y: NaN, width: NaN, height: NaN };
      return { x: left / scale, y: top / scale, width: (right - left) / scale, height: (bottom - top) / scale };
    },
    /** How many pixels differ from those of a picture of the same size. */
    differences: (other: { pixel: typeof pixel }, area = whole, tolerance = 8) =>
      scan(area, (column, row) => colorGap(pixel(column, row), other.pixel(column, row)) > tolerance).count,
  };
}

export type Pixels = ReturnType<typeof readPng>;

/** Waits for the work at hand, however slow the machine is. An edit and its picture pass back and forth a few times. */
export const caughtUp = (page: Page) =>
  page.evaluate(async () => {
    for (let pass = 0; pass < 3; pass++) {
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 }));
      await new Promise(requestAnimationFrame);
    }
  });

/** What is on the screen, addressed in CSS pixels like touches are. */
export async function readScreenNow(page: Page) {
  return readPng(await page.screenshot(), await page.evaluate(() => devicePixelRatio));
}

export const readScreen = (page: Page) => caughtUp(page).then(() => readScreenNow(page));

export const around = ({ x, y }: Spot, reach: number): Area => ({
  x: x - reach,
  y: y - reach,
  width: 2 * reach,
  height: 2 * reach,
});
