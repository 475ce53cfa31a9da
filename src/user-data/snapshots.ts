import type { Clock } from '@/services/services';
import type { StorageServices } from '@/services/storage';

import type { UserRecords } from './collections';
import { checkIntegrity } from './integrity';
import { getRecords } from './records';
import { UserDatabase } from './user-database';

const SNAPSHOT_REASONS = ['daily', 'replace', 'migration'] as const;
export type SnapshotReason = (typeof SNAPSHOT_REASONS)[number];

/** Counted for each reason, so that daily snapshots never displace the one taken before a Replace. */
const KEPT_SNAPSHOT_COUNT = 3;

export interface Snapshot {
  /** `<reason>-<createdAt>`. */
  name: string;
  reason: SnapshotReason;
  createdAt: number;
}

export interface SnapshotServices {
  storage: Pick<StorageServices, 'snapshots'>;
  clock: Clock;
}

/** Returns the snapshots, newest first. */
export async function getSnapshots({ storage }: SnapshotServices): Promise<Snapshot[]> {
  const snapshots = (await storage.snapshots.list()).flatMap((name) => {
    const [prefix, timestamp] = name.split('-');
    const reason = SNAPSHOT_REASONS.find((knownReason) => knownReason === prefix);
    return reason ? { name, reason, createdAt: Number(timestamp) } : [];
  });
  return snapshots.sort((first, second) => second.createdAt - first.createdAt);
}

/** Copies the user database, on which no transaction may be open. Returns the snapshot's name. */
export async function takeSnapshot(services: SnapshotServices, reason: SnapshotReason): Promise<string> {
  const name = `${reason}-${services.clock.now().getTime()}`;
  await services.storage.snapshots.save(name);
  const olderSnapshots = (await getSnapshots(services)).filter(
    (snapshot) => snapshot.reason === reason && snapshot.name !== name,
  );
  for (const snapshot of olderSnapshots.slice(KEPT_SNAPSHOT_COUNT - 1)) {
    await services.storage.snapshots.delete(snapshot.name);
  }
  return name;
}

/** Returns the records of a snapshot, migrating an in-memory copy if an earlier release took it. */
export async function readSnapshot({ storage, clock }: SnapshotServices, name: string): Promise<UserRecords> {
  const sql = await storage.snapshots.open(name);
  try {
    await checkIntegrity(sql);
    return await getRecords(await UserDatabase.open(sql, clock));
  } finally {
    await sql.closeAsync();
  }
}
