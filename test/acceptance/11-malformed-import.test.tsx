import { screen } from '@testing-library/react-native';

import { getRecords, replaceRecords } from '@/user-data/records';

import { press, renderApp } from '../support/render-app';
import { createIncomingFile } from '../support/storage';
import { BACKUP_FIXTURE_TEXT, createNote, createRecords } from '../support/user-records';

test.each([
  [
    'malformed JSON',
    '{"format": "weibian-backup", "notes": [',
    'It is cut short, damaged or another kind of file.',
  ],
  ['version 999', BACKUP_FIXTURE_TEXT.replace('"version": 1', '"version": 999'), /newer version of Weibian/],
  [
    'one bad record',
    BACKUP_FIXTURE_TEXT.replace('"level": 1', '"level": 9'),
    'Entry 2 under “Study results” is damaged.',
  ],
])(
  'importing %s shows "File not recognized" with the cause, and changes nothing',
  async (_, content, cause) => {
    const records = createRecords({ notes: [createNote()] });
    const { services, database } = await renderApp({
      url: '/backup',
      seed: (seeded) => replaceRecords(seeded, records),
    });
    services.storage.files.fileToPick = createIncomingFile(content);

    await press('Choose a file');

    expect(screen.getByText('File not recognized')).toBeOnTheScreen();
    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(await getRecords(database)).toEqual(records);
  },
);
