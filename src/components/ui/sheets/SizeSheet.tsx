import { SizePicker, type SizePickerProps } from '../pickers/SizePicker';
import { Sheet } from './Sheet';

type SizeSheetProps = SizePickerProps & { open: boolean; onClose: () => void };

export function SizeSheet({ open, onClose, ...picker }: SizeSheetProps) {
  return (
    <Sheet open={open} title={picker.kind === 'text' ? 'Text size' : 'Width'} onClose={onClose}>
      <SizePicker {...picker} />
    </Sheet>
  );
}
