import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, SectionHeading } from '@/components/ui';
import { withSurroundings } from '@/engine';
import { useBoardPictures, usePlaces } from '@/hooks/overview';
import { paperFor } from '@/model/ink';
import type { BoardSession } from '@/session';
import { usePalette } from '@/theme';
import type { Board, Bounds, Place, Point } from '@/types';
import { AreaTile } from './AreaTile';
import { BoardMap } from './BoardMap';
import { CoverPage } from './CoverPage';
import { PlaceList } from './PlaceList';
import { SavePlaceButton } from './SavePlaceButton';

/** Tiles shrink as they grow in number, so that twenty are seen without scrolling. */
const columnsFor = (count: number) => (count > 9 ? 4 : count > 4 ? 3 : 2);

type OverviewProps = {
  session: BoardSession;
  board: Board;
  onUpdate: (changes: Pick<Board, 'places'>) => void;
  onClose: () => void;
};

export function Overview({ session, board, onUpdate, onClose }: OverviewProps) {
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const paper = paperFor(board.background, usePalette().scheme);
  const pictureOf = useBoardPictures(session.scene, paper);
  const edits = usePlaces(session, board.places, (places) => onUpdate({ places }));
  const [areas] = useState(() => session.areas().map(withSurroundings));
  const [view] = useState(session.viewArea);
  const isSideways = width > height;

  function flyTo(target: Bounds | Point) {
    onClose();
    session.flyTo(target);
  }

  function visit(place: Place) {
    onClose();
    session.visitPlace(place);
  }

  return (
    <CoverPage
      title="Overview"
      action={<SavePlaceButton places={board.places} onSave={edits.saveView} />}
      onClose={onClose}
    >
      <View className="flex-1" style={{ flexDirection: isSideways ? 'row' : 'column' }}>
        <View
          className="mx-4 overflow-hidden rounded-card border border-outline-variant"
          style={isSideways ? { flex: 1, marginEnd: 0, marginBottom: bottom + 16 } : { height: '38%' }}
        >
          <BoardMap areas={areas} view={view} paper={paper} pictureOf={pictureOf} onChoose={flyTo} />
        </View>
        <View className="flex-1">
          <FlashList
            data={areas}
            numColumns={columnsFor(areas.length)}
            renderItem={({ item, index }) => (
              <AreaTile number={index + 1} picture={pictureOf(item)} onPress={() => flyTo(item)} />
            )}
            ListHeaderComponent={
              <>
                <PlaceList places={board.places} pictureOf={pictureOf} edits={edits} onVisit={visit} />
                <View className="px-1">
                  <SectionHeading title="Areas" />
                </View>
              </>
            }
            ListEmptyComponent={
              <AppText variant="detail" tone="onSurfaceVariant" className="px-1">
                Nothing here yet. Whatever you draw shows up here, however far apart.
              </AppText>
            }
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: bottom + 12 }}
          />
        </View>
      </View>
    </CoverPage>
  );
}
