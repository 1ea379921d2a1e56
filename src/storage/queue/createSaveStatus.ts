const BUSY_AFTER_MS = 1000;

type Lane = 'small' | 'large';

export function logFailure(what: string, error: unknown): void {
  console.warn(what, error instanceof Error ? (error.cause ?? error) : error);
}

/** What the banner shows. */
export function createSaveStatus(onChange: () => void) {
  const failing = new Set<Lane>();
  const overdue = new Set<Promise<unknown>>();

  function include<Member>(members: Set<Member>, member: Member, isIn: boolean): void {
    const hadAny = members.size > 0;
    if (isIn) members.add(member);
    else members.delete(member);
    if (hadAny !== members.size > 0) onChange();
  }

  return {
    hasSaveFailed: () => failing.size > 0,
    isBusy: () => overdue.size > 0,

    report(lane: Lane, errors: readonly unknown[]): void {
      if (errors.length > 0 && !failing.has(lane)) logFailure('Saving failed:', errors[0]);
      include(failing, lane, errors.length > 0);
    },

    /** Counts as busy once it has taken a second. */
    watch<Result>(work: Promise<Result>): Promise<Result> {
      const timer = setTimeout(() => include(overdue, work, true), BUSY_AFTER_MS);
      return work.finally(() => {
        clearTimeout(timer);
        include(overdue, work, false);
      });
    },
  };
}
