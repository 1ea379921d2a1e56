import { DialogFrame } from './DialogFrame';
import { RenameForm, type RenameFormProps } from './RenameForm';

type RenameDialogProps = RenameFormProps & { open: boolean; title: string };

export function RenameDialog({ open, title, ...form }: RenameDialogProps) {
  if (!open) return null;
  return (
    <DialogFrame title={title} holdsWork onClose={form.onClose}>
      <RenameForm {...form} />
    </DialogFrame>
  );
}
