import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, BlankState, Button, Dialog, ReadFailure } from '@/components/ui';
import { KEPT_DAYS, VERSION_LIMIT } from '@/constants';
import { useEarlierVersions, useVersionOpening } from '@/hooks/overview';
import type { Board } from '@/types';
import { countOf } from '@/utils/format';
import { CoverPage } from './CoverPage';
import { VersionTile } from './VersionTile';

const NARROWEST_TILE = 200;
/** Just short of the row: a phone adds the shares up in floats, and would wrap the last. */
const ROW_PERCENT = 99.99;

type EarlierVersionsProps = { board: Board; onClose: () => void };

export function EarlierVersions({ board, onClose }: EarlierVersionsProps) {
  const { rows, itemCounts, failed, reload, clear } = useEarlierVersions(board.id);
  const { opening, open } = useVersionOpening(board);
  const [isClearing, setIsClearing] = useState(false);
  const { bottom } = useSafeAreaInsets();
  const columns = Math.max(2, Math.floor(useWindowDimensions().width / NARROWEST_TILE));

  const count = rows?.length ?? 0;
  const clearButton = count > 0 && <Button label="Clear" kind="danger" onPress={() => setIsClearing(true)} />;

  return (
    <CoverPage title="Earlier versions" action={clearButton} onClose={onClose}>
      {failed && <ReadFailure title="Couldn't load the earlier versions" onRetry={reload} />}
      {rows?.length === 0 && (
        <BlankState
          art="sketch"
          title="No earlier versions"
          hint={`When you come back and change this board, it is kept here as it was for ${KEPT_DAYS} days.`}
        />
      )}
      {count > 0 && (
        <ScrollView contentContainerStyle={{ paddingHorizontal: 10, paddingBottom: bottom + 16 }}>
          <AppText variant="detail" tone="onSurfaceVariant" className="px-1.5 pb-2">
            The board as it was before each of your last {VERSION_LIMIT} sittings, kept for {KEPT_DAYS} days. A version
            opens as a new board, so nothing is overwritten.
          </AppText>
          <View className="flex-row flex-wrap">
            {rows?.map(({ version, picture }) => (
              <View key={version.id} className="p-1.5" style={{ width: `${ROW_PERCENT / columns}%` }}>
                <VersionTile
                  version={version}
                  picture={picture}
                  itemCount={itemCounts[version.id]}
                  isOpening={version.id === opening?.id}
                  onPress={() => open(version)}
                />
              </View>
            ))}
          </View>
        </ScrollView>
      )}
      <Dialog
        open={isClearing}
        title="Clear the earlier versions?"
        message={`${countOf(count, 'earlier version')} of “${board.title}” will be gone for good. The board stays as it is.`}
        actions={[{ label: 'Delete for good', kind: 'danger', onPress: clear }]}
        onClose={() => setIsClearing(false)}
      />
    </CoverPage>
  );
}
