import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const startOfToday = () => new Date().setHours(0, 0, 0, 0);

function watchDay(onChange: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  function check() {
    clearTimeout(timer);
    timer = setTimeout(check, new Date().setHours(24, 0, 0, 0) - Date.now());
    onChange();
  }
  check();
  // Timers stand still while a phone sleeps.
  const subscription = AppState.addEventListener('change', check);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The start of the current day, for dates that read differently once it has passed. */
export function useToday(): number {
  return useSyncExternalStore(watchDay, startOfToday);
}
