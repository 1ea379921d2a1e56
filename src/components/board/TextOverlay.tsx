import { useEffect, useRef, type ComponentRef } from 'react';
import { Text, TextInput, View, type TextStyle } from 'react-native';
import { TouchPlane } from '@/components/ui';
import type { Draft } from '@/engine';
import { inkOnPaper } from '@/model/ink';
import { drawable, fieldRuns } from '@/render/text';
import type { BoardSession } from '@/session';
import { TYPEFACES } from '@/theme';
import type { Bounds, Camera, Paper } from '@/types';
import { placeField } from './text/placeField';
import { useDraftField } from './text/useDraftField';

type TextOverlayProps = {
  session: BoardSession;
  draft: Draft;
  camera: Camera;
  clear: Bounds;
  paper: Paper;
  /** While a sheet has the keyboard. */
  isPaused: boolean;
};

const FACES = { hand: TYPEFACES.board, sans: TYPEFACES.sans };
const UNPADDED: TextStyle = { textAlignVertical: 'top', includeFontPadding: false };

/**
 * A text field laid exactly over the item, with the same fonts, size and line breaks as the painter's. One field
 * serves draft after draft, which keeps the keyboard up between them.
 */
export function TextOverlay({ session, draft, camera, clear, paper, isPaused }: TextOverlayProps) {
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const { caret, placement, onChange, onSelectionChange } = useDraftField(draft, session.setText);

  useEffect(() => {
    if (isPaused) input.current?.blur();
    else input.current?.focus();
  }, [isPaused, draft.id]);

  useEffect(() => {
    session.followCaret(draft, caret);
  }, [session, draft, caret, clear]);

  const shown = drawable(draft.text);
  const runs = fieldRuns(shown, FACES);
  const hasHand = runs.some((run) => run.fontFamily.includes(FACES.hand));
  const { window, field } = placeField(draft, camera, caret, hasHand);
  const color = inkOnPaper(draft, paper);
  // Only children can mix fonts on a phone, but only a value takes back what the field has already accepted.
  const isMixed = runs.length > 1 && !placement;

  return (
    <TouchPlane>
      <View className="absolute overflow-hidden web:overflow-clip" style={window}>
        <TextInput
          ref={input}
          aria-label="Board text"
          multiline
          scrollEnabled={false}
          allowFontScaling={false}
          textBreakStrategy="simple"
          disableFullscreenUI
          value={isMixed ? undefined : shown}
          selection={placement}
          onChange={onChange}
          onSelectionChange={onSelectionChange}
          cursorColor={color}
          className="absolute top-0 p-0 web:overflow-hidden web:outline-none web:[text-rendering:geometricPrecision] web:[text-spacing-trim:space-all]"
          style={[field, UNPADDED, { color, fontFamily: runs.length > 1 ? FACES.hand : runs[0].fontFamily }]}
        >
          {isMixed
            ? runs.map(({ text, fontFamily }, index) => (
                <Text key={index} style={{ fontFamily }}>
                  {text}
                </Text>
              ))
            : undefined}
        </TextInput>
      </View>
    </TouchPlane>
  );
}
