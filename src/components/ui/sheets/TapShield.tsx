import { useSyncExternalStore, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { lastPress, notePress, SHIELD_REACH, shieldedSpot } from '@/utils/taps';
import { TouchPlane } from '../layout/TouchPlane';
import { KEEP_FOCUS } from '../primitives/keepFocus';
import { TOUCH_STOP } from '../primitives/touchStop';

const SHIELD = { ...TOUCH_STOP, position: 'absolute', width: 2 * SHIELD_REACH, height: 2 * SHIELD_REACH } as const;

function watchPress({ nativeEvent }: GestureResponderEvent) {
  notePress({ x: nativeEvent.pageX, y: nativeEvent.pageY });
  return false;
}

// A phone gives a tap to what the finger landed on. A browser would click whatever is there when it lifts.
function dropShieldedClick(event: GestureResponderEvent) {
  if (lastPress()?.isShielded && event.cancelable) event.preventDefault();
}

type TapShieldProps = { children: ReactNode };

/** Lies over the whole app, and covers the spot that `shieldTap` asks for. */
export function TapShield({ children }: TapShieldProps) {
  const spot = useSyncExternalStore(shieldedSpot.subscribe, shieldedSpot.get);
  return (
    <View
      className="flex-1 web:overflow-clip"
      onStartShouldSetResponderCapture={watchPress}
      onTouchEndCapture={dropShieldedClick}
    >
      {children}
      <TouchPlane>
        {/* Hidden and not removed, or the lift of a finger that is still on it would go unheard. */}
        <View
          {...KEEP_FOCUS}
          testID="tap-shield"
          collapsable={false}
          style={[SHIELD, spot ? { left: spot.x - SHIELD_REACH, top: spot.y - SHIELD_REACH } : { display: 'none' }]}
        />
      </TouchPlane>
    </View>
  );
}
