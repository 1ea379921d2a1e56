import { Platform } from 'react-native';

/** Phones announce a toggle as selected; the web allows only "pressed" on a button. */
export function toggleState(isOn: boolean | undefined) {
  return { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: isOn };
}
