import { useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui';
import type { SpanEditor } from '@/model/richText';

type Props = { editor: SpanEditor };

export function HistoryButtons({ editor }: Props) {
  const canUndo = useSyncExternalStore(editor.subscribe, editor.canUndo);
  const canRedo = useSyncExternalStore(editor.subscribe, editor.canRedo);
  return (
    <View role="toolbar" aria-label="History" className="flex-row">
      <IconButton label="Undo" icon="undo" disabled={!canUndo} onPress={editor.undo} />
      <IconButton label="Redo" icon="redo" disabled={!canRedo} onPress={editor.redo} />
    </View>
  );
}
