import type { Services } from '@/services/services';
import { formatLocalDate } from '@/text/local-date';

import { checkIntegrity, DamagedDatabaseError } from './integrity';
import { getSnapshots, takeSnapshot } from './snapshots';
import type { UserDatabase } from './user-database';

/** The flag that makes the next launch check the whole database. */
export const DAMAGE_FLAG = 'userDatabaseDamaged';

/** Checks the whole database and takes the day's snapshot. Both grow with the data, so launch does neither. */
export function maintainUserData(
  services: Pick<Services, 'storage' | 'clock' | 'flagStore'>,
  database: UserDatabase,
): Promise<void> {
  return database.read(async (sql) => {
    try {
      await checkIntegrity(sql);
    } catch (error) {
      if (error instanceof DamagedDatabaseError) return services.flagStore.setItem(DAMAGE_FLAG, 'true');
      throw error;
    }
    const today = formatLocalDate(services.clock.now());
    const snapshots = await getSnapshots(services);
    if (!snapshots.some(({ createdAt }) => formatLocalDate(createdAt) === today))
      await takeSnapshot(services, 'daily');
  });
}
