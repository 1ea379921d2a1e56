import { Menu, type MenuItem } from '@/components/ui';
import { isClosedShape } from '@/model';
import type { BoardSession, SessionState } from '@/session';
import type { Point } from '@/types';

type SelectionMenuProps = { anchor: Point; session: BoardSession; state: SessionState; onClose: () => void };

export function SelectionMenu({ anchor, session, state, onClose }: SelectionMenuProps) {
  const shapes = state.selected.filter(isClosedShape);
  const isFilled = shapes.every((shape) => shape.isFilled);

  const items: (MenuItem | false)[] = [
    shapes.length > 0 && {
      label: 'Fill',
      icon: 'fill',
      checked: isFilled,
      onPress: () => session.restyle({ isFilled: !isFilled }),
    },
    { label: 'Copy', icon: 'copy', onPress: session.copy },
    { label: 'Cut', icon: 'cut', onPress: session.cut },
    state.canPaste && { label: 'Paste', icon: 'paste', onPress: session.paste },
    { label: 'Bring to front', icon: 'front', onPress: session.bringToFront },
    { label: 'Send to back', icon: 'behind', onPress: session.sendToBack },
    { label: 'Select all', icon: 'selectAll', onPress: session.selectAll },
  ];

  return <Menu anchor={anchor} items={items.filter((item) => item !== false)} onClose={onClose} />;
}
