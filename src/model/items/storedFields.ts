import { z } from 'zod';
import type { PaperTone } from '@/types';
import { coordinateSchema } from '../schemas';

/** How one field of an item is kept in the database and in a backup. */
export type StoredField<Value, Item = unknown> = {
  /** Checks a database value by hand: this runs for every item of a board that opens, and a schema is too slow. */
  isValid(value: unknown): boolean;
  /** Reads a backup's value. */
  readonly schema: z.ZodType<Value>;
  /** The backup's value, where it is not the item's own. */
  toRecord?(item: Item): unknown;
  /** What a row or record that lacks the field means. This value is never written. */
  readonly unstated?: Value;
};

const coordinate: StoredField<number> = { isValid: Number.isFinite, schema: coordinateSchema };

export const FRAME_FIELDS = { x: coordinate, y: coordinate, w: coordinate, h: coordinate };

/** A field that most items leave unstated, so that its schema is quick enough for the database too. */
export function rareField<Value>(schema: z.ZodType<Value>, unstated: Value): StoredField<Value> {
  return { schema, unstated, isValid: (value) => schema.safeParse(value).success };
}

export const PICKED_ON_FIELD: StoredField<PaperTone | null> = {
  isValid: (tone) => tone === 'light' || tone === 'dark',
  schema: z.enum(['light', 'dark']),
  unstated: null,
};
