import { useState } from 'react';
import { ExportSheet, type ExportRequest } from '@/components/export';
import { Dialog, Menu, RenameDialog, type MenuItem } from '@/components/ui';
import { TITLE_LIMIT } from '@/constants';
import { useBoardActions } from '@/hooks/shell';
import type { Board, Point } from '@/types';

export type BoardMenuTarget = { readonly board: Board; readonly at: Point };

type BoardMenuProps = { target: BoardMenuTarget | null; onClose: () => void };

/** A tile's long-press menu, and the dialogs that it leads to. */
export function BoardMenu({ target, onClose }: BoardMenuProps) {
  const { rename, duplicate, remove } = useBoardActions();
  const [renaming, setRenaming] = useState<Board | null>(null);
  const [deleting, setDeleting] = useState<Board | null>(null);
  const [exporting, setExporting] = useState<ExportRequest | null>(null);

  const exportAs = ({ id }: Board, format: ExportRequest['format']) =>
    setExporting({ kind: 'board', boardId: id, format });
  const itemsFor = (board: Board): MenuItem[] => [
    { label: 'Rename', icon: 'rename', onPress: () => setRenaming(board) },
    { label: 'Duplicate', icon: 'copy', onPress: () => duplicate(board) },
    { label: 'Export PNG', icon: 'image', onPress: () => exportAs(board, 'png') },
    { label: 'Export PDF', icon: 'document', onPress: () => exportAs(board, 'pdf') },
    { label: 'Delete', icon: 'trash', destructive: true, onPress: () => setDeleting(board) },
  ];

  return (
    <>
      {target && <Menu anchor={target.at} items={itemsFor(target.board)} onClose={onClose} />}
      {renaming && (
        <RenameDialog
          open
          title="Rename board"
          label="Title"
          initial={renaming.title}
          limit={TITLE_LIMIT}
          onSubmit={(title) => rename(renaming, title)}
          onClose={() => setRenaming(null)}
        />
      )}
      {deleting && (
        <Dialog
          open
          title="Delete this board?"
          message={`“${deleting.title}” and everything on it will be gone for good.`}
          actions={[{ label: 'Delete', kind: 'danger', onPress: () => remove(deleting) }]}
          onClose={() => setDeleting(null)}
        />
      )}
      <ExportSheet request={exporting} onClose={() => setExporting(null)} />
    </>
  );
}
