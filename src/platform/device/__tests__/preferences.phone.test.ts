import AsyncStorage from '@react-native-async-storage/async-storage';
import { readPreferences, writePreferences } from '../preferences';

const FIRST_RUN = {
  theme: 'system',
  penColor: '#26201AFF',
  penWidth: 2,
  penPickedOn: null,
  recentColors: [],
  undoByTouch: true,
  remembered: {},
};

test.each(['{"theme":', 'null', '[]'])('%s falls back to the defaults', async (stored) => {
  await AsyncStorage.setItem('preferences', stored);
  expect(await readPreferences()).toEqual(FIRST_RUN);
});

test('one bad value spares the others', async () => {
  await AsyncStorage.setItem('preferences', '{"theme":"dark","penWidth":400}');
  expect(await readPreferences()).toEqual({ ...FIRST_RUN, theme: 'dark' });
});

test('a failed read gives the defaults, and a failed write is made good by the next', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Unreadable'));
  const defaults = await readPreferences();
  expect(defaults).toEqual(FIRST_RUN);

  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Full'));
  writePreferences({ ...defaults, theme: 'light' });
  writePreferences({ ...defaults, theme: 'light', penWidth: 9 });
  expect(await readPreferences()).toMatchObject({ theme: 'light', penWidth: 9 });
});
