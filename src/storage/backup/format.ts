import { z } from 'zod';
import { FOLDER_NAME_LIMIT, TITLE_LIMIT, ZOOM_RANGE } from '@/constants';
import { coordinateSchema, idSchema, itemRecordSchema, numberWithin, textOfLength, timeSchema } from '@/model';
import { patternSchema, placesSchema, viewSizeSchema } from '@/model/boards';
import { carriedPreferencesSchema } from '@/model/preferences';
import { bodySchema } from '../bodySchema';

export const HEADER = { format: 'notebook-backup', version: 2 } as const;
export const FILE_LIMIT_GB = 2;
export const LINE_LIMIT_MB = 32;

const dated = { id: idSchema, createdAt: timeSchema, updatedAt: timeSchema };

export const RECORD_SCHEMAS = {
  folder: z.object({ ...dated, name: z.string().trim().pipe(textOfLength(1, FOLDER_NAME_LIMIT)), sortIndex: z.int() }),
  note: z.object({
    ...dated,
    title: textOfLength(0, TITLE_LIMIT),
    folderId: idSchema.nullable(),
    pinned: z.boolean(),
    pinnedAt: timeSchema.nullable(),
    body: bodySchema,
  }),
  board: z.object({
    ...dated,
    title: textOfLength(1, TITLE_LIMIT),
    viewX: coordinateSchema,
    viewY: coordinateSchema,
    zoom: numberWithin(ZOOM_RANGE),
    viewSize: viewSizeSchema.nullable().catch(null),
    background: z.enum(['theme', 'white']),
    pattern: patternSchema.default('dots'),
    places: placesSchema.default([]),
  }),
  item: itemRecordSchema,
  preferences: carriedPreferencesSchema,
  end: z.int(),
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Kind extends RecordKind> = z.infer<(typeof RECORD_SCHEMAS)[Kind]>;
export type BackupRecord = {
  [Kind in RecordKind]: { readonly kind: Kind; readonly value: RecordOf<Kind> };
}[RecordKind];
