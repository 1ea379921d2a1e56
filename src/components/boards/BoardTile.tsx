import { memo } from 'react';
import { Image, View } from 'react-native';
import { AppText, MenuButton, PaperCard } from '@/components/ui';
import { PAPER_COLORS } from '@/constants';
import { useThumbnail } from '@/hooks/export';
import { useToday } from '@/hooks/shell';
import { paperFor } from '@/model/ink';
import { usePalette } from '@/theme';
import type { Board, Point } from '@/types';
import { formatDate, splitTitle } from '@/utils/format';

export type BoardTileActions = { onOpen: (board: Board) => void; onMenu: (board: Board, at: Point) => void };

type BoardTileProps = BoardTileActions & { board: Board };

export const BoardTile = memo(function BoardTile({ board, onOpen, onMenu }: BoardTileProps) {
  const paper = PAPER_COLORS[paperFor(board.background, usePalette().scheme)];
  const uri = useThumbnail(board);
  const date = formatDate(board.updatedAt, useToday());
  const { stem, tag } = splitTitle(board.title);
  const openMenu = (at: Point) => onMenu(board, at);
  return (
    <View role="group" aria-label={board.title} className="grow p-1.5">
      <PaperCard
        id={board.id}
        label={`${board.title}, ${date}`}
        onPress={() => onOpen(board)}
        onMenu={openMenu}
        className="grow"
      >
        <View
          aria-hidden
          className="border-b border-outline-variant"
          style={{ aspectRatio: 4 / 3, backgroundColor: paper }}
        >
          {uri && <Image source={{ uri }} fadeDuration={0} style={{ flex: 1 }} />}
        </View>
        <View className="grow justify-between px-3 pb-[15px] pt-2">
          <View className="flex-row flex-wrap gap-x-1.5">
            <AppText variant="action" numberOfLines={tag ? 1 : 2} className="max-w-full">
              {stem}
            </AppText>
            {tag && (
              <AppText variant="action" numberOfLines={1} className="max-w-full">
                {tag}
              </AppText>
            )}
          </View>
          <AppText variant="caption" tone="onSurfaceVariant" className="pr-7">
            {date}
          </AppText>
        </View>
      </PaperCard>
      <View className="absolute bottom-1.5 right-1.5">
        <MenuButton label="More options" onMenu={openMenu} />
      </View>
    </View>
  );
});
