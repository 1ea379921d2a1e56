import { isText, type BoardItem, type Restyle } from '@/model';
import type { Point } from '@/types';
import { inflate } from '@/utils/geometry';
import { HANDLE_REACH, selectionBox } from '../geometry/handles';
import { itemsAtTap, itemsUnder } from '../geometry/hitTest';
import type { Gesture, TouchRole } from '../touch/routerState';
import { commitInk } from './commitInk';
import { startEraserDrag } from './eraserDrag';
import { startLassoDrag } from './lassoDrag';
import { createPending } from './pending';
import { createSelection } from './selection';
import { startSelectionDrag } from './selectionDrag';
import { startShapeDrag } from './shapeDrag';
import { nibOf, restyleTool, type Toolbox } from './toolbox';
import type { Drag, EditorContext } from './toolContext';
import { createTyping, type Draft } from './typing';

// In screen pixels.
const TAP_REACH = 14;

export type EditorState = {
  readonly toolbox: Toolbox;
  readonly itemCount: number;
  readonly canUndo: boolean;
  readonly canRedo: boolean;
  readonly selected: readonly BoardItem[];
  readonly draft: Draft | null;
};

/** Hands gestures and commands to the chosen tool. `onChange` never fires in the middle of a drag. */
export function createEditor(given: EditorContext, initial: Toolbox, onChange: () => void) {
  const { document, display } = given;
  const pending = createPending(document, display);
  const context = { ...given, pending };
  const selection = createSelection(context, onChange);
  const typing = createTyping(context, onChange);
  let toolbox = initial;
  let drag: Drag | null = null;
  document.subscribe(onChange);

  function endDrag(isKept: boolean) {
    const ended = drag;
    if (!ended) return;
    drag = null;
    pending.end(isKept);
    if (isKept) ended.finish?.();
  }

  /** Comes before every command, so that none acts on items that a drag or the keyboard still holds. */
  function settle() {
    endDrag(false);
    typing.finish();
  }

  function selectAt(at: Point, zoom: number) {
    const tapped = itemsAtTap(document.scene, at, TAP_REACH / zoom);
    const current = selection.items();
    const isSame = tapped.length === current.length && tapped.every((item, index) => item === current[index]);
    selection.set(isSame ? [] : tapped);
    if (isSame && tapped.length === 1 && isText(tapped[0])) typing.begin(tapped[0], toolbox.fontSize);
  }

  function startDrag(at: Point, zoom: number): Drag | null {
    if (toolbox.tool === 'eraser') return startEraserDrag(context, at, toolbox.eraserWidth / 2 / zoom);
    if (toolbox.tool === 'shape') return startShapeDrag(context, { kind: toolbox.shape, ...toolbox.pen }, at, zoom);
    const extent = selection.extent();
    return extent && startSelectionDrag(context, selection.items(), extent, at, zoom);
  }

  function handle(gesture: Gesture): void {
    switch (gesture.type) {
      case 'inked':
        settle();
        return commitInk(context, gesture.style, gesture.samples);
      case 'tap': {
        if (typing.draft()) return typing.finish();
        const { at, zoom } = gesture;
        if (toolbox.tool === 'select') return selectAt(at, zoom);
        const text = itemsUnder(document.scene, { from: at, to: at, radius: TAP_REACH / zoom })
          .filter(isText)
          .pop();
        return text ? typing.begin(text, toolbox.fontSize) : typing.beginAt(at, toolbox.pen, toolbox.fontSize);
      }
      case 'hold': {
        const { at, zoom } = gesture;
        settle();
        drag = startLassoDrag(context, at, zoom, (caught) => (caught ? selection.set(caught) : selectAt(at, zoom)));
        return;
      }
      case 'dragStart':
        settle();
        drag = startDrag(gesture.at, gesture.zoom);
        return;
      case 'dragMove':
        return drag?.move(gesture.at);
      case 'dragEnd':
      case 'dragCancel':
        return endDrag(gesture.type === 'dragEnd');
    }
  }

  function command<Args extends unknown[], Result>(run: (...args: Args) => Result) {
    return (...args: Args) => {
      settle();
      return run(...args);
    };
  }

  return {
    handle,
    setText: typing.setText,
    finishTyping: typing.finish,
    undo: command(document.undo),
    redo: command(document.redo),
    removeSelection: command(selection.remove),
    duplicateSelection: command(selection.duplicate),
    deselect: command(() => selection.set([])),

    choose: command((choice: Partial<Pick<Toolbox, 'tool' | 'shape' | 'eraserWay'>>) => {
      toolbox = { ...toolbox, ...choice };
      if (toolbox.tool !== 'select') selection.set([]);
      onChange();
    }),

    /** After a font has arrived. */
    remeasure(): void {
      document.remeasure(context.measure);
      typing.remeasure();
    },

    /** Goes to the text being typed, else to the selection, else to the tool. */
    restyle(style: Restyle): void {
      endDrag(false);
      if (typing.draft()) return typing.restyle(style);
      if (selection.extent()) return selection.restyle(style);
      toolbox = restyleTool(toolbox, style);
      onChange();
    },

    state: (): EditorState => ({
      toolbox,
      itemCount: document.scene.size(),
      canUndo: document.canUndo(),
      canRedo: document.canRedo(),
      selected: selection.items(),
      draft: typing.draft(),
    }),

    touchRole(zoom: number): TouchRole {
      const { tool } = toolbox;
      const extent = selection.extent();
      if (tool === 'text' || typing.draft()) return { kind: 'tap' };
      if (tool === 'select')
        return { kind: 'select', grab: extent && inflate(selectionBox(extent, zoom), (0.7 * HANDLE_REACH) / zoom) };
      return tool === 'pen' || tool === 'highlighter'
        ? { kind: 'ink', style: { tool, ...nibOf(toolbox) } }
        : { kind: 'drag' };
    },
  };
}
