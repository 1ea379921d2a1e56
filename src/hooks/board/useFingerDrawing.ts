import { useState } from 'react';

type Choice = 'noStylus' | 'stylusOnly' | 'both';

// Outlives a board, so that the wrist does not draw on the next one before the stylus lands.
let lastChoice: Choice = 'noStylus';

/** Fingers draw until a stylus is seen; after that, the user decides. */
export function useFingerDrawing() {
  const [choice, setChoice] = useState(lastChoice);
  const choose = (next: Choice) => setChoice((lastChoice = next));
  return {
    hasStylus: choice !== 'noStylus',
    fingersDraw: choice !== 'stylusOnly',
    noticeStylus: () => choice === 'noStylus' && choose('stylusOnly'),
    toggle: () => choose(choice === 'both' ? 'stylusOnly' : 'both'),
  };
}
