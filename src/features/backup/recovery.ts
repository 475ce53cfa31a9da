import type { Services } from '@/services/services';
import type { UserRecords } from '@/user-data/collections';
import { openUserData } from '@/user-data/open-user-data';
import { replaceRecords } from '@/user-data/records';
import { getSnapshots, readSnapshot } from '@/user-data/snapshots';

type RecoveryServices = Pick<Services, 'storage' | 'clock' | 'flagStore'>;

export interface RecoveryPoint {
  createdAt: number;
  records: UserRecords;
}

/** Returns the newest snapshot that is not damaged itself. */
export async function findRecoveryPoint(services: RecoveryServices): Promise<RecoveryPoint | null> {
  for (const { name, createdAt } of await getSnapshots(services)) {
    const records = await readSnapshot(services, name).catch(() => null);
    if (records) return { createdAt, records };
  }
  return null;
}

/** Renames the damaged database, and creates a new one that holds `records` if they are given. */
export async function recoverUserData(services: RecoveryServices, records?: UserRecords): Promise<void> {
  await services.storage.setAsideUserDatabase(`user-damaged-${services.clock.now().getTime()}.db`);
  if (records) await replaceRecords(await openUserData(services), records);
}
