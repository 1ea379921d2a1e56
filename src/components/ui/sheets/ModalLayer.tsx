import { Portal } from '@gorhom/portal';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { shieldTap } from '@/utils/taps';
import { TOUCH_STOP } from '../primitives/touchStop';
import { useCover } from './OverlayHost';
import { useBackClose } from './useBackClose';
import { useFocusHold } from './useFocusHold';

/** One that is not `isActive` is on its way out and lets touches through. */
type ModalLayerProps = { isActive?: boolean; onClose: () => void; children: ReactNode };

/** Above every screen, with the attention of touch, keys, back and screen readers. */
export function ModalLayer({ isActive = true, onClose, children }: ModalLayerProps) {
  const cover = useCover();
  const layer = useFocusHold(isActive);
  useBackClose(isActive, onClose);

  useLayoutEffect(() => {
    if (!isActive) return;
    shieldTap();
    return shieldTap;
  }, [isActive]);

  useEffect(() => {
    if (!isActive) return;
    // The screen's keyboard would hide a sheet or the end of a menu.
    Keyboard.dismiss();
    return cover();
  }, [isActive, cover]);

  return (
    <Portal>
      <View
        ref={layer}
        collapsable={false}
        accessibilityViewIsModal={isActive}
        onAccessibilityEscape={onClose}
        pointerEvents={isActive ? 'auto' : 'none'}
        className="absolute inset-0 web:outline-none"
        style={TOUCH_STOP}
      >
        {children}
      </View>
    </Portal>
  );
}
