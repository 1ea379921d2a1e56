import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { TextInput, View } from 'react-native';
import { toScreen, type Draft } from '@/engine';
import { isRightToLeft, loadFontsFor, TEXT_LINE_HEIGHT } from '@/render/text';
import type { BoardSession } from '@/session';
import { TYPEFACES } from '@/theme';
import type { Bounds, Camera, Paper } from '@/types';
import { inkOnPaper } from '@/model/ink';

type TextOverlayProps = {
  session: BoardSession;
  draft: Draft;
  camera: Camera;
  clear: Bounds;
  paper: Paper;
  /** While a sheet has the keyboard. */
  isPaused: boolean;
};

// In ems: somewhere to tap just past the end of the text.
const SPARE_WIDTH = 1.5;

/** A text field laid exactly over the item, with the same face, size and line breaks as the painter's. */
export function TextOverlay({ session, draft, camera, clear, paper, isPaused }: TextOverlayProps) {
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  // Counted from the end, which typing does not change.
  const [caretFromEnd, setCaretFromEnd] = useState(0);
  const [initialSelection, setInitialSelection] = useState<{ start: number } | undefined>({ start: draft.text.length });

  useEffect(() => {
    if (isPaused) input.current?.blur();
    else input.current?.focus();
  }, [isPaused]);

  useEffect(() => {
    session.followCaret(draft, Math.max(0, draft.text.length - caretFromEnd));
  }, [session, draft, caretFromEnd, clear]);

  const em = draft.fontSize * camera.zoom;
  const { x, y } = toScreen(camera, draft);
  const isReversed = isRightToLeft(draft.text);
  const width = draft.w * camera.zoom + SPARE_WIDTH * em;
  const height = draft.h * camera.zoom;
  const color = inkOnPaper(draft, paper);

  function handleChange(text: string) {
    setInitialSelection(undefined);
    session.setText(text);
    // A font that cannot be read leaves boxes until the next keystroke tries again; the text itself is saved.
    loadFontsFor([text]).then(
      (isNew) => isNew && session.remeasure(),
      () => {},
    );
  }

  return (
    <View
      className="absolute overflow-hidden web:overflow-clip"
      style={{
        left: isReversed ? x - SPARE_WIDTH * em : x,
        top: y,
        width,
        height,
        alignItems: isReversed ? 'flex-end' : 'flex-start',
      }}
    >
      <TextInput
        ref={input}
        aria-label="Board text"
        multiline
        scrollEnabled={false}
        allowFontScaling={false}
        textBreakStrategy="simple"
        disableFullscreenUI
        value={draft.text}
        selection={initialSelection}
        onChangeText={handleChange}
        onSelectionChange={({ nativeEvent }) => {
          setInitialSelection(undefined);
          setCaretFromEnd(Math.max(0, draft.text.length - nativeEvent.selection.end));
        }}
        cursorColor={color}
        className="p-0 web:overflow-hidden web:outline-none"
        style={{
          width: draft.wrap * em,
          minHeight: height + TEXT_LINE_HEIGHT * em,
          flexShrink: 0,
          color,
          fontFamily: TYPEFACES.board,
          fontSize: em,
          lineHeight: TEXT_LINE_HEIGHT * em,
          textAlign: isReversed ? 'right' : 'left',
          textAlignVertical: 'top',
          includeFontPadding: false,
        }}
      />
    </View>
  );
}
