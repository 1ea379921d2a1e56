import type { BoardItem, Restyle } from '@/model';
import type { Point } from '@/types';
import { inflate } from '@/utils/geometry';
import { wrapEach } from '@/utils/wrapEach';
import { HANDLE_REACH, selectionBox } from '../geometry/handles';
import { byDepth } from '../scene/scene';
import type { Gesture } from '../touch/gestures';
import type { TouchRole } from '../touch/routerState';
import { commitInk } from './commitInk';
import { startEraserDrag } from './eraserDrag';
import { startLassoDrag } from './lassoDrag';
import { createPending } from './pending';
import { createSelection } from './selection';
import { startSelectionDrag } from './selectionDrag';
import { createSelectionEdits } from './selectionEdits';
import { startShapeDrag } from './shapeDrag';
import { createTaps } from './taps';
import { restyleTool, type Toolbox, type ToolChoice } from './toolbox';
import type { Drag, EditorContext } from './toolContext';
import { createTyping, type Draft } from './typing';

export type EditorState = {
  readonly toolbox: Toolbox;
  readonly itemCount: number;
  readonly canUndo: boolean;
  readonly canRedo: boolean;
  readonly canPaste: boolean;
  readonly selected: readonly BoardItem[];
  readonly draft: Draft | null;
};

/** Hands gestures and commands to the chosen tool. `onChange` never fires in the middle of a drag. */
export function createEditor(given: EditorContext, initial: Toolbox, onChange: () => void) {
  const { document, display, clipboard } = given;
  const pending = createPending(document, display);
  const context = { ...given, pending };
  const typing = createTyping(context, afterTyping);
  const selection = createSelection(context, () => typing.draft() !== null, onChange);
  const edits = createSelectionEdits(context, selection);
  const taps = createTaps(context, selection, typing, () => toolbox);
  let toolbox = initial;
  let drag: Drag | null = null;
  document.subscribe(onChange);

  function afterTyping() {
    if (!typing.draft() && toolbox.tool !== 'select') selection.set([]);
    selection.show();
    onChange();
  }

  function endDrag(isKept: boolean) {
    const ended = drag;
    if (!ended) return;
    drag = null;
    pending.end(isKept);
    if (isKept) ended.finish?.();
  }

  /** Comes before most commands, so that none acts on items that a drag or the keyboard still holds. */
  function settle() {
    endDrag(false);
    typing.finish();
  }

  function choose(choice: ToolChoice) {
    toolbox = { ...toolbox, ...choice };
    if (toolbox.tool !== 'select') selection.set([]);
    onChange();
  }

  const startErasing = (at: Point, zoom: number) =>
    startEraserDrag(context, at, toolbox.eraserWidth / 2 / zoom, toolbox.eraserWay);

  function startDrag(at: Point, zoom: number): Drag | null {
    const { tool, shape, pen } = toolbox;
    if (tool === 'eraser') return startErasing(at, zoom);
    if (tool === 'shape') return startShapeDrag(context, { kind: shape, ...pen }, at, zoom, () => taps.tap(at, zoom));
    const selected = selection.current();
    return selected && startSelectionDrag(context, selected, at, zoom);
  }

  function handle(gesture: Gesture): void {
    switch (gesture.type) {
      case 'inked':
        settle();
        return commitInk(context, gesture.style, gesture.samples, gesture.tidying);
      case 'tap':
        return taps.tap(gesture.at, gesture.zoom);
      case 'lassoStart':
      case 'hold': {
        const { at, zoom } = gesture;
        settle();
        drag = startLassoDrag(context, at, zoom, (caught) => (caught ? selection.set(caught) : taps.tap(at, zoom)));
        return;
      }
      case 'dragStart':
        settle();
        drag = startDrag(gesture.at, gesture.zoom);
        return;
      case 'eraseStart':
        settle();
        selection.set([]);
        drag = startErasing(gesture.at, gesture.zoom);
        return;
      case 'dragMove':
        return drag?.move(gesture.at);
      case 'dragEnd':
      case 'dragCancel':
        return endDrag(gesture.type === 'dragEnd');
    }
  }

  const whenSettled = {
    choose,
    undo: document.undo,
    redo: document.redo,
    removeSelection: edits.remove,
    duplicateSelection: edits.duplicate,
    copy: edits.copy,
    cut: edits.cut,
    bringToFront: edits.bringToFront,
    sendToBack: edits.sendToBack,
    deselect: () => selection.set([]),

    selectAll(): void {
      choose({ tool: 'select' });
      selection.set(document.scene.items().sort(byDepth));
    },

    paste(): void {
      if (clipboard.items.length > 0) choose({ tool: 'select' });
      edits.paste();
    },
  };

  return {
    handle,
    ...wrapEach(whenSettled, (call) => {
      settle();
      return call();
    }),
    addNode: taps.addNode,
    setText: typing.setText,
    turnInto: typing.turnInto,
    finishTyping: typing.finish,

    /** After a font has arrived. */
    remeasure(): void {
      document.remeasure(context.measure);
      typing.remeasure();
    },

    /** Goes to the text being typed, else to the selection, else to the tool. */
    restyle(style: Restyle): void {
      endDrag(false);
      const draft = typing.draft();
      // The next text takes up a free text's size.
      if (draft && !draft.isCentered && 'fontSize' in style) toolbox = restyleTool(toolbox, style);
      if (draft) return typing.restyle(style);
      if (selection.current()) return edits.restyle(style);
      toolbox = restyleTool(toolbox, style);
      onChange();
    },

    state: (): EditorState => ({
      toolbox,
      itemCount: document.scene.size(),
      canUndo: document.canUndo(),
      canRedo: document.canRedo(),
      canPaste: clipboard.items.length > 0,
      selected: selection.items(),
      draft: typing.draft(),
    }),

    touchRole(zoom: number): TouchRole {
      const { tool } = toolbox;
      const selected = selection.current();
      if (tool === 'text' || typing.draft()) return { kind: 'tap' };
      if (tool === 'select') {
        return {
          kind: 'select',
          grab: selected && inflate(selectionBox(selected.extent, zoom), (0.7 * HANDLE_REACH) / zoom),
        };
      }
      return tool === 'pen' || tool === 'highlighter'
        ? { kind: 'ink', style: { tool, ...toolbox[tool] } }
        : { kind: 'drag' };
    },
  };
}
