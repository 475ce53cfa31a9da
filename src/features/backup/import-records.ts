import type { UserRecords } from '@/user-data/collections';
import { mergeRecords, replaceRecords, type ProgressListener } from '@/user-data/records';
import { takeSnapshot, type SnapshotServices } from '@/user-data/snapshots';
import type { UserDatabase } from '@/user-data/user-database';

export type ImportMode = 'merge' | 'replace';

export type ImportResult =
  { mode: 'merge'; changedCount: number } | { mode: 'replace'; snapshotName: string };

interface ImportRequest {
  mode: ImportMode;
  records: UserRecords;
  onProgress?: ProgressListener;
}

/** Imports in one transaction. Replace does not begin unless its snapshot was saved. */
export async function importRecords(
  services: SnapshotServices,
  database: UserDatabase,
  { mode, records, onProgress }: ImportRequest,
): Promise<ImportResult> {
  if (mode === 'merge') return { mode, changedCount: await mergeRecords(database, records, onProgress) };
  // `read` holds the database's mutex, so no transaction is open during the copy.
  const snapshotName = await database.read(() => takeSnapshot(services, 'replace'));
  await replaceRecords(database, records, onProgress);
  return { mode, snapshotName };
}
