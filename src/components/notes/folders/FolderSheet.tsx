import { useState } from 'react';
import { View } from 'react-native';

import { Button, OptionRow, Sheet } from '@/components/ui';
import { useFolderActions } from '@/hooks/notes';
import type { Folder } from '@/types';

import { FolderNameDialog } from './FolderNameDialog';

type Props = {
  open: boolean;
  folders: readonly Folder[];
  chosenId: string | null;
  onChoose: (folderId: string | null) => void;
  onClose: () => void;
};

export function FolderSheet({ open, folders, chosenId, onChoose, onClose }: Props) {
  const { create } = useFolderActions(folders);
  const [isNaming, setIsNaming] = useState(false);

  function choose(folderId: string | null) {
    onClose();
    onChoose(folderId);
  }

  function nameFolder() {
    onClose();
    setIsNaming(true);
  }

  return (
    <>
      <Sheet open={open} title="Move to folder" onClose={onClose}>
        <View role="radiogroup" aria-label="Folders">
          <OptionRow label="Unfiled" icon="notes" selected={chosenId === null} onPress={() => choose(null)} />
          {folders.map(({ id, name }) => (
            <OptionRow key={id} label={name} icon="folder" selected={id === chosenId} onPress={() => choose(id)} />
          ))}
        </View>
        <Button label="New folder" icon="folderAdd" kind="tonal" className="mt-3" onPress={nameFolder} />
      </Sheet>
      <FolderNameDialog
        open={isNaming}
        folders={folders}
        onSubmit={(name) => onChoose(create(name))}
        onClose={() => setIsNaming(false)}
      />
    </>
  );
}
