/** Holds what the presenter last gave Skia's view. */
export const nativeView = { picture: null };

globalThis.SkiaViewApi = { setJsiProperty: (_viewId, name, value) => (nativeView[name] = value) };
