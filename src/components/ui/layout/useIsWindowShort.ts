import { useWindowDimensions } from 'react-native';

// Material's window classes: a compact height at a width that is not compact.
const COMPACT = { height: 480, width: 600 };

/** A phone on its side, where parts sit beside each other to leave height for the content. */
export function useIsWindowShort(): boolean {
  const { width, height } = useWindowDimensions();
  return height < COMPACT.height && width >= COMPACT.width;
}
