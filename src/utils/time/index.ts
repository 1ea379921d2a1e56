export const DAY_MS = 86_400_000;

/** How many midnights lie between `time` and the day that starts at `today`. */
export const daysSince = (time: number, today: number) => Math.max(0, Math.ceil((today - time) / DAY_MS));
