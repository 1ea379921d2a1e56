import { z } from 'zod';
import { WIDTH_RANGE } from '@/constants';
import { kindOf, KINDS, type BoardItem, type UnboundedItem } from '../items/kinds';
import { colorSchema, idSchema, numberWithin, timeSchema } from '../schemas';
import { layoutOf, LAYOUTS, type NamedField } from './layouts';

/** An item as read from a backup. */
export type ItemRecord = UnboundedItem & { readonly boardId: string };

/** An item as written to a backup. */
export function toItemRecord(boardId: string, item: BoardItem): Record<string, unknown> {
  const { id, z: depth, color, width, createdAt, kind } = item;
  const record: Record<string, unknown> = { id, boardId, z: depth, color, width, createdAt, kind };
  for (const field of layoutOf(item)) {
    const value = Reflect.get(item, field.name);
    if (value !== field.unstated) record[field.name] = field.toRecord ? field.toRecord(item) : value;
  }
  return record;
}

const COMMON = {
  id: idSchema,
  boardId: idSchema,
  z: z.int(),
  color: colorSchema,
  width: numberWithin(WIDTH_RANGE),
  createdAt: timeSchema,
};

const names = Object.keys(KINDS);

function schemaOfAnyKind(schemaOf: (field: NamedField) => z.ZodType) {
  function schemaFor(kind: string) {
    const own = Object.fromEntries((LAYOUTS.get(kind) ?? []).map((field) => [field.name, schemaOf(field)]));
    return z.object({ ...COMMON, kind: z.literal(kind), ...own });
  }
  return z.discriminatedUnion('kind', [schemaFor(names[0]), ...names.slice(1).map(schemaFor)], {
    error: `must be ${names.slice(0, -1).join(', ')} or ${names.at(-1)}`,
  });
}

/** Checks what `toItemRecord` gave against a restore's limits, without packing its points again. */
export const writtenItemSchema = schemaOfAnyKind(({ schema, unstated }) => {
  const check = schema instanceof z.ZodPipe ? (schema.in as z.ZodType) : schema;
  return unstated === undefined ? check : check.nullish();
});

export const itemRecordSchema = schemaOfAnyKind(({ schema, unstated }) =>
  unstated === undefined ? schema : schema.nullish().transform((value) => value ?? unstated),
).transform((fields, context) => {
  const record = fields as ItemRecord;
  const flaw = kindOf(record).flaw?.(record);
  if (flaw) context.issues.push({ code: 'custom', input: record, path: [flaw.field], message: flaw.message });
  return record;
});
