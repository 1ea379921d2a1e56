import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import { CREATE_BUTTON_CLEARANCE } from '@/components/ui';
import type { Board } from '@/types';
import { BoardTile, type BoardTileActions } from './BoardTile';

const NARROWEST_TILE = 200;
const PADDING = { paddingHorizontal: 10, paddingTop: 6, paddingBottom: CREATE_BUTTON_CLEARANCE };
// An edited board moves to the top, and the list should not follow its old neighbours.
const NO_ANCHORING = { disabled: true };

const idOf = (board: Board) => board.id;

type BoardGridProps = BoardTileActions & { boards: readonly Board[]; onEndReached: () => void };

export function BoardGrid({ boards, onOpen, onMenu, onEndReached }: BoardGridProps) {
  const columns = Math.max(2, Math.floor(useWindowDimensions().width / NARROWEST_TILE));
  const renderTile = useCallback(
    ({ item }: ListRenderItemInfo<Board>) => <BoardTile board={item} onOpen={onOpen} onMenu={onMenu} />,
    [onOpen, onMenu],
  );
  return (
    <FlashList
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
