import { useState } from 'react';
import { ExportSheet, type ExportRequest } from '@/components/export';
import { Dialog, Menu, RenameDialog, type MenuItem } from '@/components/ui';
import { KEPT_DAYS, TITLE_LIMIT } from '@/constants';
import { useBoardActions } from '@/hooks/boards';
import { useToast } from '@/providers/ToastProvider';
import type { Board, Point } from '@/types';

export type BoardMenuTarget = { readonly board: Board; readonly at: Point };

type BoardMenuProps = {
  target: BoardMenuTarget | null;
  /** A board that is about to turn up somewhere else in the list. */
  onMoved: (board: Board) => void;
  onClose: () => void;
};

/** A tile's menu, and the dialogs that it leads to. */
export function BoardMenu({ target, onMoved, onClose }: BoardMenuProps) {
  const { rename, duplicate, remove } = useBoardActions();
  const toast = useToast();
  const [renaming, setRenaming] = useState<Board | null>(null);
  const [deleting, setDeleting] = useState<Board | null>(null);
  const [exporting, setExporting] = useState<ExportRequest | null>(null);

  function handleRename(board: Board, title: string) {
    if (title !== board.title.trim()) onMoved(rename(board, title));
  }

  async function handleDuplicate(board: Board) {
    try {
      onMoved(await duplicate(board));
      toast('Board duplicated');
    } catch {
      toast("Couldn't duplicate — free some space");
    }
  }

  const exportAs = ({ id }: Board, format: ExportRequest['format']) =>
    setExporting({ kind: 'board', boardId: id, format });
  const itemsFor = (board: Board): MenuItem[] => [
    { label: 'Rename', icon: 'rename', onPress: () => setRenaming(board) },
    { label: 'Duplicate', icon: 'duplicate', onPress: () => void handleDuplicate(board) },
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
          onSubmit={(title) => handleRename(renaming, title)}
          onClose={() => setRenaming(null)}
        />
      )}
      {deleting && (
        <Dialog
          open
          title="Delete this board?"
          message={`“${deleting.title}” will be kept in Recently deleted for ${KEPT_DAYS} days.`}
          actions={[{ label: 'Delete', kind: 'danger', onPress: () => remove(deleting) }]}
          onClose={() => setDeleting(null)}
        />
      )}
      <ExportSheet request={exporting} onClose={() => setExporting(null)} />
    </>
  );
}
