import { ColorSheet, SizeSheet } from '@/components/ui';
import type { ShownStyle } from '@/engine';
import { useRecentColors } from '@/hooks/board';
import type { Restyle } from '@/model';
import { usePalette } from '@/theme';
import { inkOnPaper } from '@/model/ink';
import type { StyleSheetName } from './StyleButtons';

type StyleSheetsProps = {
  open: StyleSheetName | null;
  shown: ShownStyle;
  isHighlighting: boolean;
  onRestyle: (style: Restyle) => void;
  onClose: () => void;
};

export function StyleSheets({ open, shown, isHighlighting, onRestyle, onClose }: StyleSheetsProps) {
  const { scheme } = usePalette();
  const { recents, rememberColor } = useRecentColors(isHighlighting);

  return (
    <>
      <ColorSheet
        open={open === 'color'}
        color={shown.color}
        recents={recents}
        shownAs={(color) => inkOnPaper({ color, pickedOn: null }, scheme)}
        onPick={(color) => onRestyle({ color, pickedOn: null })}
        onSettle={rememberColor}
        onClose={onClose}
      />
      <SizeSheet
        open={open === 'size'}
        kind={shown.isText ? 'text' : 'width'}
        value={Math.round(shown.size)}
        color={inkOnPaper(shown, scheme)}
        onCommit={(size) => onRestyle(shown.isText ? { fontSize: size } : { width: size })}
        onClose={onClose}
      />
    </>
  );
}
