import { z } from 'zod';
import { PLACE_LIMIT, PLACE_NAME_LIMIT } from '@/constants';
import { coordinateSchema, idSchema, listOf, numberWithin, textOfLength } from '../schemas';

const screenSide = numberWithin({ min: 1, max: 100_000 });

export const viewSizeSchema = z.object({ width: screenSide, height: screenSide });

export const patternSchema = z.enum(['dots', 'squared', 'ruled', 'plain']);

export const placeSchema = z.object({
  id: idSchema,
  name: textOfLength(1, PLACE_NAME_LIMIT),
  area: z
    .object({ minX: coordinateSchema, minY: coordinateSchema, maxX: coordinateSchema, maxY: coordinateSchema })
    .refine(({ minX, minY, maxX, maxY }) => minX < maxX && minY < maxY, 'must have a width and a height'),
});

export const placesSchema = listOf(placeSchema)
  .refine(({ length }) => length <= PLACE_LIMIT, `must be ${PLACE_LIMIT} at most`)
  .refine((places) => new Set(places.map(({ id }) => id)).size === places.length, 'must each have their own id');
