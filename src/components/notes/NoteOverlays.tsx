import { useMemo } from 'react';

import { ExportSheet, type ExportRequest } from '@/components/export';
import { Dialog } from '@/components/ui';
import type { Folder } from '@/types';

import { FolderSheet } from './folders/FolderSheet';

export type NoteOverlay = 'menu' | 'folder' | 'export' | 'delete' | null;

type Props = {
  shown: NoteOverlay;
  note: { id: string; title: string; folderId: string | null };
  folders: readonly Folder[];
  onMove: (folderId: string | null) => void;
  onDelete: () => void;
  onClose: () => void;
};

/** What a note's menu opens, in the list and in the editor. */
export function NoteOverlays({ shown, note, folders, onMove, onDelete, onClose }: Props) {
  const request = useMemo<ExportRequest | null>(
    () => (shown === 'export' ? { kind: 'note', noteId: note.id, format: 'pdf' } : null),
    [shown, note.id],
  );

  return (
    <>
      <FolderSheet
        open={shown === 'folder'}
        folders={folders}
        chosenId={note.folderId}
        onChoose={onMove}
        onClose={onClose}
      />
      <ExportSheet request={request} onClose={onClose} />
      <Dialog
        open={shown === 'delete'}
        title="Delete this note?"
        message={`“${note.title}” will be deleted for good.`}
        actions={[{ label: 'Delete', kind: 'danger', onPress: onDelete }]}
        onClose={onClose}
      />
    </>
  );
}
