import { spawnSync } from 'node:child_process';

import { BACKUP_FIXTURE_PATH, DATABASE_FIXTURE_PATH, FIXTURE_RECORDS } from '../../test/support/user-records';

function runCheckBackup(filePath) {
  return spawnSync(process.execPath, ['--import', 'tsx', require.resolve('./check-backup'), filePath], {
    encoding: 'utf8',
  });
}

test('prints the imported records', () => {
  const { status, stdout } = runCheckBackup(BACKUP_FIXTURE_PATH);

  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual(FIXTURE_RECORDS);
});

test('prints the cause of a rejection and exits with status 1', () => {
  expect(runCheckBackup(DATABASE_FIXTURE_PATH)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^File not recognized\n.*UTF-8/),
  });
});

test('names a file that does not exist', () => {
  expect(runCheckBackup('missing.json')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('missing.json'),
  });
});
