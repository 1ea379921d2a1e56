import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui';
import { isInChecklist, type SpanEditor } from '@/model/richText';

import { MarkButton } from './MarkButton';

export const FORMAT_BAR_HEIGHT = 56;

type Props = { editor: SpanEditor; pinned: boolean; onFolder: () => void; onPin: () => void };

export function FormatBar({ editor, pinned, onFolder, onPin }: Props) {
  const { bottom } = useSafeAreaInsets();
  const isChecklist = useSyncExternalStore(editor.subscribe, () => isInChecklist(editor.getState()));

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View className="border-t border-outline-variant bg-surface" style={{ paddingBottom: bottom }}>
        <View
          role="toolbar"
          aria-label="Note tools"
          className="w-full max-w-3xl flex-row items-center self-center px-2"
          style={{ height: FORMAT_BAR_HEIGHT }}
        >
          <MarkButton editor={editor} mark="bold" label="Bold" />
          <MarkButton editor={editor} mark="italic" label="Italic" />
          <MarkButton editor={editor} mark="underline" label="Underline" />
          <IconButton label="Checklist" icon="checklist" selected={isChecklist} onPress={editor.toggleChecklist} />
          <View className="flex-1" />
          <IconButton label="Folder" icon="folder" onPress={onFolder} />
          <IconButton label="Pin" icon="pin" selected={pinned} filled={pinned} onPress={onPin} />
        </View>
      </View>
    </KeyboardStickyView>
  );
}
