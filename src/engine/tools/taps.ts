import { FONT_SIZE_RANGE } from '@/constants';
import { isClosedShape, isConnector, isText, kindOf, type BoardItem } from '@/model';
import type { Point } from '@/types';
import { nextNode, SIDE_HEADINGS, type Side } from '../diagram/nextNode';
import { isInside } from '../diagram/nodes';
import { lone } from '../geometry/handles';
import { itemsAtTap, writableAt } from '../geometry/tapTargets';
import { putting } from '../scene/change';
import { newTextAt } from './newText';
import type { Selection } from './selection';
import type { Toolbox } from './toolbox';
import type { ToolContext } from './toolContext';
import type { Outset, Typing } from './typing';

const LINE_LABEL_SHARE = 0.8;

/** What a tap does with Select, Text and Shape: it selects, starts typing or adds the next node. */
export function createTaps(context: ToolContext, selection: Selection, typing: Typing, toolbox: () => Toolbox) {
  const { document, stamp } = context;
  const { scene } = document;

  function writeIn(item: BoardItem, fontSize = toolbox().fontSize, outset?: Outset) {
    // A shape is selected while its label is typed, so that the next node is one tap away.
    if (isClosedShape(item)) selection.set([item]);
    const smaller = Math.max(FONT_SIZE_RANGE.min, Math.round(fontSize * LINE_LABEL_SHARE));
    typing.begin(item, isConnector(item) ? smaller : fontSize, outset);
  }

  function addNode(side: Side) {
    const source = lone(selection.items(), isClosedShape);
    if (!source) return;
    const fontSize = source.label?.fontSize ?? toolbox().fontSize;
    const { node, arrow } = nextNode(scene, source, side, fontSize, stamp);
    const run = {};
    typing.finish();
    document.commit(putting([node, arrow]), run);
    writeIn(node, fontSize, { run, heading: SIDE_HEADINGS[side] });
  }

  function selectAt(at: Point, zoom: number) {
    const current = selection.items();
    const tapped = itemsAtTap(scene, at, zoom);
    const isSame = tapped.length === current.length && tapped.every((item, index) => item === current[index]);
    if (!isSame) return selection.set(tapped);
    // In a shape with one loose text, that text is its label.
    const looseLabel = tapped.length === 2 ? tapped.find(isText) : undefined;
    const item = tapped.length > 1 ? (looseLabel ?? writableAt(scene, at, zoom, toolbox().fontSize)) : tapped.at(0);
    selection.set([]);
    if (item && kindOf(item).writing) writeIn(item);
  }

  function tap(at: Point, zoom: number) {
    const { tool, pen, fontSize } = toolbox();
    const typedId = typing.draft()?.id;
    const shape = lone(selection.items(), isClosedShape);
    if (shape && shape.id === typedId && isInside(shape, at) && writableAt(scene, at, zoom, fontSize) === shape) return;
    typing.finish();
    if (tool === 'select') {
      if (typedId) selection.set([]);
      return selectAt(at, zoom);
    }
    const item = writableAt(scene, at, zoom, fontSize);
    if (item) writeIn(item);
    else if (tool === 'text') writeIn(newTextAt(context, at, pen, fontSize));
  }

  return { tap, addNode };
}
