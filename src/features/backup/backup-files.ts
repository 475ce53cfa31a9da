import { lightFormat } from 'date-fns/lightFormat';

import type { OutgoingFile } from '@/services/storage';
import type { UserRecords } from '@/user-data/collections';

import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES, type Backup } from './backup-format';

/** Leaves room below the import limit for the indentation that an editor may add. */
const MAX_EXPORT_BYTES = MAX_BACKUP_BYTES * 0.9;

function encodeBackup({ records, ...header }: Backup): Uint8Array {
  const content = { format: BACKUP_FORMAT, version: BACKUP_VERSION, ...header, ...records };
  return new TextEncoder().encode(JSON.stringify(content));
}

/** Deals the notes and tracings, the collections that can grow large, among `count` complete backups. */
function splitBackup(backup: Backup, count: number): Backup[] {
  return Array.from({ length: count }, (_, partIndex) => {
    const isInPart = (_record: unknown, index: number) => index % count === partIndex;
    const { notes, traceDrafts } = backup.records;
    return {
      exportedAt: backup.exportedAt,
      part: { number: partIndex + 1, count },
      records: {
        ...backup.records,
        notes: notes.filter(isInPart),
        traceDrafts: traceDrafts.filter(isInPart),
      },
    };
  });
}

/** Returns one file, or several if one would exceed `maxByteCount`, so that every export can be imported. */
export function createBackupFiles(
  records: UserRecords,
  exportTime: Date,
  maxByteCount = MAX_EXPORT_BYTES,
): OutgoingFile[] {
  const baseName = `weibian-${lightFormat(exportTime, 'yyyy-MM-dd-HHmmss')}`;
  const backup = { exportedAt: exportTime.getTime(), records };
  const bytes = encodeBackup(backup);
  if (bytes.length <= maxByteCount) return [{ name: `${baseName}.json`, bytes }];

  const maxPartCount = Math.max(records.notes.length, records.traceDrafts.length);
  for (let count = Math.ceil(bytes.length / maxByteCount); count <= maxPartCount; count += 1) {
    const files = splitBackup(backup, count).map((part, index) => ({
      name: `${baseName}-${index + 1}-of-${count}.json`,
      bytes: encodeBackup(part),
    }));
    if (files.every((file) => file.bytes.length <= maxByteCount)) return files;
  }
  throw new Error(
    `cannot split a backup of byteCount=${bytes.length} into parts of maxByteCount=${maxByteCount}`,
  );
}
