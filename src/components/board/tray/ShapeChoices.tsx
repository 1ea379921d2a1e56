import { IconButton } from '@/components/ui';
import { SHAPE_LABELS } from '@/constants';
import type { ShapeKind } from '@/model';

type ShapeChoicesProps<Kind> = { kinds: readonly Kind[]; chosen: Kind; onChoose: (kind: Kind) => void };

export function ShapeChoices<Kind extends ShapeKind>({ kinds, chosen, onChoose }: ShapeChoicesProps<Kind>) {
  return kinds.map((kind) => (
    <IconButton
      key={kind}
      label={SHAPE_LABELS[kind]}
      icon={kind}
      selected={kind === chosen}
      onPress={() => onChoose(kind)}
    />
  ));
}
