import { Button } from '@/components/ui';
import { lone } from '@/engine';
import { CLOSED_SHAPE_KINDS, isClosedShape } from '@/model';
import { InkButton } from './InkButton';
import { ShapeChoices } from './ShapeChoices';
import { SizeButton } from './SizeButton';
import type { TrayProps } from './trayProps';

export function TypingChoices(props: TrayProps) {
  const { session, state, shown, paper, onColorSheet } = props;
  const shape = lone(state.selected, isClosedShape);
  return (
    <>
      <InkButton shown={shown} paper={paper} onPress={onColorSheet} />
      <SizeButton {...props} />
      {shape && <ShapeChoices kinds={CLOSED_SHAPE_KINDS} chosen={shape.kind} onChoose={session.turnInto} />}
      <Button label="Done" kind="text" onPress={session.finishTyping} />
    </>
  );
}
