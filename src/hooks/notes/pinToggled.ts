import { device } from '@/platform/device';
import type { NoteDraft } from '@/types';

type Pin = Pick<NoteDraft, 'pinned' | 'pinnedAt'>;

/** Gives the changes that pin or unpin a note, with a light haptic. */
export function pinToggled({ pinned }: Pin): Pin {
  device.lightHaptic();
  return { pinned: !pinned, pinnedAt: pinned ? null : Date.now() };
}
