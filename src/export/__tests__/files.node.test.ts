import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import * as fc from 'fast-check';
import { PNG } from 'pngjs';
import { packPressures } from '@/model';
import { renderPng } from '@/render/snapshot';
import { loadTestFonts } from '@/render/text/__tests__/loadTestFonts';
import { SCRIPT_SAMPLES } from '@/render/text/__tests__/samples';
import { squaredDistanceToSegment } from '@/utils/geometry';
import { exportableBoard, exportableNote } from '..';
import { simplify } from '../vector/simplify';
import { label, labelled, mark, shape, stroke } from './items';

const READERS = ['qpdf', 'pdftoppm', 'rsvg-convert'];
const withReaders =
  process.env.CI || READERS.every((name) => !spawnSync(name, ['--help']).error) ? describe : describe.skip;

const WHITE = { paper: 'white', isTransparent: false, pattern: 'plain' };
const TEXTS = [
  ...Object.values(SCRIPT_SAMPLES),
  'يولد جميع الناس أحرارًا',
  'تمام انسان آزاد پیدا ہوئے ہیں',
  'اشتريت iPhone جديد',
  'شكراً جزيلاً لك',
  'ذَهَبَ الوَلَدُ إِلَى المَدْرَسَةِ',
  'Sprout 🌱 here',
];
const folder = mkdtempSync(path.join(tmpdir(), 'exports-'));
const job = (more = {}) => ({ signal: new AbortController().signal, sliceMs: 1000, ...more });
const planOf = (board, format, layout = 'pages') => board.plan({ format, scale: 1, layout }, job());
const bytesOf = async (plan, ground = WHITE) => Buffer.concat(await plan.render(ground, job()));

function read(bytes, program, ...options) {
  const file = path.join(folder, 'file');
  writeFileSync(file, bytes);
  return execFileSync(
    program,
    options.map((option) => (option === 'FILE' ? file : option)),
    { maxBuffer: 1e8 },
  );
}

const wordsIn = (text) => text.split(/[\s\u200F\u202A-\u202E]+/).filter(Boolean);
const textOf = (pdf) => read(pdf, 'pdftotext', 'FILE', '-').toString();

/** The largest difference in any channel between the means of two pictures' 16 px squares, which hides hinting. */
function worstGap(firstPng, secondPng) {
  const [first, second] = [firstPng, secondPng].map((png) => PNG.sync.read(Buffer.from(png)));
  expect([first.width, first.height]).toEqual([second.width, second.height]);
  const columns = Math.ceil(first.width / 16);
  const sums = new Int32Array(4 * columns * Math.ceil(first.height / 16));
  for (let at = 0; at < first.data.length; at++) {
    const [x, y] = [(at >> 2) % first.width, (at >> 2) / first.width];
    sums[4 * ((y >> 4) * columns + (x >> 4)) + (at & 3)] += first.data[at] - second.data[at];
  }
  return sums.reduce((worst, sum) => Math.max(worst, Math.abs(sum) / 256), 0);
}

function everyKindOfInk() {
  const loop = (x, y) => [x, y + 50, x + 50, y, x + 100, y + 100, x + 30, y + 40, x + 170, y + 30];
  const pressures = packPressures([0.1, 0.5, 1, 0.6, 0.1]);
  return [
    labelled(shape('diamond', 0, 0, 220, 130, { isFilled: true, color: '#3965D5FF' }), 'Good?'),
    labelled(shape('arrow', 220, 65, 180, 10), 'yes'),
    stroke(loop(0, 150), { width: 16, pressures }),
    stroke(loop(220, 150), { width: 16, pressures, color: '#A546A480' }),
    stroke([0, 200, 400, 190], { tool: 'highlighter', color: '#FFD23FFF', width: 30 }),
    stroke([380, 270], { width: 10 }),
    label('Bob 🌱 خطة 계획\njumpy', 0, 280, 44),
  ];
}

beforeAll(() => loadTestFonts(TEXTS));
afterAll(() => rmSync(folder, { recursive: true }));

withReaders('read by qpdf, poppler and librsvg', () => {
  const grounds = [WHITE, { ...WHITE, paper: 'dark', pattern: 'squared' }];

  test.each(grounds)('a PDF on $paper paper is sound, and looks like its preview', async (ground) => {
    const plan = await planOf(exportableBoard('Plan', everyKindOfInk()), 'pdf', 'onePage');
    const pdf = await bytesOf(plan, ground);
    const preview = plan.previews[0](ground);
    const size = ['-scale-to-x', preview.size.width, '-scale-to-y', preview.size.height];
    expect(read(pdf, 'qpdf', '--check', 'FILE').toString()).toContain('No syntax or stream encoding errors');
    expect(worstGap(read(pdf, 'pdftoppm', '-png', ...size, 'FILE'), await renderPng(preview, job()))).toBeLessThan(20);
  });

  test.each(grounds)('an SVG on $paper paper looks like the PNG', async (ground) => {
    const board = exportableBoard('Plan', everyKindOfInk());
    const [svg, png] = [
      await bytesOf(await planOf(board, 'svg'), ground),
      await bytesOf(await planOf(board, 'png'), ground),
    ];
    expect(worstGap(read(svg, 'rsvg-convert', 'FILE'), png)).toBeLessThan(20);
  });

  test('a page of 1,000 looping strokes is sound, and takes under 300 bytes a stroke', async () => {
    const loops = Array.from({ length: 1000 }, (_, index) => {
      const at = (step) => [
        (index % 40) * 15 + step / 5 + 3 * Math.cos(index + step / 4),
        index / 2 + 6 * Math.sin(index + step / 4),
      ];
      return stroke(Array.from({ length: 60 }, (_, step) => at(step)).flat(), { width: 2 });
    });
    const pdf = await bytesOf(await planOf(exportableBoard('Plan', loops), 'pdf'));
    expect(read(pdf, 'qpdf', '--check', 'FILE').toString()).toContain('No syntax or stream encoding errors');
    expect(pdf.length).toBeLessThan(300_000);
  });

  test('the pattern is there only when asked for, and a transparent ground is empty', async () => {
    const board = exportableBoard('Plan', [mark(0, 0), mark(200, 200)]);
    async function colorsIn(format, ground) {
      const bytes = await bytesOf(await planOf(board, format, 'onePage'), { ...WHITE, ...ground });
      const program = { svg: ['rsvg-convert', 'FILE'], pdf: ['pdftoppm', '-png', 'FILE'] }[format];
      const { data, width } = PNG.sync.read(program ? read(bytes, ...program) : bytes);
      return new Set(Array.from({ length: 31 * width }, (_, pixel) => data.readUInt32BE(4 * pixel)));
    }
    for (const format of ['png', 'pdf', 'svg']) {
      expect(await colorsIn(format, {})).toEqual(new Set([0xffffffff]));
      for (const pattern of ['dots', 'ruled']) expect((await colorsIn(format, { pattern })).size).toBeGreaterThan(1);
    }
    for (const format of ['png', 'svg']) expect(await colorsIn(format, { isTransparent: true })).toEqual(new Set([0]));
  });

  test('every word of every script can be extracted from a PDF, whole and once', async () => {
    const board = exportableBoard(
      'Plan',
      TEXTS.map((text, row) => label(text, 0, row * 50)),
    );
    const extracted = textOf(await bytesOf(await planOf(board, 'pdf')));
    expect(wordsIn(extracted).sort()).toEqual(wordsIn(TEXTS.join(' ')).sort());
  });

  test('text with more characters than one font holds is extracted whole', async () => {
    const text = String.fromCharCode(...Array.from({ length: 330 }, (_, index) => 0x100 + index));
    const board = exportableBoard('Plan', [label(text, 0, 0)]);
    expect(wordsIn(textOf(await bytesOf(await planOf(board, 'pdf')))).join('')).toBe(text);
  });

  test('a hyphen at the end of a line is extracted', async () => {
    const board = exportableBoard('Plan', [label('well-\nknown', 0, 0)]);
    expect(wordsIn(textOf(await bytesOf(await planOf(board, 'pdf'))))).toEqual(['well\u2010', 'known']);
  });

  test('a PDF has its title, page numbers and a bookmark for each place', async () => {
    const [title, name] = ['Bio) /Author (é 🌱', '>> endobj 计划'];
    const places = [{ name, area: { minX: -5100, minY: -100, maxX: -4700, maxY: 300 } }];
    const board = exportableBoard(title, [mark(-9000, 0), mark(-5000, 0), shape('line', 0, 9000, 1e11, 1e11)], places);
    const pdf = await bytesOf(await planOf(board, 'pdf'));
    expect(read(pdf, 'pdfinfo', 'FILE').toString()).toContain(title);
    expect(JSON.parse(read(pdf, 'qpdf', '--json', 'FILE')).outlines).toMatchObject([
      { title: name, destpageposfrom1: 2 },
    ]);
    expect(textOf(pdf).replace(/[ \n]/g, '')).toBe('1/3\f2/3\f3/3\f');
  });

  test('lines that lie outside a place cannot be extracted from its page', async () => {
    const places = [{ name: 'Quiz', area: { minX: -20, minY: -20, maxX: 300, maxY: 50 } }];
    const board = exportableBoard('Plan', [label('Question\n\n\nAnswer', 0, 0), label('Marks', 400, 0)], places);
    expect(wordsIn(textOf(await bytesOf(await planOf(board, 'pdf', 'places'))))).toEqual(['Question']);
  });

  test('markup and control characters in an SVG stay text', async () => {
    const text = '</text><script>a & "b"\u0007';
    const svg = await bytesOf(await planOf(exportableBoard(text, [label(text, 0, 0)]), 'svg'));
    expect(PNG.sync.read(read(svg, 'rsvg-convert', 'FILE')).width).toBeGreaterThan(200);
    expect(svg.toString().match(/>&#60;\/text&#62;&#60;script&#62;a &#38; &#34;b&#34; ?</g)).toHaveLength(2);
  });
});

test.each(['pdf', 'svg'])('writing a %s reports rising progress, and stops when it is cancelled', async (format) => {
  const plan = await planOf(
    exportableBoard(
      'Plan',
      [0, 100, 3000, 3100].map((x) => mark(x, 0)),
    ),
    format,
  );
  const seen = [];
  await plan.render(WHITE, job({ onProgress: (fraction) => seen.push(fraction) }));
  expect(seen).toEqual([...seen].sort((a, b) => a - b));
  expect(seen.at(-1)).toBe(1);

  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  await expect(plan.render(WHITE, { signal: controller.signal, sliceMs: 0, onProgress })).rejects.toMatchObject({
    name: 'AbortError',
  });
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('a simplified line passes every point within the tolerance and the rounding', async () => {
  const moves = fc.array(fc.tuple(fc.integer({ min: -20, max: 60 }), fc.integer({ min: -15, max: 15 })), {
    maxLength: 60,
    size: 'max',
  });
  await fc.assert(
    fc.property(moves, (steps) => {
      const points = steps.reduce((line, [dx, dy]) => [...line, line.at(-2) + dx / 10, line.at(-1) + dy / 10], [0, 0]);
      const kept = simplify(points, 1.5);
      const segments = Array.from({ length: kept.length / 2 - 1 }, (_, index) => kept.slice(2 * index, 2 * index + 4));
      for (let i = 0; i < points.length; i += 2) {
        const gaps = segments.map((segment) => squaredDistanceToSegment(points[i], points[i + 1], ...segment));
        expect(Math.sqrt(Math.min(...gaps))).toBeLessThan(1.5 + Math.SQRT1_2);
      }
    }),
  );
});

test('a note as text has its title, its lines and its boxes', async () => {
  const block = (type, checked, ...texts) => ({ type, checked, spans: texts.map((text) => ({ text })) });
  const body = [
    block('paragraph', false, 'Pack ', 'light'),
    block('check', true, 'Map'),
    block('check', false, 'Tea'),
    block('paragraph', false),
  ];
  const plan = await planOf(await exportableNote('Trip', { title: 'Trip', body }), 'txt');
  expect(await plan.render(WHITE, job())).toEqual(['Trip\n\nPack light\n☑ Map\n☐ Tea\n']);
});
