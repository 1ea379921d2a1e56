import { HISTORY_LIMIT } from '@/constants';
import type { RichBlock } from '@/types';

import { bodyOf } from './fields';
import { toggleChecklist, toggleMark, toggleTick } from './formatting';
import type { Mark } from './spans';
import {
  deselect,
  focusEnd,
  focusField,
  focusNeighbour,
  openBody,
  placeSelection,
  select,
  type EditorState,
  type TextRange,
} from './state';
import type { TextChange } from './textChange';
import { deleteAtEnd, deleteAtStart, replaceText } from './typing';

export type EditKind = 'typing' | 'now';
export type SpanEditor = ReturnType<typeof createSpanEditor>;

/** Holds the state of one open note, and reports each new body with how soon it should be saved. */
export function createSpanEditor(body: readonly RichBlock[], onEdit: (body: RichBlock[], kind: EditKind) => void) {
  let state = openBody(body);
  let isMidWord = false;
  const past: EditorState[] = [];
  const future: EditorState[] = [];
  const listeners = new Set<() => void>();

  function show(next: EditorState, kind: EditKind = 'now') {
    if (next === state) return;
    const isEdit = next.fields !== state.fields;
    state = next;
    if (isEdit) onEdit(bodyOf(state.fields), kind);
    listeners.forEach((listener) => listener());
  }

  function move(next: EditorState) {
    if (next !== state) isMidWord = false;
    show(next);
  }

  /** The keystrokes of one word are undone together. */
  function edit(next: EditorState, kind: EditKind, isWordPart = false) {
    if (next.fields !== state.fields) {
      if (!(isMidWord && isWordPart)) past.push(state);
      if (past.length > HISTORY_LIMIT) past.shift();
      future.length = 0;
      isMidWord = isWordPart;
    }
    show(next, kind);
  }

  function travel(from: EditorState[], to: EditorState[]) {
    const next = from.pop();
    if (!next) return;
    to.push(state);
    move(placeSelection({ ...next, nextKey: state.nextKey }));
  }

  return {
    getState: () => state,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    select: (key: number, range: TextRange) => move(select(state, key, range)),
    deselect: () => move(deselect(state)),
    focusStart: () => move(focusField(state, 0, 'start')),
    focusEnd: () => move(focusEnd(state)),
    focusNeighbour: (key: number, step: -1 | 1) => move(focusNeighbour(state, key, step)),

    replaceText: (key: number, change: TextChange) =>
      edit(replaceText(state, key, change), 'typing', /^\S{0,8}$/.test(change.text)),
    deleteAtStart: (key: number) => edit(deleteAtStart(state, key), 'typing'),
    deleteAtEnd: (key: number) => edit(deleteAtEnd(state, key), 'typing'),
    toggleMark: (mark: Mark) => edit(toggleMark(state, mark), 'now'),
    toggleChecklist: () => edit(toggleChecklist(state), 'now'),
    toggleTick: (key: number) => edit(toggleTick(state, key), 'now'),

    undo: () => travel(past, future),
    redo: () => travel(future, past),
  };
}
