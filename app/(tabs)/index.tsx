import { useRouter } from 'expo-router';
import { useState } from 'react';

import { FolderPills, NoteList } from '@/components/notes';
import { BlankState, CreateButton, ReadFailure, Screen, TabHeader } from '@/components/ui';
import { useFolders, useNoteRows } from '@/hooks/notes';
import { useDevice } from '@/providers/DeviceProvider';

export default function NotesTab() {
  const router = useRouter();
  const { newId } = useDevice();
  const { folders } = useFolders();
  const [chosenId, setChosenId] = useState<string | null>(null);
  // The chosen folder may have been deleted since.
  const folder = folders.find(({ id }) => id === chosenId);
  const folderId = folder?.id ?? null;
  const { rows, loading, failed, loadMore, reload } = useNoteRows(folderId);

  const isEmpty = !loading && rows.length === 0;

  if (failed) return <ReadFailure title="Couldn't load your notes" onRetry={reload} />;

  // With `push`, a double tap would stack two editors of one note, and the lower would overwrite the upper.
  const open = (id: string) => router.navigate({ pathname: '/note/[id]', params: { id } });
  const create = () =>
    router.push({ pathname: '/note/[id]', params: { id: newId(), fresh: '1', ...(folderId && { folder: folderId }) } });

  return (
    <Screen>
      <TabHeader overline="Your notebook" title="Notes" />
      <FolderPills
        folders={folders}
        chosenId={folderId}
        onChoose={setChosenId}
        onManage={() => router.navigate('/folders')}
      />
      {isEmpty ? (
        <BlankState
          title="No notes yet"
          hint={folder ? `New notes will go in “${folder.name}”.` : 'What you write stays on this device.'}
        />
      ) : (
        <NoteList key={folderId} notes={rows} folders={folders} onOpen={open} onEndReached={loadMore} />
      )}
      <CreateButton label="New note" extended={isEmpty} onPress={create} />
    </Screen>
  );
}
