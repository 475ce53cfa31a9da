import type { Services } from '@/services/services';

import { UserDatabase } from './user-database';

export async function openUserData({ storage, clock }: Pick<Services, 'storage' | 'clock'>): Promise<UserDatabase> {
  return UserDatabase.open(await storage.openUserDatabase(), clock);
}
