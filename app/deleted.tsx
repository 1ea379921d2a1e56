import { useState } from 'react';
import { FlatList } from 'react-native';

import { DeletedRow, EraseDialog } from '@/components/settings';
import { BlankState, Button, DetailHeader, ReadFailure, Screen } from '@/components/ui';
import { KEPT_DAYS } from '@/constants';
import { useDeleted } from '@/hooks/data';
import { useGoBack } from '@/hooks/shell';
import type { DeletedRecord } from '@/types';

export default function DeletedRoute() {
  const leave = useGoBack('/settings');
  const { records, loading, failed, reload, restore, erase, empty } = useDeleted();
  const [toErase, setToErase] = useState<DeletedRecord | 'all' | null>(null);

  if (failed) return <ReadFailure title="Couldn't load Recently deleted" onRetry={reload} />;

  const close = () => setToErase(null);

  return (
    <Screen reachesBottom>
      <DetailHeader title="Recently deleted" onBack={leave}>
        {records.length > 0 && <Button label="Empty" kind="danger" onPress={() => setToErase('all')} />}
      </DetailHeader>
      {!loading && records.length === 0 ? (
        <BlankState title="Nothing here" hint={`Deleted notes and boards are kept for ${KEPT_DAYS} days.`} />
      ) : (
        <FlatList
          data={records}
          keyExtractor={({ kind, id }) => `${kind}-${id}`}
          renderItem={({ item }) => (
            <DeletedRow record={item} onRestore={() => restore(item)} onErase={() => setToErase(item)} />
          )}
        />
      )}
      {toErase && (
        <EraseDialog
          records={toErase === 'all' ? records : [toErase]}
          onErase={() => (toErase === 'all' ? empty() : erase(toErase))}
          onClose={close}
        />
      )}
    </Screen>
  );
}
