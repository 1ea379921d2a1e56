import { useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';
import { KEEP_FOCUS } from '@/components/ui';
import type { BoardSession } from '@/session';
import { createWatched } from '@/utils/createWatched';

const NO_STYLUS = createWatched(false);

type HandGuardProps = { session: BoardSession | null; className?: string; children: ReactNode };

/** While the stylus is down, a touch on these controls is the writing hand. */
export function HandGuard({ session, className, children }: HandGuardProps) {
  const { subscribe, get } = session?.isStylusDown ?? NO_STYLUS;
  return (
    <View
      {...KEEP_FOCUS}
      collapsable={false}
      className={className}
      pointerEvents={useSyncExternalStore(subscribe, get) ? 'none' : 'box-none'}
    >
      {children}
    </View>
  );
}
