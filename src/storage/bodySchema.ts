import { z } from 'zod';

const span = z.object({ text: z.string(), bold: z.boolean(), italic: z.boolean(), underline: z.boolean() });

export const bodySchema = z
  .array(z.object({ type: z.enum(['paragraph', 'check']), checked: z.boolean(), spans: z.array(span).readonly() }))
  .readonly();
