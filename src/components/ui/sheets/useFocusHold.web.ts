import { useEffect, useState } from 'react';

const FOCUSABLE = 'input, [tabindex="0"]';

function holdFocus(layer: HTMLElement) {
  const opener = document.activeElement;
  layer.tabIndex = -1;
  if (!layer.contains(opener)) layer.focus({ preventScroll: true });

  function wrapTab(event: KeyboardEvent) {
    if (event.key !== 'Tab') return;
    const stops = [...layer.querySelectorAll<HTMLElement>(FOCUSABLE)];
    const at = stops.indexOf(document.activeElement as HTMLElement);
    event.preventDefault();
    stops.at(event.shiftKey ? Math.max(at, 0) - 1 : (at + 1) % stops.length)?.focus();
  }

  layer.addEventListener('keydown', wrapTab, true);
  return () => {
    layer.removeEventListener('keydown', wrapTab, true);
    const isUnclaimed = document.activeElement === document.body || layer.contains(document.activeElement);
    if (isUnclaimed && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
  };
}

/** A ref that keeps the Tab key inside a layer, and gives focus back when the layer goes. */
export function useFocusHold(isActive: boolean) {
  const [layer, setLayer] = useState<HTMLElement | null>(null);
  useEffect(() => (layer && isActive ? holdFocus(layer) : undefined), [layer, isActive]);
  return setLayer;
}
