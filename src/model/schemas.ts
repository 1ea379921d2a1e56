import { z } from 'zod';
import { COORDINATE_LIMIT } from '@/constants';
import type { Range } from '@/types';

/** The last moment a `Date` can hold. */
const LATEST_TIME = 8.64e15;

export const numberWithin = ({ min, max }: Range) =>
  z.number().refine((value) => value >= min && value <= max, `must be from ${min} to ${max}`);

export const textOfLength = (min: number, max: number) =>
  z.string().refine((text) => text.trim().length >= min && text.length <= max, `must be ${min} to ${max} characters`);

// One loop for a whole stroke: a schema for each number would be most of a restore's time.
export const numbersFrom = (min: number, max: number) =>
  z.custom<number[]>(
    (values) => Array.isArray(values) && values.every((n) => typeof n === 'number' && n >= min && n <= max),
    { error: `must be a list of numbers from ${min} to ${max}`, abort: true },
  );

const SHORT_LIST = 32;

/** A long list is checked only up to its first bad entry: describing a million faults takes a gigabyte. */
export const listOf = <Entry extends z.ZodType>(entry: Entry) =>
  z.preprocess((values) => {
    if (!Array.isArray(values) || values.length <= SHORT_LIST) return values;
    const firstBad = values.findIndex((value) => !entry.safeParse(value).success);
    return firstBad < 0 ? values : values.slice(0, firstBad + 1);
  }, z.array(entry).readonly());

// Ids end up in routes and file names.
export const idSchema = z
  .string()
  .regex(/^\w[\w.-]{0,127}$/, 'must be 1 to 128 letters, digits, dots, hyphens or underscores');
export const timeSchema = z.int().refine((ms) => ms >= 0 && ms <= LATEST_TIME, 'must be milliseconds since 1970');
export const coordinateSchema = numberWithin({ min: -COORDINATE_LIMIT, max: COORDINATE_LIMIT });

export const STORED_COLOR = /^#[0-9a-f]{8}$/i;
export const colorSchema = z.string().regex(STORED_COLOR, 'must be a colour written as #RRGGBBAA');
