/**
 * For an invisible view that must keep touches from the gestures under it. On Android, gesture-handler looks through
 * any view with no background, and React Native gives none to plain `transparent`, which is clear black.
 * The view also needs `collapsable={false}`, or it is flattened away.
 */
export const TOUCH_STOP = { backgroundColor: '#FFFFFF00' };
