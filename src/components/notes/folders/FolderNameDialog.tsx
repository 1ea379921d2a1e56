import { RenameDialog } from '@/components/ui';
import { FOLDER_NAME_LIMIT } from '@/constants';
import type { Folder } from '@/types';
import { folderNameProblem } from '@/model/notes';

type Props = {
  open: boolean;
  folders: readonly Folder[];
  /** Left out for a new folder. */
  renamed?: Folder;
  onSubmit: (name: string) => void;
  onClose: () => void;
};

export function FolderNameDialog({ open, folders, renamed, onSubmit, onClose }: Props) {
  return (
    <RenameDialog
      open={open}
      title={renamed ? 'Rename folder' : 'New folder'}
      label="Folder name"
      initial={renamed?.name ?? ''}
      limit={FOLDER_NAME_LIMIT}
      confirmLabel={renamed ? 'Save' : 'Create'}
      validate={(name) => folderNameProblem(name, folders, renamed?.id)}
      onSubmit={onSubmit}
      onClose={onClose}
    />
  );
}
