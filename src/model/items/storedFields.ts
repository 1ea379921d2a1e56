import type { z } from 'zod';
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
