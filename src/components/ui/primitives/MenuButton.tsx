import { useRef, type ComponentRef } from 'react';
import { View } from 'react-native';
import type { Point } from '@/types';
import { IconButton } from './IconButton';

type MenuButtonProps = { label: string; onMenu: (at: Point) => void };

/** The ⋯ of a row or tile. Its menu grows from the button, whether a finger or a key pressed it. */
export function MenuButton({ label, onMenu }: MenuButtonProps) {
  const self = useRef<ComponentRef<typeof View>>(null);
  const open = () => self.current?.measureInWindow((x, y, _width, height) => onMenu({ x, y: y + height }));
  return (
    <View ref={self} collapsable={false}>
      <IconButton label={label} icon="moreHorizontal" onPress={open} />
    </View>
  );
}
