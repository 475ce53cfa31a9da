/** The cap on the UTF-8 size of all keys and values together. */
export const SYNC_CAP_BYTES = 1_000_000;

export class CapExceeded extends Error {
  constructor(byteCount: number, capBytes: number) {
    super(`sync store would hold byteCount=${byteCount}; capBytes=${capBytes}`);
  }
}

/** A key-value store that a learner's devices share. Any call may be slow or may reject. */
export interface SyncStore {
  get(key: string): Promise<string | null>;
  /** Rejects with `CapExceeded`, storing nothing, if the store would exceed its cap. */
  set(key: string, value: string): Promise<void>;
  /** Returns every value by its key. */
  list(): Promise<Map<string, string>>;
  delete(key: string): Promise<void>;
}
