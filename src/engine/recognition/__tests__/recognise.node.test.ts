import * as fc from 'fast-check';
import { recognise } from '../recognise';
import { around, FIGURES, polar, sketch, through } from './sketch';

const within = (min, max) => fc.integer({ min: 0, max: 100 }).map((share) => min + ((max - min) * share) / 100);

const manner = fc.record({
  w: within(90, 300),
  h: within(90, 300),
  tilt: within(-6, 6),
  start: within(0, 1),
  laps: within(0.95, 1.12),
  wobble: within(0, 0.04),
  phase: within(0, 6),
});

test.each(Object.keys(FIGURES))('a %s is known from any start, either way round, at any place and zoom', (name) => {
  const [zooms, places] = [fc.constantFrom(0.1, 1, 8), fc.constantFrom(0, -1e9)];
  return fc.assert(
    fc.property(manner, fc.boolean(), zooms, places, (how, isReversed, zoom, place) => {
      const path = sketch(FIGURES[name], how);
      const points = (isReversed ? path.reverse() : path).flat().map((value) => place + value / zoom);
      const { name: found, shape } = recognise(points, zoom);
      expect([found, shape?.kind]).toEqual([name, name === 'triangle' ? undefined : name]);
      if (!shape) return;
      const misses = [shape.w * zoom - how.w, shape.h * zoom - how.h, (shape.x + shape.w / 2 - place) * zoom - 200];
      expect(Math.max(...misses.map(Math.abs))).toBeLessThan(0.12 * Math.max(how.w, how.h));
    }),
  );
});

test.each(['rect', 'ellipse'])('a tilted %s keeps its tilt, as ink', (name) => {
  expect(recognise(sketch(FIGURES[name], { h: 70, tilt: 35 }).flat(), 1)).toMatchObject({ name, shape: null });
});

test('nearly equal sides become equal', () => {
  const { shape } = recognise(sketch(FIGURES.ellipse, { w: 126 }).flat(), 1);
  expect(shape.w).toBe(shape.h);
});

test.each([
  ['a cloud', polar((angle) => 0.8 + 0.2 * Math.abs(Math.sin(3.5 * angle)))],
  ['a star', around([0, -1, 0.6, 0.8, -0.95, -0.3, 0.95, -0.3, -0.6, 0.8])],
  ['a heart', around([0, 1, -0.9, -0.1, -1, -0.6, -0.5, -1, 0, -0.3, 0.5, -1, 1, -0.6, 0.9, -0.1])],
  ['a spiral', polar((angle) => 0.1 + angle / 17, 2.5)],
  ['an 8', polar((angle) => Math.sin(angle) ** 2)],
  ['a bow tie', around([-1, -1, 1, 1, 1, -1, -1, 1])],
  ['a C', polar(() => 1, 0.72)],
  ['a U', through([-1, -1, -1, 1, 1, 1, 1, -1])],
  ['a 9', [...polar(() => 0.5), ...through([0.5, 0, 0.5, 1.6])]],
  ['a Z', through([-1, -1, 1, -1, -1, 1, 1, 1])],
])('%s stays as drawn', (_, figure) => {
  expect(recognise(sketch(figure, { w: 150, h: 150, wobble: 0.01 }).flat(), 1)).toBeNull();
});

test('an o of handwriting size stays a letter', () => {
  expect(recognise(sketch(FIGURES.ellipse, { w: 34, h: 42 }).flat(), 1)).toBeNull();
});

test('any scribble gives nothing, or a figure near where it was drawn', () => {
  const coordinate = fc.oneof(fc.integer({ min: 0, max: 300 }), fc.constantFrom(0, 100));
  return fc.assert(
    fc.property(fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 }), (spots) => {
      const points = recognise([...spots, spots[0]].flat(), 1)?.points ?? [];
      expect(points.filter((value) => !(value > -200 && value < 500))).toEqual([]);
    }),
    { numRuns: 500 },
  );
});
