import type { ReactNode } from 'react';
import { I18nManager, View } from 'react-native';

type TouchPlaneProps = { children: ReactNode };

/** Fills its parent, for children placed by touch coordinates. A right-to-left phone would read their `left` as right. */
export function TouchPlane({ children }: TouchPlaneProps) {
  return (
    <View pointerEvents="box-none" className="absolute inset-0" style={I18nManager.isRTL && { direction: 'ltr' }}>
      {children}
    </View>
  );
}
