/** On phones the system keeps a screen reader inside a modal view. */
export const holdFocus = undefined;
