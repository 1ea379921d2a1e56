import { IconButton, Panel } from '@/components/ui';
import type { ShapeKind } from '@/model';

const SHAPES = [
  { kind: 'rect', label: 'Rectangle' },
  { kind: 'ellipse', label: 'Ellipse' },
  { kind: 'line', label: 'Line' },
  { kind: 'arrow', label: 'Arrow' },
] as const;

type ShapeBarProps = { chosen: ShapeKind; onChoose: (kind: ShapeKind) => void };

export function ShapeBar({ chosen, onChoose }: ShapeBarProps) {
  return (
    <Panel className="flex-row px-1">
      {SHAPES.map(({ kind, label }) => (
        <IconButton key={kind} label={label} icon={kind} selected={kind === chosen} onPress={() => onChoose(kind)} />
      ))}
    </Panel>
  );
}
