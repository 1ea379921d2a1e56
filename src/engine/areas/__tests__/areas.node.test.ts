import * as fc from 'fast-check';
import { kindOf } from '@/model';
import { centerOf, containsBounds, containsPoint, inflate, overlaps } from '@/utils/geometry';
import { AREA_GAP, findAreas, inkPiecesOf, mainOf, partsOf } from '..';
import { dot, figure, line, word } from './marks';

const groupsOf = (items) => findAreas(items).map((area) => area.items);

describe('areas', () => {
  test('nine lessons with gaps between them come in reading order, however they were written', () => {
    const lessons = Array.from({ length: 9 }, (_, i) => {
      const [x, y] = [(i % 3) * 1500, Math.floor(i / 3) * 1400 - (i % 3) * 60];
      return [...word(x, y, 40), ...word(x, y + 300, 20), ...word(x, y + 500 + i, 30)];
    });
    const found = findAreas([...lessons].reverse().flat());
    expect(found.map((area) => area.items)).toEqual(lessons);
  });

  test('writing in the blank corner of a diagonal, or in the middle of a vast circle, is an area of its own', () => {
    const writing = word(4000, 500);
    for (const big of [figure('arrow', 0, 0, 5000, 5000), figure('ellipse', 1000, -2500, 6000, 6000)]) {
      expect(groupsOf([big, ...writing])).toEqual([[big], writing]);
    }
  });

  test('a long line joins what lies at its ends', () => {
    expect(findAreas([...word(0, 0), line(50, 50, 9000, 7000), ...word(9000, 7050)])).toHaveLength(1);
  });

  test('a highlight across a page of writing belongs to it, and its points are never unpacked', () => {
    const page = Array.from({ length: 30 }, (_, row) => word(0, row * 30, 50)).flat();
    const highlight = { ...line(-30, 20, 1040, 850), points: 'unreadable' };
    expect(findAreas([highlight, ...page])).toEqual([
      expect.objectContaining({ minX: highlight.minX, maxX: highlight.maxX }),
    ]);
  });

  test.each([
    ['a dot', [dot(30_000, 0)]],
    ['several dots', [dot(30_000, 0), dot(30_010, 0), dot(30_020, 0), dot(30_030, 0)]],
    ['a long stray swipe', [line(30_000, 0, 33_000, 900)]],
  ])('a small drawing, not %s made later, is the main work', (_, strays) => {
    const drawing = [line(0, 0, 120, 90), line(0, 90, 120, 0)];
    expect(mainOf(findAreas([...drawing, ...strays])).items).toEqual(drawing);
  });

  test('an empty board has no areas and no main work', () => {
    expect([findAreas([]), mainOf([])]).toEqual([[], null]);
  });

  test('a long column is cut into parts from the top down, which leave nothing out', () => {
    const column = Array.from({ length: 200 }, (_, row) => word(0, row * 100)).flat();
    const parts = partsOf(findAreas(column)[0], { width: 3600, height: 6000 });
    expect(parts.map((part) => Math.round(part.minY / 5000) + 0)).toEqual([0, 1, 2, 3]);
    expect(column.filter((item) => !parts.some((part) => containsBounds(part, item)))).toEqual([]);
  });

  test('a line across the whole canvas makes few pieces, and no parts of its own', () => {
    const [near, far] = [word(0, 0), word(9e11, 9e11)];
    const across = figure('line', 0, 0, 9e11, 9e11);
    expect(inkPiecesOf(across, 200).length).toBeLessThan(10_000);
    const parts = findAreas([...near, across, ...far]).flatMap((area) => partsOf(area, { width: 3600, height: 6000 }));
    expect(parts.length).toBeLessThanOrEqual(3);
    expect(parts.some((part) => containsPoint(part, centerOf(far[0])))).toBe(true);
  });
});

describe('on random boards', () => {
  const place = fc.integer({ min: -4000, max: 4000 });
  const span = fc.oneof(fc.integer({ min: -150, max: 150 }), fc.integer({ min: -2500, max: 2500 }));
  const anyItem = fc
    .tuple(fc.constantFrom('stroke', 'rect', 'ellipse', 'diamond', 'arrow', 'text'), place, place, span, span)
    .map(([kind, x, y, w, h]) => {
      if (kind === 'stroke') return line(x, y, x + w, y + h / 3, x + w / 2, y + h);
      if (kind === 'text') return figure(kind, x, y, Math.abs(w), Math.abs(h), { text: 'note', fontSize: 20 });
      return figure(kind, x, y, w, h);
    });
  const boards = fc.array(anyItem, { maxLength: 25 });
  const pointsOf = (item) =>
    kindOf(item)
      .outline(item, 1)
      .flatMap(({ points }) => points.flatMap((x, i) => (i % 2 ? [] : { x, y: points[i + 1] })));

  test('pieces are small and cover the whole outline', async () => {
    await fc.assert(
      fc.property(anyItem, (item) => {
        const pieces = inkPiecesOf(item, 200);
        const sides = pieces.flatMap((piece) => [piece.maxX - piece.minX, piece.maxY - piece.minY]);
        expect(Math.max(...sides)).toBeLessThan(200.01);
        const isCovered = (point) => pieces.some((piece) => containsPoint(inflate(piece, 1), point));
        expect(pointsOf(item).every(isCovered)).toBe(true);
      }),
    );
  });

  test('each item lies in exactly one area, whatever the order of the items', async () => {
    await fc.assert(
      fc.property(boards, (items) => {
        const areas = findAreas(items);
        expect(areas.flatMap((area) => area.items).sort((a, b) => a.z - b.z)).toEqual(items);
        expect(areas.every((area) => area.items.every((item) => containsBounds(inflate(area, 2), item)))).toBe(true);
        expect(groupsOf([...items].reverse()).map((group) => [...group].reverse())).toEqual(groupsOf(items));
      }),
    );
  });

  test('no ink lies within the gap of another area', async () => {
    const spotsOf = (area) => area.items.flatMap(pointsOf).map(({ x, y }) => ({ minX: x, minY: y, maxX: x, maxY: y }));
    await fc.assert(
      fc.property(boards, (items) => {
        const [first = [], ...others] = findAreas(items).map(spotsOf);
        const isNearFirst = (spot) => first.some((own) => overlaps(inflate(own, AREA_GAP - 2), spot));
        expect(others.flat().some(isNearFirst)).toBe(false);
      }),
    );
  });
});
