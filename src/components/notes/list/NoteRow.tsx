import { View } from 'react-native';

import { AppText, Icon, PaperCard } from '@/components/ui';
import { useToday } from '@/hooks/shell';
import type { NoteSummary, Point } from '@/types';
import { formatDate } from '@/utils/format';
import { shownTitle } from '@/model/notes';

import { FooterFact } from '../FooterFact';

type Props = { note: NoteSummary; folderName?: string; onPress: () => void; onMenu: (at: Point) => void };

export function NoteRow({ note, folderName, onPress, onMenu }: Props) {
  const title = shownTitle(note.title, note.preview);
  const preview = note.preview === title ? '' : note.preview;
  const date = formatDate(note.updatedAt, useToday());
  const hasChecks = note.checkTotal > 0;
  const progress = hasChecks && `${note.checkDone} of ${note.checkTotal} done`;
  const label = [title, note.pinned && 'pinned', progress, folderName, date, preview].filter(Boolean).join(', ');

  return (
    <PaperCard id={note.id} label={label} onPress={onPress} onMenu={onMenu}>
      <View className="flex-row items-start gap-2">
        <AppText variant="title" numberOfLines={2} className="flex-1">
          {title}
        </AppText>
        {note.pinned && <Icon name="pin" size={18} color="primary" filled />}
      </View>
      {preview !== '' && (
        <AppText variant="detail" tone="onSurfaceVariant" numberOfLines={2} className="mt-1">
          {preview}
        </AppText>
      )}
      <View className="mt-2.5 flex-row items-center gap-4">
        <AppText variant="caption" tone="onSurfaceVariant">
          {date}
        </AppText>
        {hasChecks && <FooterFact icon="checklist" text={`${note.checkDone}/${note.checkTotal}`} />}
        {folderName && (
          <View className="flex-1">
            <FooterFact icon="folder" text={folderName} />
          </View>
        )}
      </View>
    </PaperCard>
  );
}
