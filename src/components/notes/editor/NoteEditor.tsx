import { useState } from 'react';

import { AppText, DetailHeader, IconButton, Menu, Screen } from '@/components/ui';
import { useFolders, useOpenNote } from '@/hooks/notes';
import type { NoteDraft } from '@/types';
import { formatDate } from '@/utils/format';
import { isEmptyNote } from '@/model/notes';

import { NoteOverlays, type NoteOverlay } from '../NoteOverlays';
import { FormatBar } from './FormatBar';
import { NotePage } from './NotePage';
import { TitleInput } from './TitleInput';

type Props = { opened: NoteDraft; onLeave: () => void };

export function NoteEditor({ opened, onLeave }: Props) {
  const note = useOpenNote(opened);
  const { folders } = useFolders();
  const [overlay, setOverlay] = useState<NoteOverlay>(null);

  const { details, editor } = note;
  const folderName = folders.find((folder) => folder.id === details.folderId)?.name;

  const close = () => setOverlay(null);
  const opener = (next: NoteOverlay) => () => setOverlay(next);

  function remove() {
    note.remove();
    onLeave();
  }

  return (
    <Screen>
      <DetailHeader onBack={onLeave}>
        <IconButton label="More options" icon="more" onPress={opener('menu')} />
      </DetailHeader>
      <NotePage
        editor={editor}
        heading={
          <>
            <TitleInput
              title={details.title}
              autoFocus={isEmptyNote(opened)}
              onChange={note.rename}
              onFocus={editor.deselect}
              onEnter={editor.focusStart}
            />
            <AppText variant="caption" tone="onSurfaceVariant" className="pb-4">
              {[formatDate(opened.updatedAt), folderName].filter(Boolean).join(' · ')}
            </AppText>
          </>
        }
      />
      <FormatBar editor={editor} pinned={details.pinned} onFolder={opener('folder')} onPin={note.togglePin} />

      <Menu
        anchor={overlay === 'menu' ? 'header' : null}
        onClose={close}
        items={[
          { label: 'Export PDF', icon: 'document', onPress: opener('export') },
          { label: 'Share', icon: 'share', onPress: opener('export') },
          { label: 'Delete', icon: 'trash', destructive: true, onPress: opener('delete') },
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
