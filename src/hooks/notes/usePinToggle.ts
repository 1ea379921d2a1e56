import { useDevice } from '@/providers/DeviceProvider';
import type { NoteDraft } from '@/types';

type Pin = Pick<NoteDraft, 'pinned' | 'pinnedAt'>;

/** Gives the changes that pin or unpin a note, with a light haptic. */
export function usePinToggle() {
  const { lightHaptic } = useDevice();

  return ({ pinned }: Pin): Pin => {
    lightHaptic();
    return { pinned: !pinned, pinnedAt: pinned ? null : Date.now() };
  };
}
