import { useCallback, useState } from 'react';
import { BoardGrid, BoardMenu, type BoardMenuTarget } from '@/components/boards';
import { BackupReminder } from '@/components/settings';
import { BlankState, CreateButton, ReadFailure, Screen, TabHeader } from '@/components/ui';
import { useBoardActions, useBoardRows } from '@/hooks/boards';
import { useOpenOnce } from '@/hooks/shell';
import type { Board, Point } from '@/types';

const routeOf = ({ id }: Board) => ({ pathname: '/board/[id]', params: { id } });

export default function BoardsTab() {
  const openOnce = useOpenOnce();
  const { create } = useBoardActions();
  const { rows, loading, failed, loadMore, reload } = useBoardRows();
  const [menuTarget, setMenuTarget] = useState<BoardMenuTarget | null>(null);
  const [moved, setMoved] = useState<Board | null>(null);
  const open = useCallback((board: Board) => openOnce(() => routeOf(board)), [openOnce]);
  const openMenu = useCallback((board: Board, at: Point) => setMenuTarget({ board, at }), []);

  const isEmpty = !loading && rows.length === 0;

  if (failed) return <ReadFailure title="Couldn't load your boards" onRetry={reload} />;

  function startBoard() {
    const board = create(rows);
    setMoved(board);
    return routeOf(board);
  }

  return (
    <Screen>
      <TabHeader overline="Room to draw" title="Boards" />
      <BackupReminder />
      {isEmpty ? (
        <BlankState art="sketch" title="No boards yet" hint="Sketch, plan and write on a canvas with no edges." />
      ) : (
        <BoardGrid boards={rows} moved={moved} onOpen={open} onMenu={openMenu} onEndReached={loadMore} />
      )}
      <CreateButton label="New board" extended={isEmpty} onPress={() => openOnce(startBoard)} />
      <BoardMenu target={menuTarget} onMoved={setMoved} onClose={() => setMenuTarget(null)} />
    </Screen>
  );
}
