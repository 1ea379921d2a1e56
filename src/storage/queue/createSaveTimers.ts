const VIEW_DELAY_MS = 500;
const RETRY_MS = 3000;
const TYPING_PAUSE_MS = 800;
/** Short of 2 s, so that the write has finished by then. */
const TYPING_DEADLINE_MS = 1700;

type TimerName = 'view' | 'retry' | 'pause' | 'deadline';

/** Deadlines count from the first unsaved edit, so steady work is saved as it goes. */
export function createSaveTimers(save: () => void) {
  const timers = new Map<TimerName, ReturnType<typeof setTimeout>>();

  function start(name: TimerName, delay: number): void {
    if (!timers.has(name)) timers.set(name, setTimeout(save, delay));
  }

  function stop(name: TimerName): void {
    clearTimeout(timers.get(name));
    timers.delete(name);
  }

  return {
    afterViewMove: () => start('view', VIEW_DELAY_MS),
    afterFailure: () => start('retry', RETRY_MS),
    afterKeystroke() {
      stop('pause');
      start('pause', TYPING_PAUSE_MS);
      start('deadline', TYPING_DEADLINE_MS);
    },
    stopAll: () => [...timers.keys()].forEach(stop),
  };
}
