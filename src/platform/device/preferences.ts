import AsyncStorage from '@react-native-async-storage/async-storage';
import { preferencesSchema } from '@/model/preferences';
import type { Preferences } from '@/types';

const PREFERENCES_KEY = 'preferences';

/** Whatever cannot be read takes its default. */
export async function readPreferences(): Promise<Preferences> {
  try {
    return preferencesSchema.parse(JSON.parse((await AsyncStorage.getItem(PREFERENCES_KEY)) ?? '{}'));
  } catch {
    return preferencesSchema.parse({});
  }
}

/** A failed write is made good by the next, which holds every preference. */
export function writePreferences(preferences: Preferences): void {
  AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify(preferences)).catch(() => {});
}
