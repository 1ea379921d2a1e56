import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useCallback } from 'react';
import { output } from '@/platform/output';
import { PreferencesProvider } from '@/providers/PreferencesProvider';
import { openTestNotebook } from '@/storage/__tests__/support/notebooks';
import { board, idsOf, note } from '@/storage/__tests__/support/records';
import { useBackup, useNotebookQuery, usePagedRows } from '..';

let mockNotebook;
let mockIsFocused;
jest.mock('@/providers/NotebookProvider', () => ({ useNotebook: () => mockNotebook }));
jest.mock('expo-router', () => ({
  useFocusEffect: (effect) =>
    require('react').useEffect(() => (mockIsFocused ? effect() : undefined), [effect, mockIsFocused]),
}));

beforeEach(async () => {
  mockNotebook = (await openTestNotebook('memory')).notebook;
  mockIsFocused = true;
});
afterEach(() => jest.restoreAllMocks());

test('a list grows by one page read at a time, and keeps its length after an edit', async () => {
  for (let time = 1; time <= 120; time++) mockNotebook.createBoard(board(`b${time}`, { updatedAt: time }));
  await mockNotebook.flush();
  const readPage = jest.fn((notebook, after) => notebook.listBoards(after));
  const { result } = await renderHook(() => usePagedRows('boards', readPage));
  await waitFor(() => expect(result.current.rows).toHaveLength(50));

  await act(async () => [1, 2].forEach(result.current.loadMore));
  await waitFor(() => expect(result.current.rows).toHaveLength(100));
  expect(readPage).toHaveBeenCalledTimes(2);

  await act(() => mockNotebook.deleteBoard('b120'));
  await waitFor(() => expect(idsOf(result.current.rows)[0]).toBe('b119'));
  expect(result.current.rows).toHaveLength(100);
});

test('a list that was edited from another screen does not pass for empty, and is read only on return', async () => {
  const readPage = jest.fn((notebook, after) => notebook.listBoards(after));
  const { result, rerender } = await renderHook(() => usePagedRows('boards', readPage));
  await waitFor(() => expect(result.current.loading).toBe(false));
  mockIsFocused = false;
  await rerender();
  expect(result.current.loading).toBe(false);

  await act(async () => mockNotebook.createBoard(board('b')));
  expect(result.current).toMatchObject({ rows: [], loading: true });
  expect(readPage).toHaveBeenCalledTimes(1);
  mockIsFocused = true;
  await rerender();
  await waitFor(() => expect(result.current).toMatchObject({ rows: [{ id: 'b' }], loading: false }));
});

test('a slow, older answer never replaces a newer one', async () => {
  const answer = {};
  const { result, rerender } = await renderHook(
    (query) =>
      useNotebookQuery(
        ['notes'],
        useCallback(() => new Promise((resolve) => (answer[query] = resolve)), [query]),
      ),
    { initialProps: 'old' },
  );
  await rerender('new');
  await act(async () => answer.new('newer'));
  await act(async () => answer.old('older'));
  expect(result.current).toMatchObject({ data: 'newer', loading: false });
});

test('a failed read is not an empty list, and can be retried', async () => {
  const readPage = jest
    .fn()
    .mockRejectedValueOnce(new Error('I/O'))
    .mockResolvedValue({ rows: [1], next: null });
  const { result } = await renderHook(() => usePagedRows('notes', readPage));
  await waitFor(() => expect(result.current.failed).toBe(true));
  await act(async () => result.current.reload());
  expect(result.current).toMatchObject({ rows: [1], failed: false });
});

test('a second tap starts no second backup, and one that cannot be saved is offered for sharing', async () => {
  mockNotebook.saveNote(note('n'), 'now');
  const deliver = jest.fn().mockRejectedValueOnce(new Error('denied')).mockResolvedValue('handed-over');
  const { stageFile } = output;
  jest.spyOn(output, 'stageFile').mockImplementation(async (...args) => ({ ...(await stageFile(...args)), deliver }));
  const { result } = await renderHook(useBackup, { wrapper: PreferencesProvider });
  await waitFor(() => expect(result.current).toBeTruthy());

  await act(() => Promise.all([result.current.backUp(), result.current.backUp()]));
  expect(result.current).toMatchObject({ job: null, result: { title: "Couldn't save the backup" } });
  await act(async () => result.current.result.action.onPress());
  expect(deliver.mock.calls).toEqual([['save'], ['share']]);
  expect(result.current.result.message).toMatch('It holds 1 note.');
});
