import type { Bounds } from '@/types';
import { arrow } from './arrow';
import { line } from './connector';
import { ellipse } from './ellipse';
import type { ItemKind, MeasureText, Restyle } from './ItemKind';
import { boundedBy } from './paintedBounds';
import { rect } from './rect';
import { stroke } from './stroke';
import { text } from './text';

const CLOSED_SHAPES = { rect, ellipse };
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

export const isConnectorKind = (kind: string): kind is ConnectorKind => kind in CONNECTORS;
export const isConnector = (item: BoardItem): item is Connector => item.kind in CONNECTORS;
export const isClosedShape = (item: BoardItem): item is ClosedShape => item.kind in CLOSED_SHAPES;

/** The entry that knows about the item. TypeScript cannot see that a kind's name and its entry belong together. */
export const kindOf = <Fields extends UnboundedItem>(item: Fields) => KINDS[item.kind] as unknown as ItemKind<Fields>;

export const withBounds = <Fields extends UnboundedItem>(item: Fields) => boundedBy(item, kindOf(item).bounds(item));

/** The same item when the style changes nothing in it. */
export function restyleItem(item: BoardItem, style: Restyle): BoardItem {
  const hasStyle = Object.entries(style).every(([field, value]) => Reflect.get(item, field) === value);
  return hasStyle ? item : kindOf(item).restyle(item, style);
}

/** The item with this as its text or label, laid out afresh. */
export function withText<Fields extends UnboundedItem>(item: Fields, written: string, measure: MeasureText) {
  return kindOf(item).write?.(item, written, measure) ?? withBounds(item);
}

/** For when the fonts at hand are not those that it was measured with. */
export function remeasured(item: BoardItem, measure: MeasureText): BoardItem {
  const block = kindOf(item).text(item);
  return block ? withText(item, block.text, measure) : item;
}

/** What the items say, for search and for the choice of fonts. */
export function textsIn(items: readonly BoardItem[]): string[] {
  return items.flatMap((item) => kindOf(item).text(item)?.text ?? []);
}
