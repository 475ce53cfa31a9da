import fs from 'node:fs/promises';

import { BackupRejectedError, readBackup, type Rejection } from '@/features/backup/backup-format';
import { getRecords, mergeRecords } from '@/user-data/records';
import { UserDatabase } from '@/user-data/user-database';

import { openNodeDatabase } from '../node-database';

const CAUSE_DESCRIPTIONS: Record<Rejection['cause'], string> = {
  tooLarge: 'The file is larger than 50 MB.',
  empty: 'The file is empty.',
  notUtf8: 'The file is not UTF-8 text. Save it again as UTF-8.',
  notJson: 'The file is not valid JSON.',
  notBackup: 'The file is not a Weibian backup.',
  newerVersion: 'The file has a newer backup version than this build reads.',
  missingCollection: 'A collection is missing or is not an array.',
  invalidRecord: 'A record is invalid.',
  duplicateRecord: 'Two records have the same key.',
  missingList: 'A list item belongs to a list that the file lacks.',
};

/** Imports the file into an empty database, then prints what the database holds. */
async function checkBackup([filePath, ...otherArguments]: string[]) {
  if (!filePath || otherArguments.length > 0) throw new Error('Usage: npm run check:backup -- FILE');
  const { size } = await fs.stat(filePath);
  const { records } = await readBackup({ byteCount: size, readBytes: () => fs.readFile(filePath) });
  const database = await UserDatabase.open(openNodeDatabase(':memory:'), { now: () => new Date() });
  await mergeRecords(database, records);
  console.log(JSON.stringify(await getRecords(database), null, 2));
}

function describeError(error: Error): string {
  if (!(error instanceof BackupRejectedError)) return error.message;
  return ['File not recognized', CAUSE_DESCRIPTIONS[error.rejection.cause], error.detail]
    .filter(Boolean)
    .join('\n');
}

checkBackup(process.argv.slice(2)).catch((error: Error) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
