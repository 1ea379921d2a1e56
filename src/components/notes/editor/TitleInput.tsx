import { useEffect, useRef } from 'react';
import { Platform, TextInput, type TextInputInstance } from 'react-native';

import { TITLE_LIMIT } from '@/constants';
import { usePalette } from '@/theme';
import { cleanText, findChange } from '@/model/richText';

type Props = {
  title: string;
  autoFocus: boolean;
  onChange: (title: string) => void;
  onFocus: () => void;
  onEnter: () => void;
};

/** Multiline so that a long title wraps, though it holds no line break. */
export function TitleInput({ title, autoFocus, onChange, onFocus, onEnter }: Props) {
  const { colors } = usePalette();
  const input = useRef<TextInputInstance>(null);

  // On the web the input's own mount effect puts the caret back at 0, behind any key typed before it has run.
  useEffect(() => {
    if (autoFocus && Platform.OS === 'web') input.current?.focus();
  }, [autoFocus]);

  function changeText(text: string) {
    if (findChange(title, text).text === '\n') onEnter();
    else onChange(cleanText(text).replaceAll('\n', ' '));
  }

  return (
    <TextInput
      ref={input}
      aria-label="Title"
      value={title}
      autoFocus={autoFocus && Platform.OS !== 'web'}
      multiline
      scrollEnabled={false}
      disableFullscreenUI
      maxLength={TITLE_LIMIT}
      returnKeyType="next"
      submitBehavior="submit"
      placeholder="Title"
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      onChangeText={changeText}
      onFocus={onFocus}
      onSubmitEditing={onEnter}
      className="min-h-12 px-0 py-1 font-hand text-[28px] leading-10 text-on-surface web:caret-primary web:outline-none web:[field-sizing:content]"
    />
  );
}
