import type { Services } from '@/services/services';

import { checkIntegrity } from './integrity';
import { DAMAGE_FLAG } from './maintenance';
import { getDatabaseVersion, MIGRATIONS } from './migrations';
import { takeSnapshot } from './snapshots';
import { UserDatabase } from './user-database';

/**
 * Opens and migrates the user database. Rejects with `DamagedDatabaseError` or `NewerDatabaseError`
 * without writing to it. An ordinary launch checks only what it reads: the schema and the settings.
 */
export async function openUserData(
  services: Pick<Services, 'storage' | 'clock' | 'flagStore'>,
  migrations = MIGRATIONS,
): Promise<UserDatabase> {
  const sql = await services.storage.openUserDatabase();
  await checkIntegrity(sql, 'sqlite_schema');
  const version = await getDatabaseVersion(sql);
  if (version === migrations.length) {
    await checkIntegrity(sql, 'setting');
    if ((await services.flagStore.getItem(DAMAGE_FLAG)) === 'true') {
      await checkIntegrity(sql);
      await services.flagStore.setItem(DAMAGE_FLAG, 'false');
    }
  } else if (version > 0 && version < migrations.length) {
    await checkIntegrity(sql);
    await takeSnapshot(services, 'migration');
  }
  return UserDatabase.open(sql, services.clock, migrations);
}
