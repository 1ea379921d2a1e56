import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../primitives/AppText';
import { Button } from '../primitives/Button';
import { useIsWindowShort } from './useIsWindowShort';
import { useKeyboardHeight } from './useKeyboardHeight';

// Above the tab bar, the create button and the tool tray, or the bar that rides on the keyboard.
const CLEARANCE = { upright: 156, sideways: 132, keyboard: 76 };

type ToastProps = { message: { text: string; action?: { label: string; onPress: () => void } } };

/** One with no action lets touches through. */
export function Toast({ message }: ToastProps) {
  const { text, action } = message;
  const keyboardHeight = useKeyboardHeight();
  const aboveBars = useSafeAreaInsets().bottom + CLEARANCE[useIsWindowShort() ? 'sideways' : 'upright'];
  const bottom = keyboardHeight > 0 ? keyboardHeight + CLEARANCE.keyboard : aboveBars;

  // Phones do not read out an alert by themselves.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message.text), [message]);

  return (
    <View
      collapsable={false}
      pointerEvents={action ? 'box-none' : 'none'}
      className="absolute inset-x-4 items-center"
      style={{ bottom }}
    >
      <View className="max-w-full flex-row items-center rounded-xl bg-inverse-surface">
        <AppText variant="detail" tone="inverseOnSurface" role="alert" className="max-w-md shrink px-4 py-3">
          {text}
        </AppText>
        {action && <Button {...action} kind="onInverse" />}
      </View>
    </View>
  );
}
