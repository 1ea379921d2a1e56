import { useFocusEffect, useRouter, type Href } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useToastActionWithdrawal } from '@/providers/ToastProvider';
import { shieldTap } from '@/utils/taps';

/**
 * Opens one screen until this one is back in front. A second tap would make a second board, or stack two editors of
 * one note, of which the lower would overwrite the upper.
 */
export function useOpenOnce() {
  const router = useRouter();
  const withdrawToastAction = useToastActionWithdrawal();
  const isLeaving = useRef(false);
  useFocusEffect(useCallback(() => void (isLeaving.current = false), []));

  return useCallback(
    (prepare: () => Href) => {
      if (isLeaving.current) return;
      isLeaving.current = true;
      shieldTap();
      withdrawToastAction();
      router.push(prepare());
    },
    [router, withdrawToastAction],
  );
}
