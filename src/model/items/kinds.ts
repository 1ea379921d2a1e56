import type { Bounds, Frame } from '@/types';
import { arrow } from './arrow';
import { line } from './connector';
import { diamond } from './diamond';
import { ellipse } from './ellipse';
import type { CommonFields, ItemKind, MeasureText } from './ItemKind';
import { boundedBy } from './paintedBounds';
import { rect } from './rect';
import { stroke } from './stroke';
import { text } from './text';

const CLOSED_SHAPES = { rect, ellipse, diamond };
const CONNECTORS = { line, arrow };
export const KINDS = { stroke, ...CLOSED_SHAPES, ...CONNECTORS, text };

type FieldsOf<Kind extends keyof typeof KINDS> = Parameters<(typeof KINDS)[Kind]['bounds']>[0];

export type ClosedShapeKind = keyof typeof CLOSED_SHAPES;
export type ConnectorKind = keyof typeof CONNECTORS;
export type ShapeKind = ClosedShapeKind | ConnectorKind;

export type UnboundedItem = FieldsOf<keyof typeof KINDS>;
export type BoardItem = UnboundedItem & Bounds;
export type ClosedShape = FieldsOf<ClosedShapeKind> & Bounds;
export type Connector = FieldsOf<ConnectorKind> & Bounds;

export const CLOSED_SHAPE_KINDS = Object.keys(CLOSED_SHAPES) as ClosedShapeKind[];
export const SHAPE_KINDS = Object.keys({ ...CLOSED_SHAPES, ...CONNECTORS }) as ShapeKind[];

const isConnectorKind = (kind: string): kind is ConnectorKind => kind in CONNECTORS;
export const isConnector = (item: BoardItem): item is Connector => item.kind in CONNECTORS;
export const isClosedShape = (item: BoardItem): item is ClosedShape => item.kind in CLOSED_SHAPES;

/** The entry that knows about the item. TypeScript cannot see that a kind's name and its entry belong together. */
export const kindOf = <Fields extends UnboundedItem>(item: Fields) => KINDS[item.kind] as unknown as ItemKind<Fields>;

export const withBounds = <Fields extends UnboundedItem>(item: Fields) => boundedBy(item, kindOf(item).bounds(item));

/** For when the fonts at hand are not those that it was measured with. */
export function remeasured(item: BoardItem, measure: MeasureText): BoardItem {
  const { text: textOf, writing } = kindOf(item);
  const block = textOf(item);
  return block && writing ? writing.measured(item, measure(block)) : item;
}

/** After a change of size or form: its text wraps afresh, and it grows to hold that. */
export function relaidOut<Item extends BoardItem>(item: Item, measure: MeasureText): Item {
  const { text: textOf, writing } = kindOf(item);
  const block = textOf(item);
  return block && writing ? writing.write(item, block.text, measure) : item;
}

/** A shape or line with no label, fill or attachment. */
export function plainShape(fields: CommonFields & Frame & { readonly kind: ShapeKind }): ClosedShape | Connector {
  const { kind } = fields;
  return isConnectorKind(kind)
    ? withBounds({ ...fields, kind, label: null, from: null, to: null })
    : withBounds({ ...fields, kind, label: null, isFilled: false });
}

/** What the items say, for search and for the choice of fonts. */
export function textsIn(items: readonly BoardItem[]): string[] {
  return items.flatMap((item) => kindOf(item).text(item)?.text ?? []);
}
