const handlers: (() => void)[] = [];

// Captured, because a text input stops its key events from bubbling.
window.addEventListener(
  'keydown',
  (event) => event.key === 'Escape' && !event.isComposing && handlers.at(-1)?.(),
  true,
);

export function onBackRequest(handle: () => void): () => void {
  handlers.push(handle);
  return () => void handlers.splice(handlers.indexOf(handle), 1);
}
