import { screen } from '@testing-library/react-native';

import { getRecords, replaceRecords } from '@/user-data/records';

import { press, renderApp, setAppState } from '../../../test/support/render-app';
import { createIncomingFile } from '../../../test/support/storage';
import { createTestServices } from '../../../test/support/test-services';
import {
  BACKUP_FIXTURE_TEXT,
  createNote,
  createNotes,
  createRecords,
  FIXTURE_RECORDS,
} from '../../../test/support/user-records';

const STORED_RECORDS = createRecords({ notes: [createNote()] });
const seed = (database) => replaceRecords(database, STORED_RECORDS);

function editFixture(changes) {
  return JSON.stringify({ ...JSON.parse(BACKUP_FIXTURE_TEXT), ...changes });
}

async function chooseFile(content = BACKUP_FIXTURE_TEXT) {
  const app = await renderApp({ url: '/backup', seed });
  app.services.storage.files.fileToPick = createIncomingFile(content);
  await press('Choose a file');
  return app;
}

async function confirmReplace() {
  await press('Replace');
  await press('Replace all');
}

/** Makes the statements that contain `fragment` return `getResult()` from the `occurrence`th on. */
async function overrideStatements({ storage }, fragment, getResult, occurrence = 1) {
  const sql = await storage.openUserDatabase();
  const { runAsync } = sql;
  let matchCount = 0;
  sql.runAsync = (source, parameters) => {
    if (source.includes(fragment)) matchCount += 1;
    return source.includes(fragment) && matchCount >= occurrence ? getResult() : runAsync(source, parameters);
  };
}

describe('import', () => {
  test('shows what a file holds before it changes anything', async () => {
    const { database } = await chooseFile();

    expect(screen.getByLabelText('Favorites: 3')).toBeOnTheScreen();
    expect(await getRecords(database)).toEqual(STORED_RECORDS);
  });

  test('stays at the start when the picker is canceled', async () => {
    await renderApp({ url: '/backup' });

    await press('Choose a file');

    expect(screen.getByText('Import a backup')).toBeOnTheScreen();
  });

  test('says so when the file cannot be read', async () => {
    const { services } = await renderApp({ url: '/backup' });
    services.storage.files.fileToPick = {
      byteCount: 1,
      readBytes: () => Promise.reject(new Error('no access')),
    };

    await press('Choose a file');

    expect(screen.getByText('The file could not be read')).toBeOnTheScreen();
  });

  test('says that a part belongs to several files', async () => {
    await chooseFile(editFixture({ part: { number: 1, count: 2 } }));

    expect(screen.getByText('Part 1 of 2')).toBeOnTheScreen();
  });

  test('Merge counts what it changed', async () => {
    await chooseFile();

    await press('Merge');

    expect(screen.getByText('22 items were added or updated.')).toBeOnTheScreen();
  });

  test('shows its progress', async () => {
    const { services } = await chooseFile(editFixture(createRecords({ notes: createNotes(4000) })));
    await overrideStatements(services, 'INSERT INTO note', () => new Promise(() => undefined), 2);

    await press('Merge');

    expect(screen.getByRole('progressbar', { name: 'Import progress' })).toHaveAccessibilityValue({
      now: 25,
    });
  });

  test('Replace asks first', async () => {
    const { database } = await chooseFile();

    await press('Replace');
    await press('Cancel');

    expect(await getRecords(database)).toEqual(STORED_RECORDS);
  });

  test('Replace leaves exactly the records of the file', async () => {
    const { database } = await chooseFile();

    await confirmReplace();

    expect(await getRecords(database)).toEqual(FIXTURE_RECORDS);
  });

  test('Replace can be undone from its snapshot', async () => {
    const { database } = await chooseFile();
    await confirmReplace();

    await press('Go back to what I had');
    await confirmReplace();

    expect(await getRecords(database)).toEqual(STORED_RECORDS);
  });

  test('Replace does not begin without its snapshot', async () => {
    const { services, database } = await chooseFile();
    services.storage.snapshots.save = () => Promise.reject(new Error('disk is full'));

    await confirmReplace();

    expect(await getRecords(database)).toEqual(STORED_RECORDS);
  });

  test('reports a failed write', async () => {
    const { services } = await chooseFile();
    await overrideStatements(services, 'INSERT INTO note', () => Promise.reject(new Error('disk is full')));

    await press('Merge');

    expect(screen.getByText('The import did not finish')).toBeOnTheScreen();
  });
});

describe('a file shared to the app', () => {
  function openSharedFile() {
    const services = createTestServices();
    services.storage.files.incomingShare = createIncomingFile(BACKUP_FIXTURE_TEXT);
    return renderApp({ url: '/backup?shared=1', services });
  }

  test('opens at its review', async () => {
    await openSharedFile();

    expect(screen.getByLabelText('Favorites: 3')).toBeOnTheScreen();
  });

  test('takes the place of the one before', async () => {
    const { services } = await openSharedFile();
    await setAppState('background');
    services.storage.files.incomingShare = createIncomingFile(editFixture({ favorites: [] }));

    await setAppState('active');

    expect(screen.getByLabelText('Favorites: 0')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('exports through the share sheet', async () => {
    const { services } = await renderApp({ url: '/settings', seed });

    await press(/^Export,/);
    await press('Share');

    const [{ bytes }] = services.storage.files.sharedFiles;
    expect(JSON.parse(Buffer.from(bytes).toString())).toMatchObject(STORED_RECORDS);
  });

  test('reports an export that fails', async () => {
    const { services } = await renderApp({ url: '/settings' });
    services.storage.files.saveFiles = () => Promise.reject(new Error('disk is full'));

    await press(/^Export,/);
    await press('Save to a folder');

    expect(screen.getByText(/The backup could not be written/)).toBeOnTheScreen();
  });

  test('offers the snapshot that was taken on leaving the app', async () => {
    await renderApp({ url: '/settings', seed });
    await setAppState('background');
    await setAppState('active');

    await press(/^Snapshots,/);
    await press(/Daily snapshot/);

    expect(screen.getByLabelText('Notes: 1')).toBeOnTheScreen();
  });
});

test('a link to an unknown snapshot shows an error', async () => {
  await renderApp({ url: '/backup?snapshot=../SQLite/user' });

  expect(screen.getByText('This could not be opened.')).toBeOnTheScreen();
});
