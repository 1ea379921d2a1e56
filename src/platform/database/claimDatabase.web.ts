/** Long enough for a page that is being reloaded to let go. */
const PATIENCE_MS = 1500;

let claimed = false;

/** The browser lets one tab open the database. The lock is held until the page goes. */
export async function claimDatabase(): Promise<boolean> {
  claimed ||= await new Promise<boolean>((resolve) => {
    navigator.locks
      .request('notebook-database', { signal: AbortSignal.timeout(PATIENCE_MS) }, () => {
        resolve(true);
        return new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });
  return claimed;
}
