import { openDatabaseAsync } from 'expo-sqlite';

import type { StorageServices } from '@/services/storage';

export function createBrowserStorage(): StorageServices {
  return { openUserDatabase: () => openDatabaseAsync('user.db') };
}
