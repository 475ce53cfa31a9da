// Usage: import-and-crash.ts DATABASE_PATH merge|replace
// Imports notes into the database and kills its own process just before the commit.
import { mergeRecords, replaceRecords } from '@/user-data/records';
import { UserDatabase } from '@/user-data/user-database';

import { openNodeDatabase } from '../../tools/node-database';
import { createNotes, createRecords } from './user-records';

async function importAndCrash([databasePath, mode]) {
  const sql = openNodeDatabase(databasePath);
  // A small cache makes SQLite write uncommitted pages to the database file.
  await sql.execAsync('PRAGMA cache_size = 10');
  const database = await UserDatabase.open(sql, { now: () => new Date() });
  const importRecords = mode === 'merge' ? mergeRecords : replaceRecords;
  await importRecords(database, createRecords({ notes: createNotes(5000) }), (progress) => {
    if (progress === 1) process.kill(process.pid, 'SIGKILL');
  });
}

void importAndCrash(process.argv.slice(2));
