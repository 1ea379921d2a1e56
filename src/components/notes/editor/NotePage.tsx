import { useEffect, useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { SpanEditor } from '@/model/richText';

import { FORMAT_BAR_HEIGHT } from './FormatBar';
import { NoteBody } from './NoteBody';
import { BODY_LINE_HEIGHT } from './spanStyle';
import { useFound } from './useFound';

const SCROLL_STEP = 200;

type Props = { editor: SpanEditor; foundAt?: number; heading: ReactNode };

export function NotePage({ editor, foundAt, heading }: Props) {
  const [scrollTop, setScrollTop] = useState<number | null>(null);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const placement = useSyncExternalStore(editor.subscribe, () => editor.getState().placement);
  const { found, pageRef } = useFound(editor, foundAt, scroller);

  // Enter in a checklist moves the focused input down without resizing it, which the scroll view does not notice.
  useEffect(() => {
    if (placement) scroller.current?.assureFocusedInputVisible();
  }, [placement]);

  return (
    <KeyboardAwareScrollView
      ref={scroller}
      bottomOffset={FORMAT_BAR_HEIGHT + BODY_LINE_HEIGHT}
      keyboardShouldPersistTaps="always"
      keyboardDismissMode="interactive"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
      onScroll={({ nativeEvent }) => setScrollTop(Math.round(nativeEvent.contentOffset.y / SCROLL_STEP) * SCROLL_STEP)}
    >
      <View ref={pageRef} className="w-full max-w-3xl grow self-center px-6">
        {heading}
        <NoteBody editor={editor} scrollTop={scrollTop} found={found} />
        <Pressable aria-hidden tabIndex={-1} onPress={editor.focusEnd} className="min-h-24 grow web:cursor-text" />
      </View>
    </KeyboardAwareScrollView>
  );
}
