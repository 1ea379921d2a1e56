import { AppState } from 'react-native';

export type Lifetime = {
  /** Calls back as the app leaves the foreground, and as it returns. */
  onForegroundChange(listener: () => void): () => void;
  /** Has the user confirm closing the app while `isWorkAtRisk`, where an app can ask that. */
  guardClosing(isWorkAtRisk: () => boolean): () => void;
  /** After the database would not open. */
  startAgain(reopen: () => void): void;
};

export const lifetime: Lifetime = {
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', () => listener());
    return () => subscription.remove();
  },
  guardClosing: () => () => {},
  startAgain: (reopen) => reopen(),
};
