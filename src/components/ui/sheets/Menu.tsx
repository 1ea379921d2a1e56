import { I18nManager, Platform, ScrollView, useWindowDimensions, type Role } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Point } from '@/types';
import { clamp } from '@/utils/geometry';
import { Panel } from '../cards/Panel';
import { TouchPlane } from '../layout/TouchPlane';
import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { Appear } from './Appear';
import { Backdrop } from './Backdrop';
import { ModalLayer } from './ModalLayer';

export type MenuItem = {
  label: string;
  icon?: IconName;
  onPress: () => void;
  checked?: boolean;
  destructive?: boolean;
};

// Phones have no role for a menu row that is ticked.
const CHECK_ROLE = (Platform.OS === 'web' ? 'menuitemcheckbox' : 'checkbox') as Role;
const MENU_WIDTH = 220;
const ROW_HEIGHT = 48;
const MARGIN = 8;

/** A point is in window coordinates; null is closed. */
type MenuProps = { anchor: Point | 'header' | null; items: readonly MenuItem[]; onClose: () => void };

export function Menu({ anchor, items, onClose }: MenuProps) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  if (!anchor) return null;

  const at = anchor === 'header' ? { x: I18nManager.isRTL ? 0 : window.width, y: insets.top + ROW_HEIGHT } : anchor;
  const maxHeight = window.height - insets.top - insets.bottom - 2 * MARGIN;
  const height = Math.min(maxHeight, items.length * ROW_HEIGHT + 2);
  const left = clamp(at.x, insets.left + MARGIN, window.width - insets.right - MARGIN - MENU_WIDTH);
  const top = clamp(at.y, insets.top + MARGIN, insets.top + MARGIN + maxHeight - height);
  const transformOrigin = `${at.x > left ? 'right' : 'left'} ${at.y > top ? 'bottom' : 'top'}`;

  function choose(item: MenuItem) {
    onClose();
    item.onPress();
  }

  return (
    <ModalLayer onClose={onClose}>
      <Backdrop isDimmed={false} onPress={onClose} />
      <TouchPlane>
        <Appear style={{ position: 'absolute', left, top, width: MENU_WIDTH, transformOrigin }}>
          <Panel style={[{ maxHeight }, I18nManager.isRTL && { direction: 'rtl' }]}>
            <ScrollView role="menu">
              {items.map((item) => (
                <Touchable
                  key={item.label}
                  role={item.checked === undefined ? 'menuitem' : CHECK_ROLE}
                  aria-checked={item.checked}
                  onPress={() => choose(item)}
                  className="min-h-12 flex-row items-center gap-3 px-4"
                >
                  {item.icon && <Icon name={item.icon} size={20} color={item.destructive ? 'error' : undefined} />}
                  <AppText variant="detail" tone={item.destructive ? 'error' : 'onSurface'} className="flex-1">
                    {item.label}
                  </AppText>
                  {item.checked && <Icon name="check" size={18} color="primary" />}
                </Touchable>
              ))}
            </ScrollView>
          </Panel>
        </Appear>
      </TouchPlane>
    </ModalLayer>
  );
}
