import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Pressable, View, type GestureResponderEvent, type PressableProps, type ViewProps } from 'react-native';
import { usePalette, type ColorRole } from '@/theme';
import type { Point } from '@/types';
import { useShieldWhenGone } from './useShieldWhenGone';

const MENU_ACTIONS = [{ name: 'longpress', label: 'More options' }];

type TouchableProps = Omit<PressableProps, 'children' | 'style'> & {
  children: ReactNode;
  style?: ViewProps['style'];
  /** The colour of the state layer that shows a press. */
  layer?: ColorRole;
  /** A long press, or a right click. */
  onMenu?: (at: Point) => void;
};

export function Touchable({ children, className = '', layer = 'onSurface', onPress, onMenu, ...rest }: TouchableProps) {
  const { colors } = usePalette();
  const [isPressed, setIsPressed] = useState(false);
  const self = useRef<ComponentRef<typeof View>>(null);
  const markPressed = useShieldWhenGone();

  function handlePress(event: GestureResponderEvent) {
    markPressed();
    onPress?.(event);
  }

  const openMenu = ({ nativeEvent }: GestureResponderEvent) => onMenu?.({ x: nativeEvent.pageX, y: nativeEvent.pageY });
  const menuProps = onMenu && {
    onLongPress: openMenu,
    onContextMenu(event: GestureResponderEvent) {
      event.preventDefault();
      openMenu(event);
    },
    accessibilityActions: MENU_ACTIONS,
    onAccessibilityAction: () => self.current?.measureInWindow((x, y) => onMenu({ x, y })),
  };

  return (
    <Pressable
      ref={self}
      role="button"
      className={`overflow-hidden web:select-none ${className}`}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...menuProps}
      {...rest}
    >
      {children}
      {isPressed && (
        <View pointerEvents="none" className="absolute inset-0 opacity-10" style={{ backgroundColor: colors[layer] }} />
      )}
    </Pressable>
  );
}
