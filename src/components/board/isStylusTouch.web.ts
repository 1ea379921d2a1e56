// The gesture handler reports only the first pointer's type, which misses a stylus that lands after the wrist.
let lastLanded = '';
window.addEventListener('pointerdown', (event) => (lastLanded = event.pointerType), true);

export function isStylusTouch(): boolean {
  return lastLanded === 'pen';
}
