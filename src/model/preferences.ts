import { z } from 'zod';
import { DEFAULT_PEN, RECENT_COLOR_LIMIT, WIDTH_RANGE } from '@/constants';
import type { CarriedPreferences } from '@/types';

const color = z.string().regex(/^#[\dA-F]{8}$/);

/** Whatever cannot be read takes its default. */
export const carriedPreferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  penColor: color.catch(DEFAULT_PEN.color),
  penPickedOn: z.enum(['light', 'dark']).nullable().catch(null),
  penWidth: z.number().min(WIDTH_RANGE.min).max(WIDTH_RANGE.max).catch(DEFAULT_PEN.width),
  recentColors: z.array(color).max(RECENT_COLOR_LIMIT).readonly().catch([]),
  undoByTouch: z.boolean().catch(true),
});

export const preferencesSchema = carriedPreferencesSchema.extend({
  remembered: z.record(z.string(), z.unknown()).catch({}),
});

/** Each is what a person sets in one go. */
const CHOICES = [['theme'], ['penColor', 'penPickedOn'], ['penWidth'], ['recentColors'], ['undoByTouch']] as const;

/** The choices in a backup for which this device still has the default. */
export function choicesToAdopt(here: CarriedPreferences, backup: CarriedPreferences): Partial<CarriedPreferences> {
  const defaults = carriedPreferencesSchema.parse({});
  const adopted = CHOICES.filter(([name]) => {
    const isSet = (preferences: CarriedPreferences) => String(preferences[name]) !== String(defaults[name]);
    return isSet(backup) && !isSet(here);
  });
  return Object.fromEntries(adopted.flat().map((name) => [name, backup[name]]));
}
