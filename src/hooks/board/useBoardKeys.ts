import type { BoardSession } from '@/session';

/** Keyboard shortcuts exist only on the web. */
export function useBoardKeys(_session: BoardSession | null): void {}
