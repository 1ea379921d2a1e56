import { act, render, screen } from '@testing-library/react-native';
import { SavingSign } from '../SavingSign';

const mockNotebook = { isBusy: jest.fn(() => false), subscribe: jest.fn(() => () => {}) };
jest.mock('@/providers/NotebookProvider', () => ({ useNotebook: () => mockNotebook }));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

test('the sign shows for as long as the notebook is busy saving', async () => {
  await render(<SavingSign />);
  const [topic, announce] = mockNotebook.subscribe.mock.lastCall;
  expect(topic).toBe('saving');
  for (const isBusy of [false, true, false]) {
    mockNotebook.isBusy.mockReturnValue(isBusy);
    await act(async () => announce());
    expect(screen.queryByText('Saving…') !== null).toBe(isBusy);
  }
});
