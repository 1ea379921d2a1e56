import { useEffect } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { AppText } from '@/components/ui';
import { useRemembered } from '@/hooks/shell';
import type { SessionState } from '@/session';

const FIRST_HINT = 'Two fingers move the board. See Gestures in the menu.';
const flag = z.boolean().catch(false);

type BoardCaptionProps = { state: SessionState; notice: string | null };

/** One quiet line: what a gesture did, how much is selected, or a hint until the first mark is made. */
export function BoardCaption({ state: { itemCount, selected, draft }, notice }: BoardCaptionProps) {
  const [hasDrawn, setHasDrawn] = useRemembered('hasDrawn', flag);
  const isFirstMark = itemCount > 0 && !hasDrawn;
  useEffect(() => {
    if (isFirstMark) setHasDrawn(true);
  }, [isFirstMark, setHasDrawn]);

  const count = selected.length > 0 ? `${selected.length.toLocaleString()} selected` : null;
  const text = notice ?? count ?? (itemCount === 0 && !hasDrawn ? FIRST_HINT : null);

  return (
    <View pointerEvents="none" role="status" className="absolute inset-x-0 bottom-1 items-center">
      {text && !draft && (
        <View className="rounded-full bg-surface-container px-3 py-1">
          <AppText variant="caption" tone="onSurfaceVariant">
            {text}
          </AppText>
        </View>
      )}
    </View>
  );
}
