import { useEffect, useRef, useSyncExternalStore } from 'react';
import { Platform, TextInput, type TextInputInstance } from 'react-native';

import { usePalette } from '@/theme';
import type { SpanEditor } from '@/model/richText';

type Props = { editor: SpanEditor; autoFocus: boolean };

/** Multiline so that a long title wraps, though it holds no line break. */
export function TitleInput({ editor, autoFocus }: Props) {
  const { colors } = usePalette();
  const input = useRef<TextInputInstance>(null);
  const title = useSyncExternalStore(editor.subscribe, () => editor.getState().title);

  // On the web the input's own mount effect puts the caret back at 0, behind any key typed before it has run.
  useEffect(() => {
    if (autoFocus && Platform.OS === 'web') input.current?.focus();
  }, [autoFocus]);

  return (
    <TextInput
      ref={input}
      aria-label="Title"
      value={title}
      autoFocus={autoFocus && Platform.OS !== 'web'}
      multiline
      scrollEnabled={false}
      disableFullscreenUI
      returnKeyType="next"
      submitBehavior="submit"
      placeholder="Title"
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      onChangeText={editor.retitle}
      onFocus={editor.deselect}
      onSubmitEditing={editor.focusStart}
      className="min-h-12 px-0 py-1 font-hand text-[28px] leading-10 text-on-surface web:caret-primary web:outline-none web:[field-sizing:content]"
    />
  );
}
