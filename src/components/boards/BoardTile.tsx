import { memo } from 'react';
import { Image, View } from 'react-native';
import { AppText, PaperCard } from '@/components/ui';
import { PAPER_COLORS } from '@/constants';
import { useThumbnail } from '@/hooks/export';
import { usePalette } from '@/theme';
import type { Board, Point } from '@/types';
import { paperFor } from '@/model/ink';
import { formatDate } from '@/utils/format';

export type BoardTileActions = { onOpen: (board: Board) => void; onMenu: (board: Board, at: Point) => void };

type BoardTileProps = BoardTileActions & { board: Board };

export const BoardTile = memo(function BoardTile({ board, onOpen, onMenu }: BoardTileProps) {
  const paper = PAPER_COLORS[paperFor(board.background, usePalette().scheme)];
  const uri = useThumbnail(board);
  const date = formatDate(board.updatedAt);
  return (
    <View className="p-1.5">
      <PaperCard
        id={board.id}
        label={`${board.title}, ${date}`}
        onPress={() => onOpen(board)}
        onMenu={(at) => onMenu(board, at)}
        className=""
      >
        <View
          aria-hidden
          className="border-b border-outline-variant"
          style={{ aspectRatio: 4 / 3, backgroundColor: paper }}
        >
          {uri && <Image source={{ uri }} fadeDuration={0} style={{ flex: 1 }} />}
        </View>
        <View className="px-3 pb-3 pt-2">
          <AppText variant="action" numberOfLines={1}>
            {board.title}
          </AppText>
          <AppText variant="caption" tone="onSurfaceVariant">
            {date}
          </AppText>
        </View>
      </PaperCard>
    </View>
  );
});
