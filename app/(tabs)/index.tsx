import { useState } from 'react';

import { FolderPills, NoteList } from '@/components/notes';
import { BlankState, CreateButton, ReadFailure, Screen, TabHeader } from '@/components/ui';
import { useFolders, useNoteRows } from '@/hooks/notes';
import { useOpenOnce } from '@/hooks/shell';
import { device } from '@/platform/device';

export default function NotesTab() {
  const openOnce = useOpenOnce();
  const { folders } = useFolders();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [newId, setNewId] = useState<string>();
  // The chosen folder may have been deleted since.
  const folder = folders.find(({ id }) => id === chosenId);
  const folderId = folder?.id ?? null;
  const { rows, loading, failed, loadMore, reload } = useNoteRows(folderId);

  const isEmpty = !loading && rows.length === 0;

  if (failed) return <ReadFailure title="Couldn't load your notes" onRetry={reload} />;

  const open = (id: string) => openOnce(() => ({ pathname: '/note/[id]', params: { id } }));
  const create = () =>
    openOnce(() => {
      const id = device.newId();
      setNewId(id);
      return { pathname: '/note/[id]', params: { id, fresh: '1', ...(folder && { folder: folder.id }) } };
    });

  return (
    <Screen>
      <TabHeader overline="Your notebook" title="Notes" />
      <FolderPills
        folders={folders}
        chosenId={folderId}
        onChoose={setChosenId}
        onManage={() => openOnce(() => '/folders')}
      />
      {isEmpty ? (
        <BlankState
          title="No notes yet"
          hint={folder ? `New notes will go in “${folder.name}”.` : 'What you write stays on this device.'}
        />
      ) : (
        <NoteList key={folderId} notes={rows} folders={folders} newId={newId} onOpen={open} onEndReached={loadMore} />
      )}
      <CreateButton label="New note" extended={isEmpty} onPress={create} />
    </Screen>
  );
}
