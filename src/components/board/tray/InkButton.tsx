import { IconButton, PaintedDot } from '@/components/ui';
import type { Ink } from '@/types';
import type { TrayProps } from './trayProps';

type InkButtonProps = Pick<TrayProps, 'shown' | 'paper'> & {
  label?: string;
  ink?: Ink;
  selected?: boolean;
  onPress: () => void;
};

export function InkButton({ shown, paper, label = 'Colour', ink = shown, selected, onPress }: InkButtonProps) {
  return (
    <IconButton label={label} selected={selected} onPress={onPress}>
      <PaintedDot ink={ink} tool={shown.inkTool} paper={paper} size={28} />
    </IconButton>
  );
}
