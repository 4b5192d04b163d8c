/** After a reload, the page before this one needs a moment to let go. */
const HANDOVER_MS = 2000;

let claimed = false;

/**
 * Only one tab can open the file, and expo-sqlite cannot recover from trying too early. So a tab first takes a lock,
 * which it holds until it closes.
 */
export async function claimFile(): Promise<boolean> {
  claimed ||= await new Promise<boolean>((resolve) => {
    navigator.locks
      .request("lake-trail-database", { signal: AbortSignal.timeout(HANDOVER_MS) }, () => {
        resolve(true);
        return new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });
  return claimed;
}
