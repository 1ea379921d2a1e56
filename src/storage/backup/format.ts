import { z } from 'zod';
import {
  BOARD_TEXT_LIMIT,
  COORDINATE_LIMIT,
  FOLDER_NAME_LIMIT,
  FONT_SIZE_RANGE,
  STROKE_POINT_LIMIT,
  TITLE_LIMIT,
  WIDTH_RANGE,
  ZOOM_RANGE,
} from '@/constants';
import { bodySchema } from '../bodySchema';

export const HEADER = { format: 'notebook-backup', version: 1 } as const;
export const FILE_LIMIT_GB = 2;
export const LINE_LIMIT_MB = 32;

/** The last moment a `Date` can hold. */
const LATEST_TIME = 8.64e15;

const within = ({ min, max }: { min: number; max: number }) =>
  z.number().refine((value) => value >= min && value <= max, `must be from ${min} to ${max}`);

const textOf = (min: number, max: number) =>
  z.string().refine((text) => text.trim().length >= min && text.length <= max, `must be ${min} to ${max} characters`);

// One loop for a whole stroke: a schema for each number would be most of a restore's time.
const numbersFrom = (min: number, max: number) =>
  z.custom<number[]>(
    (values) => Array.isArray(values) && values.every((n) => typeof n === 'number' && n >= min && n <= max),
    { error: `must be a list of numbers from ${min} to ${max}`, abort: true },
  );

// Ids end up in routes and file names.
const id = z.string().regex(/^\w[\w.-]{0,127}$/, 'must be 1 to 128 letters, digits, dots, hyphens or underscores');
const time = z.int().refine((ms) => ms >= 0 && ms <= LATEST_TIME, 'must be milliseconds since 1970');
const coordinate = within({ min: -COORDINATE_LIMIT, max: COORDINATE_LIMIT });
const dated = { id, createdAt: time, updatedAt: time };

const common = {
  id,
  boardId: id,
  z: z.int(),
  color: z.string().regex(/^#[0-9a-f]{8}$/i, 'must be a colour written as #RRGGBBAA'),
  width: within(WIDTH_RANGE),
  createdAt: time,
};
const framed = { ...common, x: coordinate, y: coordinate, w: coordinate, h: coordinate };

const stroke = z
  .object({
    ...common,
    kind: z.literal('stroke'),
    tool: z.enum(['pen', 'highlighter']),
    points: numbersFrom(-COORDINATE_LIMIT, COORDINATE_LIMIT).refine(
      ({ length }) => length > 0 && length % 2 === 0 && length <= 2 * STROKE_POINT_LIMIT,
      `must hold 1 to ${STROKE_POINT_LIMIT} pairs of x and y`,
    ),
    pressures: numbersFrom(0, 1).nullish(),
  })
  .refine(({ points, pressures }) => !pressures || pressures.length * 2 === points.length, {
    path: ['pressures'],
    error: 'must hold one value for each point',
  });

export const RECORD_SCHEMAS = {
  folder: z.object({ ...dated, name: z.string().trim().pipe(textOf(1, FOLDER_NAME_LIMIT)), sortIndex: z.int() }),
  note: z.object({
    ...dated,
    title: textOf(0, TITLE_LIMIT),
    folderId: id.nullable(),
    pinned: z.boolean(),
    pinnedAt: time.nullable(),
    body: bodySchema,
  }),
  board: z.object({
    ...dated,
    title: textOf(1, TITLE_LIMIT),
    viewX: coordinate,
    viewY: coordinate,
    zoom: within(ZOOM_RANGE),
    background: z.enum(['theme', 'white']),
  }),
  item: z.discriminatedUnion(
    'kind',
    [
      stroke,
      z.object({ ...framed, kind: z.enum(['rect', 'ellipse', 'line', 'arrow']) }),
      z.object({
        ...framed,
        kind: z.literal('text'),
        text: textOf(0, BOARD_TEXT_LIMIT),
        fontSize: within(FONT_SIZE_RANGE),
      }),
    ],
    { error: 'must be stroke, rect, ellipse, line, arrow or text' },
  ),
  end: z.int(),
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Kind extends RecordKind> = z.infer<(typeof RECORD_SCHEMAS)[Kind]>;
export type BackupRecord = {
  [Kind in RecordKind]: { readonly kind: Kind; readonly value: RecordOf<Kind> };
}[RecordKind];
