import { useEffect, useState } from 'react';
import { DEFAULT_HIGHLIGHTER, RECENT_COLOR_LIMIT } from '@/constants';
import { usePreferences } from '@/providers/PreferencesProvider';

/** Only the colour that the sheet closes on counts as used, not each one tried on the way. */
export function useRecentColors(isPicking: boolean, isHighlighting: boolean) {
  const { preferences, rememberColor } = usePreferences();
  const [picked, notePick] = useState<string | null>(null);

  useEffect(() => {
    if (picked && !isPicking) rememberColor(picked);
  }, [picked, isPicking, rememberColor]);

  // No swatch is yellow, so the highlighter's own colour stays on offer here.
  const offered = isHighlighting ? [DEFAULT_HIGHLIGHTER.color, ...preferences.recentColors] : preferences.recentColors;
  return { recents: [...new Set(offered)].slice(0, RECENT_COLOR_LIMIT), notePick };
}
