import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { fromStoredView, toStoredView, type BoardDocument, type Gesture } from '@/engine';
import { device } from '@/platform/device';
import { useNotebook } from '@/providers/NotebookProvider';
import { openBoardSession, type BoardSession, type FrameLoop, type SessionState } from '@/session';
import type { Board, Bounds, Camera, Paper, Size } from '@/types';
import { useKeptTools } from './useKeptTools';

export type SurfaceLayout = { readonly viewId: number; readonly size: Size };

type Inputs = {
  readonly board: Board;
  readonly document: BoardDocument | null;
  readonly surface: SurfaceLayout | null;
  readonly clear: Bounds | null;
  readonly paper: Paper;
  readonly fingersDraw: boolean;
  onGesture(gesture: Gesture): void;
  onTouch(): void;
};

/** Opens a session once the items are read and the surface is laid out, and saves the view whenever it rests. */
export function useBoardSession({ board, document, surface, clear, paper, ...habits }: Inputs) {
  const notebook = useNotebook();
  const { toolboxAtOpening, keepToolbox } = useKeptTools(board.id);
  const isMotionReduced = useReducedMotion();
  const { scale: pixelRatio } = useWindowDimensions();
  const loop = useSharedValue<FrameLoop | null>(null);
  const [live, setLive] = useState<{ session: BoardSession; state: SessionState } | null>(null);

  const onViewRest = (camera: Camera) => surface && notebook.updateBoard(board.id, toStoredView(camera, surface.size));
  const { pattern } = board;
  const screen = useMemo(
    () => surface && { size: surface.size, pixelRatio, paper, pattern },
    [surface, pixelRatio, paper, pattern],
  );
  const { newId } = device;
  const around = screen && clear && { screen, clear, ...habits, isMotionReduced, newId, onViewRest };
  const isLaidOut = around !== null;

  const open = useEffectEvent((opened: BoardDocument) => {
    if (!around || !surface) return null;
    const camera = fromStoredView(board, surface.size);
    // A board that is never panned still needs to know the screen that its view was for.
    if (board.viewSize?.width !== surface.size.width) onViewRest(camera);
    const toolbox = toolboxAtOpening(opened.isWhole() && opened.scene.size() === 0);
    const opening = { document: opened, loop, viewId: surface.viewId, camera, toolbox };
    const session: BoardSession = openBoardSession(opening, around, (state) => setLive({ session, state }));
    session.start();
    return session;
  });
  useEffect(() => (document && isLaidOut ? open(document)?.close : undefined), [document, isLaidOut]);

  useEffect(() => {
    if (around) live?.session.adapt(around);
  });

  const toolbox = live?.state.toolbox;
  const keep = useEffectEvent(keepToolbox);
  useEffect(() => toolbox && keep(toolbox), [toolbox]);

  return { loop, session: live?.session ?? null, state: live?.state ?? null };
}
