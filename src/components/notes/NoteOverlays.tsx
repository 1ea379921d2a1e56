import { useMemo } from 'react';

import { ExportSheet, type ExportRequest } from '@/components/export';
import { Dialog, type MenuItem } from '@/components/ui';
import { KEPT_DAYS } from '@/constants';
import type { Folder } from '@/types';

import { FolderSheet } from './folders/FolderSheet';

export type NoteOverlay = 'menu' | 'folder' | 'png' | 'pdf' | 'share' | 'delete' | null;

export const exportItems = (open: (overlay: NoteOverlay) => void): MenuItem[] => [
  { label: 'Export PNG', icon: 'image', onPress: () => open('png') },
  { label: 'Export PDF', icon: 'document', onPress: () => open('pdf') },
  { label: 'Share', icon: 'share', onPress: () => open('share') },
];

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
  const request = useMemo((): ExportRequest | null => {
    if (shown === 'share') return { kind: 'note', noteId: note.id };
    return shown === 'png' || shown === 'pdf' ? { kind: 'note', noteId: note.id, format: shown } : null;
  }, [shown, note.id]);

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
        message={`“${note.title}” will be kept in Recently deleted for ${KEPT_DAYS} days.`}
        actions={[{ label: 'Delete', kind: 'danger', onPress: onDelete }]}
        onClose={onClose}
      />
    </>
  );
}
