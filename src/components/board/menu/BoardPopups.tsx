import { ExportSheet, type ExportRequest } from '@/components/export';
import { EarlierVersions, Overview } from '@/components/overview';
import { ColorSheet, Menu, RenameDialog, type MenuItem } from '@/components/ui';
import { TITLE_LIMIT } from '@/constants';
import type { ShownStyle } from '@/engine';
import { usePreferences } from '@/providers/PreferencesProvider';
import type { BoardSession, SessionState } from '@/session';
import type { Board, Paper, Point } from '@/types';
import { GesturesSheet } from './GesturesSheet';
import { PaperSheet } from './PaperSheet';
import { SelectionMenu } from './SelectionMenu';

/** What is open over the board. */
export type Popup =
  | { name: 'menu' | 'rename' | 'paper' | 'gestures' | 'color' | 'overview' | 'versions' }
  | { name: 'selection'; anchor: Point }
  | { name: 'export'; request: ExportRequest };

export type BoardUpdate = Partial<Pick<Board, 'title' | 'background' | 'pattern' | 'places'>>;

type BoardPopupsProps = {
  popup: Popup | null;
  board: Board;
  session: BoardSession;
  state: SessionState;
  shown: ShownStyle;
  paper: Paper;
  onPopup: (popup: Popup | null) => void;
  onUpdate: (changes: BoardUpdate) => void;
};

export function BoardPopups({ popup, board, session, state, shown, paper, onPopup, onUpdate }: BoardPopupsProps) {
  const { preferences, rememberColor } = usePreferences();
  const close = () => onPopup(null);

  function openExport(format?: ExportRequest['format']) {
    session.finishTyping();
    const selection = state.selected.length > 0 && !state.draft ? state.selected : undefined;
    const request = { kind: 'board', boardId: board.id, format, items: session.scene.items(), selection } as const;
    onPopup({ name: 'export', request });
  }

  function openPage(name: 'overview' | 'versions') {
    session.finishTyping();
    onPopup({ name });
  }

  const items: MenuItem[] = [
    { label: 'Overview', icon: 'overview', onPress: () => openPage('overview') },
    { label: 'Export PNG', icon: 'image', onPress: () => openExport('png') },
    { label: 'Export PDF', icon: 'document', onPress: () => openExport('pdf') },
    { label: 'Share', icon: 'share', onPress: () => openExport() },
    { label: 'Rename', icon: 'rename', onPress: () => onPopup({ name: 'rename' }) },
    { label: 'Paper', icon: 'paper', onPress: () => onPopup({ name: 'paper' }) },
    { label: 'Earlier versions', icon: 'history', onPress: () => openPage('versions') },
    { label: 'Gestures', icon: 'gestures', onPress: () => onPopup({ name: 'gestures' }) },
  ];

  return (
    <>
      <Menu anchor={popup?.name === 'menu' ? 'header' : null} items={items} onClose={close} />
      {popup?.name === 'selection' && (
        <SelectionMenu anchor={popup.anchor} session={session} state={state} onClose={close} />
      )}
      <ColorSheet
        open={popup?.name === 'color'}
        ink={shown}
        tool={shown.inkTool}
        paper={paper}
        recents={preferences.recentColors}
        onPick={session.restyle}
        onSettle={rememberColor}
        onClose={close}
      />
      {popup?.name === 'overview' && <Overview session={session} board={board} onUpdate={onUpdate} onClose={close} />}
      {popup?.name === 'versions' && <EarlierVersions board={board} onClose={close} />}
      <PaperSheet open={popup?.name === 'paper'} board={board} onUpdate={onUpdate} onClose={close} />
      <GesturesSheet open={popup?.name === 'gestures'} onClose={close} />
      <RenameDialog
        open={popup?.name === 'rename'}
        title="Rename board"
        label="Title"
        initial={board.title}
        limit={TITLE_LIMIT}
        onSubmit={(title) => onUpdate({ title })}
        onClose={close}
      />
      <ExportSheet request={popup?.name === 'export' ? popup.request : null} onClose={close} />
    </>
  );
}
