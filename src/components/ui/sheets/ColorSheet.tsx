import { ColorPicker, type ColorPickerProps } from '../pickers/ColorPicker';
import { Sheet } from './Sheet';

type ColorSheetProps = ColorPickerProps & { open: boolean };

export function ColorSheet({ open, ...picker }: ColorSheetProps) {
  return (
    <Sheet open={open} title="Colour" onClose={picker.onClose}>
      <ColorPicker {...picker} />
    </Sheet>
  );
}
