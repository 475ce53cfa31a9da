import { openDatabaseAsync } from 'expo-sqlite';

import type { StorageServices } from '../storage';

export function createDeviceStorage(): StorageServices {
  return { openUserDatabase: () => openDatabaseAsync('user.db') };
}
