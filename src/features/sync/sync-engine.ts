import { createStore, type StoreApi } from 'zustand';

import type { Clock } from '@/services/services';
import type { SyncStore } from '@/services/sync-store';
import { SYNCED_TABLES } from '@/user-data/sync-entries';
import type { UserDatabase } from '@/user-data/user-database';

import { runSyncRound, type SyncCoverage } from './sync-round';

const CHANGE_DELAY_MS = 2000;
const POLL_INTERVAL_MS = 5 * 60_000;
const CALL_TIMEOUT_MS = 10_000;
const FIRST_RETRY_DELAY_MS = 5000;

export interface SyncState {
  status: 'syncing' | 'synced' | 'retrying';
  coverage: SyncCoverage;
  lastSyncedAt: number | null;
}

export interface SyncEngine {
  state: StoreApi<SyncState>;
  /** Syncs now, after each change and periodically, until the returned function is called. */
  start(): () => void;
}

function rejectAfterTimeout<Result>(call: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`sync call exceeded timeoutMs=${CALL_TIMEOUT_MS}`)),
      CALL_TIMEOUT_MS,
    );
    call.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}

export function createSyncEngine(database: UserDatabase, store: SyncStore, clock: Clock): SyncEngine {
  const state = createStore<SyncState>(() => ({
    status: 'syncing',
    coverage: 'everything',
    lastSyncedAt: null,
  }));
  let isStarted = false;
  let isRoundRunning = false;
  let isRoundRequested = false;
  let failureCount = 0;
  let roundTimeout: ReturnType<typeof setTimeout> | undefined;

  /** Makes one call with a timeout. Once the engine is stopped it ends the round instead. */
  async function callStore<Result>(call: () => Promise<Result>): Promise<Result> {
    if (!isStarted) throw new Error('sync engine is stopped');
    return rejectAfterTimeout(call());
  }

  const guardedStore: SyncStore = {
    get: (key) => callStore(() => store.get(key)),
    set: (key, value) => callStore(() => store.set(key, value)),
    list: () => callStore(() => store.list()),
    delete: (key) => callStore(() => store.delete(key)),
  };

  function scheduleRound(delayMs: number) {
    clearTimeout(roundTimeout);
    if (isStarted) roundTimeout = setTimeout(runRound, delayMs);
  }

  async function runRound() {
    isRoundRunning = true;
    isRoundRequested = false;
    if (failureCount === 0) state.setState({ status: 'syncing' });
    try {
      const coverage = await runSyncRound(database, guardedStore);
      failureCount = 0;
      state.setState({ status: 'synced', coverage, lastSyncedAt: clock.now().getTime() });
      scheduleRound(isRoundRequested ? CHANGE_DELAY_MS : POLL_INTERVAL_MS);
    } catch {
      // The queue is in the database, so a failed round loses nothing and needs no message.
      state.setState({ status: 'retrying' });
      scheduleRound(Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, POLL_INTERVAL_MS));
      failureCount += 1;
    }
    isRoundRunning = false;
  }

  /** Neither postpones a round that is already requested nor shortens a backoff. */
  function requestRound(delayMs: number) {
    if (!isRoundRequested && !isRoundRunning && failureCount === 0) scheduleRound(delayMs);
    isRoundRequested = true;
  }

  return {
    state,
    start() {
      isStarted = true;
      isRoundRequested = false;
      failureCount = 0;
      requestRound(0);
      const unsubscribe = database.subscribe((changedTables) => {
        if (changedTables.some((table) => SYNCED_TABLES.includes(table))) requestRound(CHANGE_DELAY_MS);
      });
      return () => {
        isStarted = false;
        clearTimeout(roundTimeout);
        unsubscribe();
      };
    },
  };
}
