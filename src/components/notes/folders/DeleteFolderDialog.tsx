import { Dialog } from '@/components/ui';
import { KEPT_DAYS } from '@/constants';
import type { FolderDeleteMode, FolderSummary } from '@/types';
import { countOf } from '@/utils/format';

type Props = { open: boolean; folder: FolderSummary; onDelete: (mode: FolderDeleteMode) => void; onClose: () => void };

export function DeleteFolderDialog({ open, folder, onDelete, onClose }: Props) {
  const notes = countOf(folder.noteCount, 'note');
  const isEmpty = folder.noteCount === 0;
  const unfile = () => onDelete('unfile');

  return (
    <Dialog
      open={open}
      title="Delete this folder?"
      message={
        isEmpty
          ? `“${folder.name}” is empty.`
          : `“${folder.name}” holds ${notes}. Deleted notes are kept in Recently deleted for ${KEPT_DAYS} days.`
      }
      actions={
        isEmpty
          ? [{ label: 'Delete', kind: 'danger', onPress: unfile }]
          : [
              { label: `Delete ${notes}`, kind: 'danger', onPress: () => onDelete('delete') },
              { label: 'Move to Unfiled', onPress: unfile },
            ]
      }
      onClose={onClose}
    />
  );
}
