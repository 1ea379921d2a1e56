import { useState } from 'react';

import { AppText, DetailHeader, IconButton, Menu, Screen } from '@/components/ui';
import { useFolders, useOpenNote } from '@/hooks/notes';
import { useToday } from '@/hooks/shell';
import type { NoteDraft } from '@/types';
import { formatDate } from '@/utils/format';
import { isEmptyNote } from '@/model/notes';

import { exportItems, NoteOverlays, type NoteOverlay } from '../NoteOverlays';
import { FormatBar } from './FormatBar';
import { HistoryButtons } from './HistoryButtons';
import { NotePage } from './NotePage';
import { TitleInput } from './TitleInput';

type Props = { opened: NoteDraft; foundAt?: number; onLeave: () => void };

export function NoteEditor({ opened, foundAt, onLeave }: Props) {
  const note = useOpenNote(opened);
  const { folders } = useFolders();
  const today = useToday();
  const [overlay, setOverlay] = useState<NoteOverlay>(null);

  const { details, editor } = note;
  const folderName = folders.find((folder) => folder.id === details.folderId)?.name;

  const close = () => setOverlay(null);
  const opener = (next: NoteOverlay) => () => setOverlay(next);

  // An empty note is not stored, so there is nothing to ask or to keep.
  const askToDelete = () => (note.isEmpty() ? onLeave() : setOverlay('delete'));

  function remove() {
    note.remove();
    onLeave();
  }

  return (
    <Screen>
      <DetailHeader onBack={onLeave}>
        <HistoryButtons editor={editor} />
        <IconButton label="More options" icon="more" onPress={opener('menu')} />
      </DetailHeader>
      <NotePage
        editor={editor}
        foundAt={foundAt}
        heading={
          <>
            <TitleInput editor={editor} autoFocus={isEmptyNote(opened)} />
            <AppText variant="caption" tone="onSurfaceVariant" className="pb-4">
              {[formatDate(opened.updatedAt, today), folderName].filter(Boolean).join(' · ')}
            </AppText>
          </>
        }
      />
      <FormatBar editor={editor} pinned={details.pinned} onFolder={opener('folder')} onPin={note.togglePin} />

      <Menu
        anchor={overlay === 'menu' ? 'header' : null}
        onClose={close}
        items={[
          ...exportItems(setOverlay),
          { label: 'Delete', icon: 'trash', destructive: true, onPress: askToDelete },
        ]}
      />
      <NoteOverlays
        shown={overlay}
        note={{ ...details, title: note.currentTitle() }}
        folders={folders}
        onMove={note.move}
        onDelete={remove}
        onClose={close}
      />
    </Screen>
  );
}
