import { useState } from 'react';
import { FlatList } from 'react-native';

import { DeleteFolderDialog, FolderNameDialog, FolderRow } from '@/components/notes';
import { BlankState, CREATE_BUTTON_CLEARANCE, CreateButton, DetailHeader, ReadFailure, Screen } from '@/components/ui';
import { useFolderActions, useFolders } from '@/hooks/notes';
import { useGoBack } from '@/hooks/shell';
import type { FolderSummary } from '@/types';

type Prompt = { dialog: 'name' | 'delete' | null; folder?: FolderSummary };

export default function FoldersRoute() {
  const leave = useGoBack('/');
  const { folders, loading, failed, reload } = useFolders();
  const actions = useFolderActions(folders);
  const [{ dialog, folder }, setPrompt] = useState<Prompt>({ dialog: null });

  const isEmpty = !loading && folders.length === 0;

  if (failed) return <ReadFailure title="Couldn't load your folders" onRetry={reload} />;

  const close = () => setPrompt({ dialog: null, folder });

  return (
    <Screen reachesBottom>
      <DetailHeader title="Folders" onBack={leave} />
      {isEmpty ? (
        <BlankState title="No folders yet" hint="Group your notes by subject or project." />
      ) : (
        <FlatList
          data={folders}
          contentContainerStyle={{ paddingBottom: CREATE_BUTTON_CLEARANCE }}
          renderItem={({ item }) => (
            <FolderRow
              folder={item}
              onRename={() => setPrompt({ dialog: 'name', folder: item })}
              onDelete={() => setPrompt({ dialog: 'delete', folder: item })}
            />
          )}
        />
      )}
      <CreateButton label="New folder" extended={isEmpty} onPress={() => setPrompt({ dialog: 'name' })} />
      <FolderNameDialog
        open={dialog === 'name'}
        folders={folders}
        renamed={folder}
        onSubmit={(name) => (folder ? actions.rename(folder, name) : actions.create(name))}
        onClose={close}
      />
      {folder && (
        <DeleteFolderDialog
          open={dialog === 'delete'}
          folder={folder}
          onDelete={(mode) => actions.remove(folder.id, mode)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
