import { useEffect, useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { SpanEditor } from '@/model/richText';

import { FORMAT_BAR_HEIGHT } from './FormatBar';
import { NoteBody } from './NoteBody';
import { BODY_LINE_HEIGHT } from './spanStyle';

const SCROLL_STEP = 200;

type Props = { editor: SpanEditor; heading: ReactNode };

export function NotePage({ editor, heading }: Props) {
  const [scrollTop, setScrollTop] = useState(0);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const placement = useSyncExternalStore(editor.subscribe, () => editor.getState().placement);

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
      <View className="w-full max-w-3xl grow self-center px-6">
        {heading}
        <NoteBody editor={editor} scrollTop={scrollTop} />
        <Pressable aria-hidden tabIndex={-1} onPress={editor.focusEnd} className="min-h-24 grow web:cursor-text" />
      </View>
    </KeyboardAwareScrollView>
  );
}
