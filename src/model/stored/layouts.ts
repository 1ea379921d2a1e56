import { KINDS, type UnboundedItem } from '../items/kinds';
import type { StoredField } from '../items/storedFields';

export type NamedField = StoredField<unknown, UnboundedItem> & { readonly name: string };

/** Each kind's own fields, in their stored order. */
export const LAYOUTS = new Map<unknown, readonly NamedField[]>(
  Object.entries(KINDS).map(([kind, { stored }]) => [
    kind,
    Object.entries<StoredField<unknown, UnboundedItem>>(stored).map(([name, field]) => ({ ...field, name })),
  ]),
);

export const layoutOf = (item: UnboundedItem) => LAYOUTS.get(item.kind) ?? [];
