import { useEffect, useEffectEvent, useState } from 'react';
import type { BoardDocument, Gesture, Toolbox } from '@/engine';
import { device } from '@/platform/device';
import { usePreferences } from '@/providers/PreferencesProvider';
import { usePalette } from '@/theme';
import type { Board, Bounds } from '@/types';
import { paperFor } from '@/model/ink';
import { useThumbnailRefresh } from '../export';
import { useBoardSession, type SurfaceLayout } from './useBoardSession';
import { useFingerDrawing } from './useFingerDrawing';

const NOTICE_MS = 900;

/** Everything the board screen shows and does. `focusItemId` is an item to open on. */
export function useBoardEditor(board: Board, document: BoardDocument | null, focusItemId: string | undefined) {
  const { preferences, setPreferences } = usePreferences();
  const paper = paperFor(board.background, usePalette().scheme);
  const fingers = useFingerDrawing();
  const refreshThumbnail = useThumbnailRefresh();
  const [surface, setSurface] = useState<SurfaceLayout | null>(null);
  const [clear, setClear] = useState<Bounds | null>(null);
  const [notice, setNotice] = useState<{ text: string } | null>(null);

  function onGesture({ type }: Gesture): void {
    if (type === 'stylus') fingers.noticeStylus();
    if (type === 'straightened' || type === 'hold') device.lightHaptic();
    if ((type !== 'undo' && type !== 'redo') || !preferences.undoByTouch) return;
    const isPossible = type === 'undo' ? document?.canUndo() : document?.canRedo();
    setNotice({ text: isPossible ? { undo: 'Undone', redo: 'Redone' }[type] : `Nothing to ${type}` });
    session?.[type]();
  }

  const { fingersDraw } = fingers;
  const { loop, session, state } = useBoardSession({ board, document, surface, clear, paper, fingersDraw, onGesture });

  useEffect(() => {
    const timer = notice && setTimeout(() => setNotice(null), NOTICE_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [notice]);

  useEffect(() => {
    const item = focusItemId && session?.scene.get(focusItemId);
    if (item) session?.jumpTo(item);
  }, [session, focusItemId]);

  const [openedOn] = useState(board.background);
  const leave = useEffectEvent((left: BoardDocument, isEdited: boolean) => {
    if (isEdited || board.background !== openedOn) refreshThumbnail(board.id, left.scene.items());
  });
  useEffect(() => {
    if (!document) return;
    let isEdited = false;
    document.subscribe(() => (isEdited = true));
    return () => leave(document, isEdited);
  }, [document]);

  return {
    loop,
    session,
    state,
    paper,
    clear,
    fingers,
    notice: notice?.text ?? null,
    undoByTouch: preferences.undoByTouch,
    toggleUndoByTouch: () => setPreferences({ undoByTouch: !preferences.undoByTouch }),
    setSurface,
    setClear,
    choose(choice: Partial<Pick<Toolbox, 'tool' | 'shape'>>) {
      device.lightHaptic();
      session?.choose(choice);
    },
  };
}
