const LOCK_TIMEOUT_MS = 3000;

/** Only one tab can open the user database. After a reload the previous page holds it briefly. */
export const hasTabLock = new Promise<boolean>((resolve) => {
  navigator.locks
    .request('weibian-user-database', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
      resolve(true);
      return new Promise(() => undefined);
    })
    .catch(() => resolve(false));
});
