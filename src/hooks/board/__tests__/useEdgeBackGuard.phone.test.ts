import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useEdgeBackGuard } from '../useEdgeBackGuard';

test('on Android one back is swallowed, and only soon after a cancelled stroke on an open board', async () => {
  jest.useFakeTimers();
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const isBackSwallowed = () => [...listeners].some((listener) => listener());
  const { result, unmount } = await renderHook(useEdgeBackGuard);
  const cancelStroke = result.current;

  cancelStroke();
  jest.advanceTimersByTime(900);
  expect([isBackSwallowed(), isBackSwallowed()]).toEqual([Platform.OS === 'android', false]);

  cancelStroke();
  jest.advanceTimersByTime(1500);
  expect(isBackSwallowed()).toBe(false);

  cancelStroke();
  await unmount();
  expect(isBackSwallowed()).toBe(false);
});
