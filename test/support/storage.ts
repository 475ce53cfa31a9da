import { openNodeDatabase } from '../../tools/node-database';

/** Storage that outlives a render, so that a test can restart the app on the same data. */
export function createTestStorage() {
  const userDatabase = openNodeDatabase(':memory:');
  return { openUserDatabase: async () => userDatabase };
}
