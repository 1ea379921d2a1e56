import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { BoardGrid, BoardMenu, type BoardMenuTarget } from '@/components/boards';
import { BlankState, CreateButton, ReadFailure, Screen, TabHeader } from '@/components/ui';
import { usePagedRows } from '@/hooks/data';
import { useBoardActions } from '@/hooks/shell';
import type { Board, Notebook, Point } from '@/types';

const readBoards = (notebook: Notebook, after: string | null) => notebook.listBoards(after);

export default function BoardsTab() {
  const router = useRouter();
  const { create } = useBoardActions();
  const { rows, loading, failed, loadMore, reload } = usePagedRows('boards', readBoards);
  const [menuTarget, setMenuTarget] = useState<BoardMenuTarget | null>(null);
  // A second tap before the editor is in front would make, or open, a second board.
  const isLeaving = useRef(false);
  useFocusEffect(useCallback(() => void (isLeaving.current = false), []));

  const open = useCallback(
    ({ id }: Board) => {
      if (!isLeaving.current) router.push({ pathname: '/board/[id]', params: { id } });
      isLeaving.current = true;
    },
    [router],
  );
  const openMenu = useCallback((board: Board, at: Point) => setMenuTarget({ board, at }), []);

  const isEmpty = !loading && rows.length === 0;

  if (failed) return <ReadFailure title="Couldn't load your boards" onRetry={reload} />;

  return (
    <Screen>
      <TabHeader overline="Room to draw" title="Boards" />
      {isEmpty ? (
        <BlankState art="sketch" title="No boards yet" hint="Sketch, plan and write on a canvas with no edges." />
      ) : (
        <BoardGrid boards={rows} onOpen={open} onMenu={openMenu} onEndReached={loadMore} />
      )}
      <CreateButton label="New board" extended={isEmpty} onPress={() => isLeaving.current || open(create())} />
      <BoardMenu target={menuTarget} onClose={() => setMenuTarget(null)} />
    </Screen>
  );
}
