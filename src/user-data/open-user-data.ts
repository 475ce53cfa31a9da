import type { Services } from '@/services/services';
import { formatLocalDate } from '@/text/local-date';

import { checkIntegrity } from './integrity';
import { getDatabaseVersion, MIGRATIONS } from './migrations';
import { getSnapshots, takeSnapshot, type SnapshotServices } from './snapshots';
import { UserDatabase } from './user-database';

async function takeDailySnapshot(services: SnapshotServices) {
  const today = formatLocalDate(services.clock.now());
  const snapshots = await getSnapshots(services);
  if (!snapshots.some(({ createdAt }) => formatLocalDate(createdAt) === today))
    await takeSnapshot(services, 'daily');
}

/**
 * Checks the user database, takes a snapshot of it and migrates it. Rejects with `DamagedDatabaseError`
 * or `NewerDatabaseError` without writing to it.
 */
export async function openUserData(
  services: Pick<Services, 'storage' | 'clock'>,
  migrations = MIGRATIONS,
): Promise<UserDatabase> {
  const sql = await services.storage.openUserDatabase();
  await checkIntegrity(sql);
  const version = await getDatabaseVersion(sql);
  if (version === migrations.length) {
    // A full disk must not keep the learner from reading or exporting.
    await takeDailySnapshot(services).catch(() => undefined);
  } else if (version > 0 && version < migrations.length) {
    await takeSnapshot(services, 'migration');
  }
  return UserDatabase.open(sql, services.clock, migrations);
}
