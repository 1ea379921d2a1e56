import { useEffect } from 'react';
import type { BoardSession } from '@/session';

function commandFor(session: BoardSession, { key, ctrlKey, metaKey, shiftKey }: KeyboardEvent) {
  if (key === 'Delete' || key === 'Backspace') return session.removeSelection;
  if (!ctrlKey && !metaKey) return undefined;
  return { z: shiftKey ? session.redo : session.undo, y: session.redo, d: session.duplicateSelection }[
    key.toLowerCase()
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
