import type { ReactNode } from 'react';
import { useElevation } from '@/theme';
import type { Point } from '@/types';
import { PaperGrain } from '../primitives/PaperGrain';
import { Touchable } from '../primitives/Touchable';

/** 0.2° to 0.5° either way, the same for an id wherever it is in the list. */
function tiltOf(id: string): string {
  const hash = [...id].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973, 0);
  return `${(hash % 2 ? 1 : -1) * (0.2 + (hash % 7) * 0.05)}deg`;
}

type PaperCardProps = {
  id: string;
  label: string;
  onPress: () => void;
  onMenu?: (at: Point) => void;
  className?: string;
  children: ReactNode;
};

export function PaperCard({ id, label, onPress, onMenu, className = 'p-4', children }: PaperCardProps) {
  const shadow = useElevation('card');
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      onMenu={onMenu}
      className={`rounded-card border border-outline-variant bg-surface-container-low ${className}`}
      style={{ ...shadow, transform: [{ rotate: tiltOf(id) }] }}
    >
      <PaperGrain />
      {children}
    </Touchable>
  );
}
