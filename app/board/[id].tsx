import { useLocalSearchParams } from 'expo-router';
import { BoardEditor } from '@/components/board';
import { MessageScreen } from '@/components/ui';
import { useOpenBoard } from '@/hooks/board';
import { useGoBack } from '@/hooks/shell';

const PROBLEMS = {
  missing: { title: 'This board is gone', message: 'It may have been deleted.' },
  failed: { title: "Couldn't open this board", message: 'Nothing in it was changed. Go back and try again.' },
};

export default function BoardRoute() {
  const { id, item } = useLocalSearchParams<{ id: string; item?: string }>();
  const { board, document, problem, update } = useOpenBoard(id);
  const goBack = useGoBack('/boards');

  if (problem) return <MessageScreen {...PROBLEMS[problem]} action={{ label: 'Back', onPress: goBack }} />;
  if (!board) return null;

  return (
    <BoardEditor
      key={board.id}
      board={board}
      document={document}
      focusItemId={item}
      onUpdate={update}
      onBack={goBack}
    />
  );
}
