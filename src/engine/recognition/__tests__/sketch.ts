import { line } from '../../__tests__/hand';

/** Spots along a flat list of corners. */
export function through(corners, stepsASide = 24) {
  const corner = (i) => corners.slice(2 * i, 2 * i + 2);
  const sides = Array.from({ length: corners.length / 2 - 1 }, (_, i) => line(corner(i), corner(i + 1), stepsASide));
  return [corner(0), ...sides.flatMap((side) => side.slice(1))];
}

export const around = (corners, stepsASide?) => through([...corners, corners[0], corners[1]], stepsASide);

/** Spots about the origin, at a distance that depends on the angle. */
export const polar = (radiusAt, turns = 1) =>
  line([0, 0], [2 * Math.PI * turns, 0], 96).map(([a]) => [radiusAt(a) * Math.cos(a), radiusAt(a) * Math.sin(a)]);

/** Each fills the square from -1 to 1. */
export const FIGURES = {
  ellipse: polar(() => 1),
  rect: around([-1, -1, 1, -1, 1, 1, -1, 1]),
  diamond: around([0, -1, 1, 0, 0, 1, -1, 0]),
  triangle: around([0.2, -1, 1, 1, -1, 1], 32),
};

/** A figure as an unsteady hand draws it. `start` and `laps` are in shares of the way round, `tilt` in degrees. */
export function sketch(figure, { w = 200, h = 120, tilt = 0, start = 0, laps = 1, wobble = 0.03, phase = 0 } = {}) {
  const [cos, sin] = [Math.cos((tilt * Math.PI) / 180), Math.sin((tilt * Math.PI) / 180)];
  return Array.from({ length: Math.round(figure.length * laps) }, (_, i) => {
    const [across, down] = figure[(i + Math.round(start * figure.length)) % figure.length];
    const x = ((across + wobble * Math.sin(i / 7 + phase)) * w) / 2;
    const y = ((down + wobble * Math.sin(i / 5 + 2 * phase)) * h) / 2;
    return [200 + x * cos - y * sin, 300 + x * sin + y * cos];
  });
}
