import { View } from 'react-native';
import { OptionRow, Sheet, SwitchRow } from '@/components/ui';
import type { Board } from '@/types';

const PATTERNS = [
  { value: 'dots', label: 'Dots' },
  { value: 'squared', label: 'Squared' },
  { value: 'ruled', label: 'Ruled' },
  { value: 'plain', label: 'Plain' },
] as const;

type PaperSheetProps = {
  open: boolean;
  board: Board;
  onUpdate: (changes: Partial<Pick<Board, 'background' | 'pattern'>>) => void;
  onClose: () => void;
};

export function PaperSheet({ open, board, onUpdate, onClose }: PaperSheetProps) {
  return (
    <Sheet open={open} title="Paper" onClose={onClose}>
      <View role="radiogroup" aria-label="Pattern">
        {PATTERNS.map(({ value, label }) => (
          <OptionRow
            key={value}
            label={label}
            icon={value}
            selected={value === board.pattern}
            onPress={() => onUpdate({ pattern: value })}
          />
        ))}
      </View>
      <View className="my-1 h-px bg-outline-variant" />
      <SwitchRow
        label="White background"
        checked={board.background === 'white'}
        onChange={(isWhite) => onUpdate({ background: isWhite ? 'white' : 'theme' })}
      />
    </Sheet>
  );
}
