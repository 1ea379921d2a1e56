import { useRef } from 'react';
import { ColorPicker, type ColorPickerProps } from '../pickers/ColorPicker';
import { Sheet } from './Sheet';

type ColorSheetProps = ColorPickerProps & {
  open: boolean;
  /** The colour that the sheet closed on, as opposed to each one tried on the way. */
  onSettle?: (color: string) => void;
};

export function ColorSheet({ open, onPick, onSettle, onClose, ...picker }: ColorSheetProps) {
  const picked = useRef<string | null>(null);

  function pick(color: string) {
    picked.current = color;
    onPick(color);
  }

  function close() {
    if (picked.current) onSettle?.(picked.current);
    picked.current = null;
    onClose();
  }

  return (
    <Sheet open={open} title="Colour" onClose={close}>
      <ColorPicker {...picker} onPick={pick} onClose={close} />
    </Sheet>
  );
}
