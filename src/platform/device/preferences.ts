import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { DEFAULT_PEN, RECENT_COLOR_LIMIT, WIDTH_RANGE } from '@/constants';
import type { Preferences } from '@/types';

const PREFERENCES_KEY = 'preferences';
const color = z.string().regex(/^#[\dA-F]{8}$/);

const schema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  penColor: color.catch(DEFAULT_PEN.color),
  penPickedOn: z.enum(['light', 'dark']).nullable().catch(null),
  penWidth: z.number().min(WIDTH_RANGE.min).max(WIDTH_RANGE.max).catch(DEFAULT_PEN.width),
  recentColors: z.array(color).max(RECENT_COLOR_LIMIT).catch([]),
  undoByTouch: z.boolean().catch(true),
  remembered: z.record(z.string(), z.unknown()).catch({}),
});

/** Whatever cannot be read takes its default. */
export async function readPreferences(): Promise<Preferences> {
  try {
    return schema.parse(JSON.parse((await AsyncStorage.getItem(PREFERENCES_KEY)) ?? '{}'));
  } catch {
    return schema.parse({});
  }
}

/** A failed write is made good by the next, which holds every preference. */
export function writePreferences(preferences: Preferences): void {
  AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify(preferences)).catch(() => {});
}
