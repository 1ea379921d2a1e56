import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Wayfinding } from '@/components/overview';
import { ProgressBar, useBackClose, useKeyboardHeight } from '@/components/ui';
import { PAPER_COLORS } from '@/constants';
import { shownStyle, type BoardDocument } from '@/engine';
import { useBoardEditor, useBoardKeys } from '@/hooks/board';
import type { Board } from '@/types';
import { BoardCaption } from './BoardCaption';
import { BoardHeader } from './BoardHeader';
import { ClearArea } from './ClearArea';
import { DrawingSurface } from './DrawingSurface';
import { HandGuard } from './HandGuard';
import { BoardPopups, type BoardUpdate, type Popup } from './menu/BoardPopups';
import { NextNodeButtons } from './NextNodeButtons';
import { TextOverlay } from './TextOverlay';
import { ToolTray } from './tray/ToolTray';
import type { Drawer } from './tray/trayProps';
import { useTrayLayout } from './tray/useTrayLayout';

type BoardEditorProps = {
  board: Board;
  document: BoardDocument | null;
  focusItemId?: string;
  onUpdate: (changes: BoardUpdate) => void;
  onBack: () => void;
};

export function BoardEditor({ board, document, focusItemId, onUpdate, onBack }: BoardEditorProps) {
  const [popup, setPopup] = useState<Popup | null>(null);
  const [drawer, setDrawer] = useState<Drawer | null>(null);
  const onOverview = () => setPopup({ name: 'overview' });
  const editor = useBoardEditor({ board, document, focusItemId, onOverview, onTouch: () => setDrawer(null) });
  const { session, state, paper, clear, fingers } = editor;
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { isAtTop } = useTrayLayout();
  useBoardKeys(popup ? null : session);
  useBackClose(!!state?.selected.length || !!state?.draft, () =>
    state?.draft ? session?.finishTyping() : session?.deselect(),
  );

  const live = session &&
    state && { session, state, paper, shown: shownStyle(state.toolbox, state.selected, state.draft) };
  const canvasLabel = state ? `Board canvas, ${state.itemCount} items` : 'Opening the board';

  const tray = live && (
    <ToolTray
      {...live}
      fingers={fingers.hasStylus ? fingers : null}
      drawer={drawer}
      onDrawer={setDrawer}
      onChoose={editor.choose}
      onColorSheet={() => setPopup({ name: 'color' })}
      onSelectionMenu={(anchor) => setPopup({ name: 'selection', anchor })}
    />
  );

  return (
    <View
      className="flex-1 overflow-hidden web:overflow-clip"
      style={{
        backgroundColor: PAPER_COLORS[paper],
        paddingBottom: Math.max(insets.bottom, state?.draft ? keyboardHeight : 0),
      }}
    >
      <DrawingSurface loop={editor.loop} label={canvasLabel} onLayout={editor.setSurface} />
      {session && state?.draft && clear && (
        <TextOverlay
          session={session}
          draft={state.draft}
          camera={state.camera}
          clear={clear}
          paper={paper}
          isPaused={popup !== null}
        />
      )}
      {live && <NextNodeButtons session={live.session} state={live.state} />}
      <HandGuard session={session}>
        <BoardHeader title={board.title} session={session} onOpen={(name) => setPopup({ name })} onBack={onBack} />
      </HandGuard>
      {isAtTop && tray}
      <ClearArea onLayout={editor.setClear}>
        {session && state && (
          <HandGuard session={session} className="absolute inset-0">
            <Wayfinding session={session} state={state} board={board} onOverview={onOverview} />
          </HandGuard>
        )}
        {state ? (
          <BoardCaption state={state} notice={editor.notice} />
        ) : (
          <View className="m-auto w-48">
            <ProgressBar label="Opening the board" fraction={null} />
          </View>
        )}
      </ClearArea>
      {!isAtTop && tray}
      {live && <BoardPopups {...live} popup={popup} board={board} onPopup={setPopup} onUpdate={onUpdate} />}
    </View>
  );
}
