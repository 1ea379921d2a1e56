import { useState } from 'react';

import { FolderPills, NoteList } from '@/components/notes';
import { BackupReminder } from '@/components/settings';
import { BlankState, CreateButton, ReadFailure, Screen, TabHeader } from '@/components/ui';
import { useFolders, useNoteRows } from '@/hooks/notes';
import { useOpenOnce } from '@/hooks/shell';
import { device } from '@/platform/device';

export default function NotesTab() {
  const openOnce = useOpenOnce();
  const { folders } = useFolders();
  const { shelves, shelf, choose, rows, loading, failed, loadMore, reload } = useNoteRows(folders);
  const [newId, setNewId] = useState<string>();

  const { folderId } = shelf;
  const isEmpty = !loading && rows.length === 0;

  if (failed) return <ReadFailure title="Couldn't load your notes" onRetry={reload} />;

  const open = (id: string) => openOnce(() => ({ pathname: '/note/[id]', params: { id } }));
  const create = () =>
    openOnce(() => {
      const id = device.newId();
      setNewId(id);
      return { pathname: '/note/[id]', params: { id, fresh: '1', ...(folderId && { folder: folderId }) } };
    });

  return (
    <Screen>
      <TabHeader overline="Your notebook" title="Notes" />
      <BackupReminder />
      <FolderPills
        shelves={shelves}
        chosenKey={shelf.key}
        onChoose={choose}
        onManage={() => openOnce(() => '/folders')}
      />
      {isEmpty ? (
        <BlankState
          title="No notes yet"
          hint={folderId ? `New notes will go in “${shelf.name}”.` : 'What you write stays on this device.'}
        />
      ) : (
        <NoteList key={shelf.key} notes={rows} folders={folders} newId={newId} onOpen={open} onEndReached={loadMore} />
      )}
      <CreateButton label="New note" extended={isEmpty} onPress={create} />
    </Screen>
  );
}
