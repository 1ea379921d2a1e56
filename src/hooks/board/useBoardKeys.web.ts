import { useEffect } from 'react';
import { TOOL_KEYS } from '@/constants';
import { TOOL_NAMES } from '@/engine';
import type { BoardSession } from '@/session';

/** On a layout that is not Latin, a shortcut is the key in the place where its letter would be. */
function letterOf({ key, code }: KeyboardEvent): string {
  return (/^[ -~]+$/.test(key) ? key : code.replace('Key', '')).toLowerCase();
}

function commandFor(session: BoardSession, event: KeyboardEvent): (() => void) | undefined {
  const letter = letterOf(event);
  if (event.altKey) return undefined;
  if (letter === 'delete' || letter === 'backspace') return session.removeSelection;
  if (!event.ctrlKey && !event.metaKey) {
    const tool = TOOL_NAMES.find((name) => TOOL_KEYS[name] === letter);
    return tool && (() => session.choose({ tool }));
  }
  const { undo, redo, duplicateSelection, copy, cut, paste, selectAll } = session;
  return { z: event.shiftKey ? redo : undo, y: redo, d: duplicateSelection, c: copy, x: cut, v: paste, a: selectAll }[
    letter
  ];
}

/** Pass null while a menu or sheet has the keyboard. */
export function useBoardKeys(session: BoardSession | null): void {
  useEffect(() => {
    if (!session) return;
    const onKeyDown = (event: KeyboardEvent) => {
      const command = commandFor(session, event);
      if (!command || (event.target instanceof Element && event.target.matches('input, textarea'))) return;
      event.preventDefault();
      command();
    };
    window.addEventListener('keydown', onKeyDown);
    return () => window.removeEventListener('keydown', onKeyDown);
  }, [session]);
}
