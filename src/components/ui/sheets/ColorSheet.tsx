import { useRef } from 'react';
import { pickInk } from '@/model/ink';
import type { Ink } from '@/types';
import { ColorPicker, type ColorPickerProps } from '../pickers/ColorPicker';
import { Sheet } from './Sheet';

type ColorSheetProps = Omit<ColorPickerProps, 'onPick' | 'onType'> & {
  open: boolean;
  onPick: (ink: Ink) => void;
  /** The colour that the sheet closed on, as opposed to each one tried on the way. */
  onSettle: (color: string) => void;
};

export function ColorSheet({ open, onPick, onSettle, onClose, ...picker }: ColorSheetProps) {
  const picked = useRef<string | null>(null);
  const typed = useRef<string | null>(null);

  function pick(color: string) {
    picked.current = color;
    typed.current = null;
    onPick(pickInk(color, picker.paper));
  }

  function close() {
    if (typed.current) pick(typed.current);
    if (picked.current) onSettle(picked.current);
    picked.current = null;
    onClose();
  }

  return (
    <Sheet open={open} title="Colour" onClose={close}>
      <ColorPicker {...picker} onPick={pick} onType={(color) => (typed.current = color)} onClose={close} />
    </Sheet>
  );
}
