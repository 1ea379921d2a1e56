import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { BackHandler, Keyboard } from 'react-native';

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => require('@/storage/__tests__/support/connect').connect(),
}));
jest.mock('@/render/text/fonts', () => ({
  ...jest.requireActual('@/render/text/fonts'),
  loadFontsFor: async () => true,
  loadFontsBriefly: async () => true,
}));

let backHandlers = [];

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    backHandlers.unshift(handler);
    return { remove: () => (backHandlers = backHandlers.filter((other) => other !== handler)) };
  });
});

const pressBack = () => act(async () => void backHandlers.some((handle) => handle()));
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const launch = (initialUrl) => renderRouter('./app', { initialUrl });

test('every screen renders', async () => {
  await launch('/');
  await screen.findByText('No notes yet');
  await press('Manage folders');
  await press('Back');
  await press('New note');
  await screen.findByLabelText('Title');
  await press('Back');
  await press('Search', 'tab');
  await screen.findByLabelText('Search notes and boards');
  await press('Settings', 'tab');
  await screen.findByText(/^\d+ KB$/);
  await press('Boards', 'tab');
  await press('New board');
  // Jest lays nothing out, so the canvas gets no further than this.
  expect(await screen.findByRole('img', { name: 'Opening the board' })).toBeTruthy();
});

test('back closes a sheet before it leaves the screen', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await launch('/settings');
  await press(/^Pen colour/);
  await screen.findByLabelText('Hex');
  expect(dismissKeyboard).toHaveBeenCalled();
  expect(screen.queryByRole('tab', { name: 'Notes' })).toBeNull();

  await pressBack();
  await act(async () => void jest.advanceTimersByTime(500));
  expect(screen.queryByLabelText('Hex')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

test('back closes a menu, and a dialog, before it leaves the screen', async () => {
  await launch('/boards');
  await press('New board');
  await press('Back');
  const [tile] = await screen.findAllByRole('button', { name: /^Board / });
  const openMenu = () => fireEvent(tile, 'longPress', { nativeEvent: { pageX: 90, pageY: 180 } });
  await openMenu();
  await screen.findByText('Export PNG');
  await pressBack();
  expect(screen.queryByText('Export PNG')).toBeNull();

  await openMenu();
  await press('Rename', 'menuitem');
  await screen.findByText('Save');
  await pressBack();
  expect(screen.queryByText('Save')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Boards' })).toBeSelected();
});
