import type { BoardSession } from './boardSession';

/** Keyboard shortcuts exist only on the web. */
export function useBoardKeys(_session: BoardSession | null): void {}
