import type { GestureResponderEvent } from 'react-native';

/** A press inside a view with these props leaves a text field its focus. Only a browser would take it away. */
export const KEEP_FOCUS = { onMouseDown: (event: GestureResponderEvent) => event.preventDefault() };
