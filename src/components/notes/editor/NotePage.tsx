import { useEffect, useMemo, useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { locate, type SpanEditor } from '@/model/richText';

import { FORMAT_BAR_HEIGHT } from './FormatBar';
import type { LineView } from './FoundLine';
import { NoteBody } from './NoteBody';
import { BODY_LINE_HEIGHT } from './spanStyle';

const SCROLL_STEP = 200;
const ROOM_ABOVE_FOUND = 7 * BODY_LINE_HEIGHT;

/** `foundAt` is an offset into the note's plain text. Its line is shown, and marked until the note is touched. */
type Props = { editor: SpanEditor; foundAt?: number; heading: ReactNode };

export function NotePage({ editor, foundAt, heading }: Props) {
  const [scrollTop, setScrollTop] = useState<number | null>(null);
  const [opened] = useState(editor.getState);
  const page = useRef<LineView>(null);
  const isUntouched = useSyncExternalStore(editor.subscribe, () => editor.getState() === opened);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const placement = useSyncExternalStore(editor.subscribe, () => editor.getState().placement);

  // Enter in a checklist moves the focused input down without resizing it, which the scroll view does not notice.
  useEffect(() => {
    if (placement) scroller.current?.assureFocusedInputVisible();
  }, [placement]);

  const found = useMemo(() => {
    if (foundAt === undefined || !isUntouched) return undefined;
    const { index, offset } = locate(opened.fields, foundAt);
    const scrollTo = (_left: number, top: number) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - ROOM_ABOVE_FOUND), animated: false });
    const onPlaced = (line: LineView) => page.current && line.measureLayout(page.current, scrollTo);
    return { key: opened.fields[index].key, offset, onPlaced };
  }, [foundAt, isUntouched, opened]);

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
      <View ref={page} className="w-full max-w-3xl grow self-center px-6">
        {heading}
        <NoteBody editor={editor} scrollTop={scrollTop} found={found} />
        <Pressable aria-hidden tabIndex={-1} onPress={editor.focusEnd} className="min-h-24 grow web:cursor-text" />
      </View>
    </KeyboardAwareScrollView>
  );
}
