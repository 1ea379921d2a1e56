import { View } from 'react-native';
import { PAPER_COLORS } from '@/constants';
import type { InkTool } from '@/model';
import { coatOf } from '@/model/ink';
import type { Ink, Paper } from '@/types';

const RIM = 3;

type PaintedDotProps = { ink: Ink; tool: InkTool; paper: Paper; size: number };

/** An ink as it will be painted, on a disc of its paper, which may not be the theme's. */
export function PaintedDot({ ink, tool, paper, size }: PaintedDotProps) {
  const { color, alpha } = coatOf(tool, ink, paper);
  return (
    <View
      className="rounded-full"
      style={{ width: size, height: size, padding: RIM, backgroundColor: PAPER_COLORS[paper] }}
    >
      <View className="flex-1 rounded-full" style={{ backgroundColor: color, opacity: tool === 'pen' ? alpha : 1 }} />
    </View>
  );
}
