import { Portal } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useBackClose } from './useBackClose';

type OverlayProps = { isDimmed?: boolean; onClose: () => void; children: ReactNode };

/** Above every screen. A tap outside its children, or back, closes it. */
export function Overlay({ isDimmed, onClose, children }: OverlayProps) {
  useBackClose(true, onClose);
  return (
    <Portal>
      <View accessibilityViewIsModal className="absolute inset-0">
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-scrim"
          style={{ opacity: isDimmed ? 0.45 : 0.02 }}
        />
        {children}
      </View>
    </Portal>
  );
}
