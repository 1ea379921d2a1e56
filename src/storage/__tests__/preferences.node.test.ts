import { carriedPreferencesSchema, choicesToAdopt } from '@/model/preferences';

const FIRST_RUN = carriedPreferencesSchema.parse({});
const BACKED_UP = { theme: 'dark', penColor: '#FFEB3BFF', penPickedOn: 'dark', recentColors: ['#FFEB3BFF'] };

test('a new device takes every choice that the backup holds', () => {
  expect(choicesToAdopt(FIRST_RUN, { ...FIRST_RUN, ...BACKED_UP })).toEqual(BACKED_UP);
});

test('a choice made on this device stays, and a pen keeps the paper that it was picked on', () => {
  const here = { ...FIRST_RUN, penColor: '#CC3430FF', recentColors: ['#CC3430FF'] };
  expect(choicesToAdopt(here, { ...FIRST_RUN, ...BACKED_UP })).toEqual({ theme: 'dark' });
});
