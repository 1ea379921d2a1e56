import { z } from 'zod';
import { listOf } from '@/model/schemas';

const span = z.object({ text: z.string(), bold: z.boolean(), italic: z.boolean(), underline: z.boolean() });

export const bodySchema = listOf(
  z.object({ type: z.enum(['paragraph', 'check']), checked: z.boolean(), spans: listOf(span) }),
);
