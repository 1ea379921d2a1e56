/** On phones the system keeps a screen reader inside a modal view. */
export function useFocusHold(_isActive: boolean): ((layer: unknown) => void) | undefined {
  return undefined;
}
