import { useCallback, useMemo } from 'react';
import type { z } from 'zod';
import { usePreferences } from '@/providers/PreferencesProvider';

/** A small choice that outlives a restart. The schema's `catch` gives its first value, and replaces a damaged one. */
export function useRemembered<Value>(name: string, schema: z.ZodCatch<z.ZodType<Value>>) {
  const { preferences, remember } = usePreferences();
  const stored = preferences.remembered[name];
  const value = useMemo(() => schema.parse(stored), [schema, stored]);
  const setValue = useCallback((next: Value) => remember(name, next), [remember, name]);
  return [value, setValue] as const;
}
