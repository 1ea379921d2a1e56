import { useState, type ReactNode } from 'react';
import { OpenSheet } from './OpenSheet';

type SheetProps = { open: boolean; title: string; onClose: () => void; children: ReactNode };

/** Keeps its last content while it slides away, and mounts nothing once it has. */
export function Sheet({ open, title, onClose, children }: SheetProps) {
  const [last, setLast] = useState<{ title: string; children: ReactNode } | null>(null);
  if (open && last?.children !== children) setLast({ title, children });
  if (!last) return null;

  function handleGone() {
    setLast(null);
    if (open) onClose();
  }

  return (
    <OpenSheet open={open} title={last.title} onClose={onClose} onGone={handleGone}>
      {last.children}
    </OpenSheet>
  );
}
