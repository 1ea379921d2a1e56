import { useLocalSearchParams } from 'expo-router';

import { NoteEditor } from '@/components/notes';
import { MessageScreen, Screen } from '@/components/ui';
import { useStoredNote } from '@/hooks/notes';
import { useGoBack } from '@/hooks/shell';

export default function NoteRoute() {
  const { id, fresh, folder, at } = useLocalSearchParams<{
    id: string;
    fresh?: string;
    folder?: string;
    at?: string;
  }>();
  const stored = useStoredNote(id, fresh !== undefined, folder ?? null);
  const leave = useGoBack('/');

  const foundAt = at && /^\d+$/.test(at) ? Number(at) : undefined;
  const back = { label: 'Back', onPress: leave };

  switch (stored.status) {
    case 'loading':
      return <Screen>{null}</Screen>;
    case 'missing':
      return <MessageScreen title="This note is gone" message="It may have been deleted." action={back} />;
    case 'unreadable':
      return (
        <MessageScreen
          title="This note can't be read"
          message="It has been left exactly as it is. Your other notes are not affected."
          action={back}
        />
      );
    case 'ready':
      return <NoteEditor key={id} opened={stored.note} foundAt={foundAt} onLeave={leave} />;
  }
}
