import { useSyncExternalStore } from 'react';

import { IconButton } from '@/components/ui';
import { activeMarks, type Mark, type SpanEditor } from '@/model/richText';

type Props = { editor: SpanEditor; mark: Mark; label: string };

export function MarkButton({ editor, mark, label }: Props) {
  const isActive = useSyncExternalStore(editor.subscribe, () => activeMarks(editor.getState())[mark]);
  return <IconButton label={label} icon={mark} selected={isActive} onPress={() => editor.toggleMark(mark)} />;
}
