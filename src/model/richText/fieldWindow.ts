import type { Field } from './fields';

/** A field to mount, or the height of a run of fields that are too far away to need it. */
export type WindowRow = { readonly field: Field } | { readonly gap: number };

type FieldWindow = {
  readonly top: number;
  readonly bottom: number;
  /** Stays mounted wherever it is, because it has the keyboard. */
  readonly keptKey: number | undefined;
  readonly heightOf: (field: Field) => number;
};

export function windowFields(fields: readonly Field[], { top, bottom, keptKey, heightOf }: FieldWindow): WindowRow[] {
  const rows: WindowRow[] = [];
  let y = 0;
  let gap = 0;
  for (const field of fields) {
    const height = heightOf(field);
    if (field.key === keptKey || (y + height >= top && y <= bottom)) {
      if (gap > 0) rows.push({ gap });
      rows.push({ field });
      gap = 0;
    } else gap += height;
    y += height;
  }
  if (gap > 0) rows.push({ gap });
  return rows;
}
