import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { RECENT_COLOR_LIMIT } from '@/constants';
import { readPreferences, writePreferences } from '@/platform/device';
import type { Preferences } from '@/types';

type PreferencesValue = {
  preferences: Preferences;
  setPreferences(changes: Partial<Preferences>): void;
  rememberColor(color: string): void;
  remember(name: string, value: unknown): void;
};

const PreferencesContext = createContext<PreferencesValue | null>(null);

type PreferencesProviderProps = { children: ReactNode };

export function PreferencesProvider({ children }: PreferencesProviderProps) {
  const [stored, setStored] = useState<Preferences | null>(null);
  const [changes, setChanges] = useState<Partial<Preferences> | null>(null);

  useEffect(() => void readPreferences().then(setStored), []);

  const actions = useMemo(
    () => ({
      setPreferences: (next: Partial<Preferences>) => setChanges((earlier) => ({ ...earlier, ...next })),
      rememberColor: (color: string) =>
        setChanges((earlier) => {
          const recents = earlier?.recentColors ?? stored?.recentColors ?? [];
          return { ...earlier, recentColors: [...new Set([color, ...recents])].slice(0, RECENT_COLOR_LIMIT) };
        }),
      remember: (name: string, value: unknown) =>
        setChanges((earlier) => ({
          ...earlier,
          remembered: { ...(earlier?.remembered ?? stored?.remembered), [name]: value },
        })),
    }),
    [stored],
  );
  const value = useMemo(
    () => stored && { preferences: { ...stored, ...changes }, ...actions },
    [stored, changes, actions],
  );

  // Only a change is written, so that defaults taken after a failed read replace nothing by themselves.
  useEffect(() => {
    if (value && changes) writePreferences(value.preferences);
  }, [value, changes]);

  return value && <PreferencesContext value={value}>{children}</PreferencesContext>;
}

export function usePreferences(): PreferencesValue {
  const value = use(PreferencesContext);
  if (!value) throw new Error('usePreferences needs a PreferencesProvider above it.');
  return value;
}
