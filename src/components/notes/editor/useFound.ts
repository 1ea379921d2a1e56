import { useMemo, useRef, useState, useSyncExternalStore, type RefObject } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { locate, type SpanEditor } from '@/model/richText';

import type { Found, LineView } from './FoundLine';
import { BODY_LINE_HEIGHT } from './spanStyle';

const ROOM_ABOVE = 7 * BODY_LINE_HEIGHT;

/** Scrolls once to `at`, an offset into the note's plain text, whose line stays marked until the note is touched. */
export function useFound(
  editor: SpanEditor,
  at: number | undefined,
  scroller: RefObject<KeyboardAwareScrollViewRef | null>,
) {
  const [opened] = useState(editor.getState);
  const isUntouched = useSyncExternalStore(editor.subscribe, () => editor.getState() === opened);
  const pageRef = useRef<LineView>(null);
  const hasScrolled = useRef(false);

  const found = useMemo((): Found | undefined => {
    if (at === undefined || !isUntouched) return undefined;
    function onPlaced(line: LineView) {
      if (hasScrolled.current || !pageRef.current) return;
      hasScrolled.current = true;
      line.measureLayout(pageRef.current, (_left, top) =>
        scroller.current?.scrollTo({ y: Math.max(0, top - ROOM_ABOVE), animated: false }),
      );
    }
    const { index, offset } = locate(opened.fields, at);
    return { key: opened.fields[index].key, offset, onPlaced };
  }, [at, isUntouched, opened, scroller]);

  return { found, pageRef };
}
