import { useMemo, useState } from 'react';

import { Menu } from '@/components/ui';
import { useNoteActions } from '@/hooks/notes';
import type { Folder, NoteSummary, Point } from '@/types';
import { shownTitle } from '@/model/notes';

import { CardList } from '../CardList';
import { exportItems, NoteOverlays, type NoteOverlay } from '../NoteOverlays';
import { NoteRow } from './NoteRow';

function withHeadings(notes: readonly NoteSummary[]) {
  const pinned = notes.filter((note) => note.pinned);
  if (pinned.length === 0) return notes;
  const others = notes.filter((note) => !note.pinned);
  return ['Pinned', ...pinned, ...(others.length > 0 ? ['Others', ...others] : [])];
}

type Props = {
  notes: readonly NoteSummary[];
  folders: readonly Folder[];
  /** The note that was last started, which is shown once it is stored. */
  newId?: string;
  onOpen: (id: string) => void;
  onEndReached: () => void;
};

export function NoteList({ notes, folders, newId, onOpen, onEndReached }: Props) {
  const actions = useNoteActions();
  const [held, setHeld] = useState<{ note: NoteSummary; at: Point } | null>(null);
  const [overlay, setOverlay] = useState<NoteOverlay>(null);
  const rows = useMemo(() => withHeadings(notes), [notes]);

  const close = () => setOverlay(null);

  function openMenu(note: NoteSummary, at: Point) {
    setHeld({ note, at });
    setOverlay('menu');
  }

  return (
    <>
      <CardList
        rows={rows}
        awaitedId={newId}
        onEndReached={onEndReached}
        renderCard={(note) => (
          <NoteRow
            note={note}
            folderName={folders.find((folder) => folder.id === note.folderId)?.name}
            onPress={() => onOpen(note.id)}
            onMenu={(at) => openMenu(note, at)}
          />
        )}
      />
      {held && (
        <>
          <Menu
            anchor={overlay === 'menu' ? held.at : null}
            onClose={close}
            items={[
              {
                label: held.note.pinned ? 'Unpin' : 'Pin',
                icon: held.note.pinned ? 'unpin' : 'pin',
                onPress: () => actions.togglePin(held.note),
              },
              { label: 'Move to folder', icon: 'folderMove', onPress: () => setOverlay('folder') },
              ...exportItems(setOverlay),
              { label: 'Delete', icon: 'trash', destructive: true, onPress: () => setOverlay('delete') },
            ]}
          />
          <NoteOverlays
            shown={overlay}
            note={{ ...held.note, title: shownTitle(held.note.title, held.note.preview) }}
            folders={folders}
            onMove={(folderId) => actions.move(held.note, folderId)}
            onDelete={() => actions.remove(held.note)}
            onClose={close}
          />
        </>
      )}
    </>
  );
}
