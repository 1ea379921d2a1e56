import { z } from 'zod';
import { useRemembered } from '../shell/useRemembered';

const CHOICE = z.enum(['noStylus', 'stylusOnly', 'both']).catch('noStylus');

/** Fingers draw until a stylus is seen; after that, the user decides. */
export function useFingerDrawing() {
  const [choice, choose] = useRemembered('fingerDrawing', CHOICE);
  return {
    hasStylus: choice !== 'noStylus',
    fingersDraw: choice !== 'stylusOnly',
    noticeStylus: () => choice === 'noStylus' && choose('stylusOnly'),
    toggle: () => choose(choice === 'both' ? 'stylusOnly' : 'both'),
  };
}
