import { HISTORY_LIMIT } from '@/constants';

import { bodyOf } from './fields';
import { toggleChecklist, toggleMark, toggleTick } from './formatting';
import type { Mark } from './spans';
import {
  deselect,
  focusEnd,
  focusField,
  focusNeighbour,
  openNote,
  placeSelection,
  select,
  type EditorState,
  type NoteContent,
  type TextRange,
} from './state';
import { findChange, type TextChange } from './textChange';
import { retitle } from './title';
import { deleteAtEnd, deleteAtStart, replaceText } from './typing';

export type EditKind = 'typing' | 'now';
export type SpanEditor = ReturnType<typeof createSpanEditor>;

const isEdit = (from: EditorState, to: EditorState) => from.fields !== to.fields || from.title !== to.title;

/** A letter, a Backspace or a step of composition, but not the wiping of a selection. */
const isKeystroke = ({ start, end, text }: TextChange) =>
  end - start <= Math.max(1, 2 * text.length) && /^\S{0,8}$/.test(text);

/** Holds the state of one open note, and reports each edit with how soon it should be saved. */
export function createSpanEditor(opened: NoteContent, onEdit: (content: NoteContent, kind: EditKind) => void) {
  let state = openNote(opened);
  let isMidWord = false;
  const past: EditorState[] = [];
  const future: EditorState[] = [];
  const listeners = new Set<() => void>();

  function show(next: EditorState, kind: EditKind = 'now') {
    if (next === state) return;
    const before = state;
    state = next;
    if (isEdit(before, next)) onEdit({ title: next.title, body: bodyOf(next.fields) }, kind);
    listeners.forEach((listener) => listener());
  }

  function move(next: EditorState) {
    if (next !== state) isMidWord = false;
    show(next);
  }

  /** The keystrokes of one word are undone together. */
  function edit(next: EditorState, kind: EditKind, isWordPart = false) {
    if (isEdit(state, next)) {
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

    retitle(typed: string) {
      const next = retitle(state, typed);
      if (isEdit(state, next)) edit(next, 'typing', isKeystroke(findChange(state.title, typed)));
      else move(next);
    },
    replaceText: (key: number, change: TextChange) =>
      edit(replaceText(state, key, change), 'typing', isKeystroke(change)),
    deleteAtStart: (key: number) => edit(deleteAtStart(state, key), 'typing'),
    deleteAtEnd: (key: number) => edit(deleteAtEnd(state, key), 'typing'),
    toggleMark: (mark: Mark) => edit(toggleMark(state, mark), 'now'),
    toggleChecklist: () => edit(toggleChecklist(state), 'now'),
    toggleTick: (key: number) => edit(toggleTick(state, key), 'now'),

    canUndo: () => past.length > 0,
    canRedo: () => future.length > 0,
    undo: () => travel(past, future),
    redo: () => travel(future, past),
  };
}
