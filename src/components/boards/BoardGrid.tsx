import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { CREATE_BUTTON_CLEARANCE } from '@/components/ui';
import type { Board } from '@/types';
import { BoardTile, type BoardTileActions } from './BoardTile';

const NARROWEST_TILE = 200;
const PADDING = { paddingHorizontal: 10, paddingTop: 6, paddingBottom: CREATE_BUTTON_CLEARANCE };
// An edited board moves to the top, and the list should not follow its old neighbours.
const NO_ANCHORING = { disabled: true };

const idOf = (board: Board) => board.id;

type BoardGridProps = BoardTileActions & {
  boards: readonly Board[];
  /** Its tile is brought into view once the list has caught up with it. */
  moved: Board | null;
  onEndReached: () => void;
};

export function BoardGrid({ boards, moved, onOpen, onMenu, onEndReached }: BoardGridProps) {
  const columns = Math.max(2, Math.floor(useWindowDimensions().width / NARROWEST_TILE));
  const renderTile = useCallback(
    ({ item }: ListRenderItemInfo<Board>) => <BoardTile board={item} onOpen={onOpen} onMenu={onMenu} />,
    [onOpen, onMenu],
  );

  const list = useRef<FlashListRef<Board>>(null);
  const followed = useRef<Board | null>(null);
  useEffect(() => {
    const index = boards.findIndex((board) => board.id === moved?.id && board.updatedAt >= moved.updatedAt);
    if (index < 0 || followed.current === moved) return;
    followed.current = moved;
    void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, [boards, moved]);

  return (
    <FlashList
      ref={list}
      data={boards}
      numColumns={columns}
      keyExtractor={idOf}
      renderItem={renderTile}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={NO_ANCHORING}
      contentContainerStyle={PADDING}
    />
  );
}
