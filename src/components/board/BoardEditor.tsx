import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Panel, ProgressBar, useBackClose } from '@/components/ui';
import { PAPER_COLORS } from '@/constants';
import { shownStyle, type BoardDocument } from '@/engine';
import { useBoardEditor, useBoardKeys } from '@/hooks/board';
import type { Board } from '@/types';
import { BoardHeader, type HeaderPopup } from './BoardHeader';
import { BottomBars } from './BottomBars';
import { ClearArea } from './ClearArea';
import { DrawingSurface } from './DrawingSurface';
import type { StyleSheetName } from './StyleButtons';
import { StyleSheets } from './StyleSheets';
import { TextOverlay } from './TextOverlay';
import { useKeyboardHeight } from './useKeyboardHeight';
import { ZoomPill } from './ZoomPill';

type BoardEditorProps = {
  board: Board;
  document: BoardDocument | null;
  focusItemId?: string;
  onUpdate: (changes: Partial<Pick<Board, 'title' | 'background'>>) => void;
  onBack: () => void;
};

export function BoardEditor({ board, document, focusItemId, onUpdate, onBack }: BoardEditorProps) {
  const editor = useBoardEditor(board, document, focusItemId);
  const { session, state, paper, clear, fingers } = editor;
  const [popup, setPopup] = useState<HeaderPopup | null>(null);
  const [sheet, setSheet] = useState<StyleSheetName | null>(null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isCovered = popup !== null || sheet !== null;
  useBoardKeys(isCovered ? null : session);
  useBackClose(!!state?.selected.length || !!state?.draft, () =>
    state?.draft ? session?.finishTyping() : session?.deselect(),
  );

  const shown = state && shownStyle(state.toolbox, state.selected);
  const canvasLabel = state ? `Board canvas, ${state.itemCount} items` : 'Opening the board';

  function handleExport(format: 'png' | 'pdf') {
    session?.finishTyping();
    const selection = state?.selected.length ? [...state.selected] : undefined;
    setPopup({ kind: 'board', boardId: board.id, format, items: session?.scene.items(), selection });
  }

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
          key={state.draft.id}
          session={session}
          draft={state.draft}
          camera={state.camera}
          clear={clear}
          paper={paper}
          isPaused={isCovered}
        />
      )}
      <BoardHeader
        board={board}
        popup={popup}
        undoByTouch={editor.undoByTouch}
        onPopup={setPopup}
        onExport={handleExport}
        onUpdate={onUpdate}
        onToggleUndoByTouch={editor.toggleUndoByTouch}
        onBack={onBack}
      />
      <ClearArea
        notice={editor.notice}
        onLayout={editor.setClear}
        onBackToContent={state?.isContentOutOfView && !state.draft ? session?.fit : undefined}
      >
        {fingers.hasStylus && (
          <Panel>
            <IconButton
              label="Draw with finger"
              icon="finger"
              selected={fingers.fingersDraw}
              onPress={fingers.toggle}
            />
          </Panel>
        )}
        {session && state && !state.draft && (
          <ZoomPill zoom={state.camera.zoom} onReset={session.resetZoom} onFit={session.fit} />
        )}
      </ClearArea>
      {session && state && shown ? (
        <>
          <BottomBars session={session} state={state} shown={shown} onChoose={editor.choose} onOpen={setSheet} />
          <StyleSheets
            open={sheet}
            shown={shown}
            isHighlighting={state.toolbox.tool === 'highlighter'}
            onRestyle={session.restyle}
            onClose={() => setSheet(null)}
          />
        </>
      ) : (
        <View className="h-28 w-48 justify-center self-center">
          <ProgressBar label="Opening the board" fraction={null} />
        </View>
      )}
    </View>
  );
}
