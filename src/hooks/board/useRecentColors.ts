import { DEFAULT_HIGHLIGHTER, RECENT_COLOR_LIMIT } from '@/constants';
import { usePreferences } from '@/providers/PreferencesProvider';

export function useRecentColors(isHighlighting: boolean) {
  const { preferences, rememberColor } = usePreferences();
  // No swatch is yellow, so the highlighter's own colour stays on offer here.
  const offered = isHighlighting ? [DEFAULT_HIGHLIGHTER.color, ...preferences.recentColors] : preferences.recentColors;
  return { recents: [...new Set(offered)].slice(0, RECENT_COLOR_LIMIT), rememberColor };
}
