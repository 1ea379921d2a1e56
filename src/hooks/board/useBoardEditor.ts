import { useEffect, useEffectEvent, useState } from 'react';
import type { BoardDocument, Gesture, ToolChoice } from '@/engine';
import { device } from '@/platform/device';
import { usePreferences } from '@/providers/PreferencesProvider';
import { usePalette } from '@/theme';
import type { Board, Bounds } from '@/types';
import { paperFor } from '@/model/ink';
import { useThumbnailRefresh } from '../export';
import { useBoardSession, type SurfaceLayout } from './useBoardSession';
import { useEdgeBackGuard } from './useEdgeBackGuard';
import { useFingerDrawing } from './useFingerDrawing';

const NOTICE_MS = 900;

type Inputs = {
  readonly board: Board;
  readonly document: BoardDocument | null;
  /** An item to open on. */
  readonly focusItemId: string | undefined;
  /** The canvas has been touched. */
  onTouch(): void;
  onOverview(): void;
};

/** Everything the board screen shows and does. */
export function useBoardEditor({ board, document, focusItemId, onTouch, onOverview }: Inputs) {
  const { preferences } = usePreferences();
  const paper = paperFor(board.background, usePalette().scheme);
  const fingers = useFingerDrawing();
  const guardBack = useEdgeBackGuard();
  const refreshThumbnail = useThumbnailRefresh();
  const [surface, setSurface] = useState<SurfaceLayout | null>(null);
  const [clear, setClear] = useState<Bounds | null>(null);
  const [notice, setNotice] = useState<{ text: string } | null>(null);

  function onGesture({ type }: Gesture): void {
    if (type === 'interrupted') guardBack();
    if (type === 'pinchedPastLimit') onOverview();
    if (type === 'stylus') fingers.noticeStylus();
    if (type === 'straightened' || type === 'hold') device.lightHaptic();
    if ((type !== 'undo' && type !== 'redo') || !preferences.undoByTouch || !session) return;
    const isPossible = type === 'undo' ? document?.canUndo() : document?.canRedo();
    setNotice({ text: isPossible ? { undo: 'Undone', redo: 'Redone' }[type] : `Nothing to ${type}` });
    session[type]();
  }

  const { fingersDraw } = fingers;
  const { loop, session, state } = useBoardSession({
    board,
    document,
    surface,
    clear,
    paper,
    fingersDraw,
    onGesture,
    onTouch,
  });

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
    document.subscribe((_, cause) => (isEdited ||= cause !== 'measuring'));
    return () => document.whenWhole(() => leave(document, isEdited));
  }, [document]);

  return {
    loop,
    session,
    state,
    paper,
    clear,
    fingers,
    notice: notice?.text ?? null,
    setSurface,
    setClear,
    choose(choice: ToolChoice) {
      device.lightHaptic();
      session?.choose(choice);
    },
  };
}
