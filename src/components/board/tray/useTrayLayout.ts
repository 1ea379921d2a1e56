import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Thirteen slots and their frame. */
const ONE_ROW_FROM = 636;
const TABLET_FROM = 600;

/** On a tablet the tray lies at the top, away from the writing hand. */
export function useTrayLayout() {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return { isOneRow: width - left - right >= ONE_ROW_FROM, isAtTop: Math.min(width, height) >= TABLET_FROM };
}
