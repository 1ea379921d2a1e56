import { Sheet, SwitchRow } from '@/components/ui';
import type { Board } from '@/types';

type PaperSheetProps = {
  open: boolean;
  board: Board;
  onUpdate: (changes: Partial<Pick<Board, 'background'>>) => void;
  onClose: () => void;
};

export function PaperSheet({ open, board, onUpdate, onClose }: PaperSheetProps) {
  return (
    <Sheet open={open} title="Paper" onClose={onClose}>
      <SwitchRow
        label="White background"
        checked={board.background === 'white'}
        onChange={(isWhite) => onUpdate({ background: isWhite ? 'white' : 'theme' })}
      />
    </Sheet>
  );
}
