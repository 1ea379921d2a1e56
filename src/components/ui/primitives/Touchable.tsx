import { useState, type ReactNode } from 'react';
import { Pressable, View, type GestureResponderEvent, type PressableProps, type ViewProps } from 'react-native';
import { usePalette, type ColorRole } from '@/theme';
import type { Point } from '@/types';

type TouchableProps = Omit<PressableProps, 'children' | 'style'> & {
  children: ReactNode;
  style?: ViewProps['style'];
  /** The colour of the state layer that shows a press. */
  layer?: ColorRole;
  /** A long press, or a right click. */
  onMenu?: (at: Point) => void;
};

export function Touchable({ children, className = '', layer = 'onSurface', onMenu, ...rest }: TouchableProps) {
  const { colors } = usePalette();
  const [isPressed, setIsPressed] = useState(false);

  function openMenu(event: GestureResponderEvent) {
    event.preventDefault();
    onMenu?.({ x: event.nativeEvent.pageX, y: event.nativeEvent.pageY });
  }

  return (
    <Pressable
      role="button"
      className={`overflow-hidden web:select-none ${className}`}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...(onMenu && { onLongPress: openMenu, onContextMenu: openMenu })}
      {...rest}
    >
      {children}
      {isPressed && (
        <View pointerEvents="none" className="absolute inset-0 opacity-10" style={{ backgroundColor: colors[layer] }} />
      )}
    </Pressable>
  );
}
