import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { connect } from '@/storage/__tests__/support/connect';
import { note } from '@/storage/__tests__/support/records';
import { NotebookProvider, useNotebook } from '../NotebookProvider';

const mockDatabase = connect();
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => mockDatabase }));

afterEach(() => jest.useRealTimers());

test('a write that failed is tried again on return to the foreground, without waiting for the timer', async () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { result } = await renderHook(useNotebook, { wrapper: NotebookProvider });
  await waitFor(() => expect(result.current).toBeTruthy());
  const notebook = result.current;
  const storedIds = () => mockDatabase.sqlite.prepare('SELECT id FROM notes').all();
  jest.useFakeTimers();

  mockDatabase.sqlite.exec('PRAGMA query_only = ON');
  notebook.saveNote(note('kept'), 'now');
  await act(() => jest.advanceTimersByTimeAsync(100));
  mockDatabase.sqlite.exec('PRAGMA query_only = OFF');
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect([notebook.hasSaveFailed(), storedIds()]).toEqual([true, []]);

  listen.mock.calls.forEach(([, listener]) => listener('active'));
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect([notebook.hasSaveFailed(), storedIds()]).toEqual([false, [{ id: 'kept' }]]);
});
