import { useSyncExternalStore } from 'react';
import { AppText, IconButton, Touchable } from '@/components/ui';
import type { BoardSession } from '@/session';

type ZoomControlsProps = { session: BoardSession };

export function ZoomControls({ session }: ZoomControlsProps) {
  const percent = useSyncExternalStore(session.zoomPercent.subscribe, session.zoomPercent.get);
  return (
    <>
      <Touchable
        accessibilityHint="Resets the zoom"
        onPress={session.resetZoom}
        className="h-12 min-w-12 items-center justify-center rounded-card"
      >
        <AppText variant="detail" tone="onSurfaceVariant">
          {percent}%
        </AppText>
      </Touchable>
      <IconButton label="Fit" icon="fit" onPress={session.fit} />
    </>
  );
}
