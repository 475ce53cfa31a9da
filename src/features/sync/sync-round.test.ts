import fc from 'fast-check';

import { setFavorite } from '@/user-data/favorites';
import { addListItem, createList, deleteList, getList, removeListItem, renameList } from '@/user-data/lists';
import { updateMasteryRecords } from '@/user-data/mastery';
import { deleteNote, saveNote } from '@/user-data/notes';
import { getRecords, mergeRecords, replaceRecords } from '@/user-data/records';
import { saveSettings } from '@/user-data/settings';
import { countQueuedEntries } from '@/user-data/sync-entries';

import { createFakeSyncServer, createFakeSyncStore } from '../../../dev/fakes/sync-store';
import { openTestDatabase } from '../../../test/support/test-services';
import { createNote, createNotes, createRecords, FIXTURE_RECORDS } from '../../../test/support/user-records';
import { runSyncRound } from './sync-round';

const START_TIME = 1_800_000_000_000;
const DAY_MS = 86_400_000;

let time;
let server;

beforeEach(() => {
  time = START_TIME;
  server = createFakeSyncServer();
});

async function createDevice(clockOffsetMs = 0) {
  const database = await openTestDatabase({ now: () => new Date(time + clockOffsetMs) });
  const store = createFakeSyncStore(server);
  return { database, store, runRound: () => runSyncRound(database, store) };
}

async function syncInTurn(...devices) {
  for (const device of devices) await device.runRound();
  time += 1000;
}

/** Returns two devices that both hold the fixture's records. */
async function createSyncedPair(secondClockOffsetMs = 0) {
  const [phone, tablet] = [await createDevice(), await createDevice(secondClockOffsetMs)];
  await mergeRecords(phone.database, FIXTURE_RECORDS);
  await syncInTurn(phone, tablet);
  return [phone, tablet];
}

function pickSyncedRecords({ settings, favorites, lists, listItems, notes, mastery }) {
  return createRecords({ settings, favorites, lists, listItems, notes, mastery });
}

async function getNoteBodies({ database }) {
  return (await getRecords(database)).notes.map((note) => note.body);
}

const [fixtureNote, otherNote] = FIXTURE_RECORDS.notes;
const fixtureListId = FIXTURE_RECORDS.listItems[0].listId;

test('copies favorites, lists, notes, mastery and settings, and nothing else', async () => {
  const [, tablet] = await createSyncedPair();

  expect(await getRecords(tablet.database)).toEqual(pickSyncedRecords(FIXTURE_RECORDS));
});

test('stores a record under a compact key', async () => {
  const phone = await createDevice();
  await setFavorite(phone.database, 'zuo-001', true);

  await phone.runRound();

  expect([...(await server.list())]).toEqual([['f["zuo-001"]', `[${time},${time},${time}]`]]);
});

test('leaves the voice, the icon and the sync switch on their device', async () => {
  const phone = await createDevice();
  await saveSettings(phone.database, { voiceId: 'Tingting', icon: 'jade', syncOn: true, theme: 'dark' });

  await phone.runRound();

  expect([...(await server.list()).keys()]).toEqual(['s["theme"]']);
});

test('writes nothing to the store when nothing changed', async () => {
  const [phone, tablet] = await createSyncedPair();
  const setValue = jest.spyOn(server, 'set');

  await syncInTurn(tablet, phone);

  expect(setValue).not.toHaveBeenCalled();
});

test('the newer edit wins even if it is uploaded first', async () => {
  const [phone, tablet] = await createSyncedPair();
  await saveNote(phone.database, { ...fixtureNote, body: 'older' });
  time += 1000;
  await saveNote(tablet.database, { ...fixtureNote, body: 'newer' });

  await syncInTurn(tablet, phone, tablet);

  expect([await getNoteBodies(phone), await getNoteBodies(tablet)]).toEqual(
    Array(2).fill(['newer', otherNote.body]),
  );
});

test('an edit wins over the version that it edited even if its clock is behind', async () => {
  const [phone, tablet] = await createSyncedPair(-30 * DAY_MS);
  await saveNote(tablet.database, { ...fixtureNote, body: 'edited' });

  await syncInTurn(tablet, phone);

  expect(await getNoteBodies(phone)).toContain('edited');
});

test('an edit made during an upload stays queued', async () => {
  const phone = await createDevice();
  await saveNote(phone.database, createNote({ body: 'first' }));
  jest.spyOn(server, 'get').mockImplementationOnce(async () => {
    await saveNote(phone.database, createNote({ body: 'second' }));
    return null;
  });

  await phone.runRound();

  expect(await server.get('n["note-1"]')).toContain('second');
});

test('a deletion reaches the other device', async () => {
  const [phone, tablet] = await createSyncedPair();
  await deleteNote(phone.database, fixtureNote.id);

  await syncInTurn(phone, tablet);

  expect(await getNoteBodies(tablet)).toEqual([otherNote.body]);
});

test('a deletion leaves the store after 180 days', async () => {
  const [phone] = await createSyncedPair();
  await setFavorite(phone.database, 'shijing-001', false);
  await phone.runRound();
  time += 181 * DAY_MS;

  await phone.runRound();

  expect(await server.get('f["shijing-001"]')).toBeNull();
});

test('passages that two devices add to one list are both kept', async () => {
  const [phone, tablet] = await createSyncedPair();
  await addListItem(phone.database, fixtureListId, 'zuo-001');
  await addListItem(tablet.database, fixtureListId, 'zuo-002');

  await syncInTurn(phone, tablet, phone);

  expect((await getList(phone.database, fixtureListId)).passageIds).toHaveLength(4);
});

test('a list that Merge restored is not deleted again', async () => {
  const [phone, tablet] = await createSyncedPair();
  await deleteList(tablet.database, fixtureListId);
  await syncInTurn(tablet, phone);
  await mergeRecords(phone.database, FIXTURE_RECORDS);

  await syncInTurn(phone, tablet, phone);

  expect((await getList(tablet.database, fixtureListId)).passageIds).toHaveLength(2);
});

test('restoring the snapshot of a synced Replace is not undone', async () => {
  const [phone, tablet] = await createSyncedPair();
  await replaceRecords(phone.database, createRecords());
  await syncInTurn(phone, tablet);
  await replaceRecords(phone.database, FIXTURE_RECORDS);

  await syncInTurn(phone, tablet, phone);

  expect(await getRecords(tablet.database)).toEqual(pickSyncedRecords(FIXTURE_RECORDS));
});

test('an emptied store deletes nothing and is filled again', async () => {
  const [phone] = await createSyncedPair();
  const originalValues = await server.list();
  for (const key of originalValues.keys()) await server.delete(key);

  await phone.runRound();

  expect(await server.list()).toEqual(originalValues);
});

test.each([
  ['x["later"]', '[1,2]'],
  ['n["a"]', 'not JSON'],
  ['nbroken', '[1]'],
  ['m["zuo-001",-1]', '[1,99,1,1,1,1]'],
])('ignores the unreadable entry %s = %s', async (key, value) => {
  const phone = await createDevice();
  await server.set(key, value);

  await phone.runRound();

  expect(await getRecords(phone.database)).toEqual(createRecords());
});

test('an unreachable store leaves the change in the queue', async () => {
  const phone = await createDevice();
  phone.store.remainingCallCount = 0;
  await setFavorite(phone.database, 'zuo-001', true);

  await expect(phone.runRound()).rejects.toThrow('unreachable');

  expect(await countQueuedEntries(phone.database)).toBe(1);
});

describe('over the cap', () => {
  const largeNotes = createNotes(70, { body: '字'.repeat(5000) });

  test('notes are left out and the rest is synced', async () => {
    const [phone, tablet] = [await createDevice(), await createDevice()];
    await mergeRecords(phone.database, { ...FIXTURE_RECORDS, notes: largeNotes });

    expect(await phone.runRound()).toBe('withoutNotes');

    await tablet.runRound();
    expect(await getRecords(tablet.database)).toEqual({ ...pickSyncedRecords(FIXTURE_RECORDS), notes: [] });
  });

  test('a refusal drops the notes from the store and from no device', async () => {
    server = createFakeSyncServer(2000);
    const [phone, tablet] = await createSyncedPair();
    await saveNote(phone.database, createNote({ body: 'x'.repeat(2000) }));

    await syncInTurn(phone, tablet, phone);

    expect([...(await server.list()).keys()].filter((key) => key.startsWith('n'))).toEqual([]);
    expect([(await getNoteBodies(phone)).length, (await getNoteBodies(tablet)).length]).toEqual([3, 2]);
  });

  test('notes return once they fit', async () => {
    const [phone, tablet] = [await createDevice(), await createDevice()];
    await mergeRecords(phone.database, createRecords({ notes: largeNotes }));
    await phone.runRound();
    for (const { id } of largeNotes.slice(60)) await deleteNote(phone.database, id);

    await syncInTurn(phone, tablet);

    expect(await getNoteBodies(tablet)).toHaveLength(60);
  });

  test('a store too small for the rest is reported', async () => {
    server = createFakeSyncServer(100);
    const phone = await createDevice();
    await mergeRecords(phone.database, FIXTURE_RECORDS);

    expect(await phone.runRound()).toBe('incomplete');
  });
});

describe('three devices', () => {
  async function editList(database, listId, edit) {
    await ((await getList(database, listId)) ? edit() : createList(database, { id: listId, name: listId }));
  }

  /** Each takes a database, one of two ids and a number from 0 to 5. */
  const EDITS = {
    toggleFavorite: (database, id, number) => setFavorite(database, id, number % 2 === 0),
    saveNote: (database, id, number) => saveNote(database, createNote({ id, body: `😀 "${number}"` })),
    deleteNote: (database, id) => deleteNote(database, id),
    renameList: (database, id, number) =>
      editList(database, id, () => renameList(database, id, `List ${number}`)),
    deleteList: (database, id) => deleteList(database, id),
    addListItem: (database, id, number) =>
      editList(database, id, () => addListItem(database, id, `zuo-${number % 2}`)),
    removeListItem: (database, id, number) => removeListItem(database, id, `zuo-${number % 2}`),
    saveSetting: (database, _, number) => saveSettings(database, { pauseSec: number }),
    saveMastery: (database, passageId, level) =>
      updateMasteryRecords(database, () => [
        { passageId, paragraphIndex: -1, level, lastStudied: 1, correctCount: 1, totalCount: 1 },
      ]),
    merge: (database) => mergeRecords(database, FIXTURE_RECORDS),
    replace: (database) => replaceRecords(database, FIXTURE_RECORDS),
  };

  const stepArbitrary = fc.record({
    deviceIndex: fc.nat(2),
    editName: fc.constantFrom(...Object.keys(EDITS)),
    id: fc.constantFrom('a', fixtureListId),
    number: fc.nat(5),
    elapsedMs: fc.constantFrom(0, 1, 5000),
    // For each device, how many calls of its next round succeed. The three rounds run at once.
    callCounts: fc.array(fc.oneof(fc.constant(0), fc.nat(8), fc.constant(Infinity)), {
      minLength: 3,
      maxLength: 3,
    }),
  });

  test('converge after any order of edits and outages', () =>
    fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), async (steps) => {
        server = createFakeSyncServer();
        const devices = [await createDevice(), await createDevice(), await createDevice(-8000)];
        for (const { deviceIndex, editName, id, number, elapsedMs, callCounts } of steps) {
          time += elapsedMs;
          await EDITS[editName](devices[deviceIndex].database, id, number);
          devices.forEach(({ store }, index) => (store.remainingCallCount = callCounts[index]));
          await Promise.allSettled(devices.map((device) => device.runRound()));
        }

        devices.forEach(({ store }) => (store.remainingCallCount = Infinity));
        await syncInTurn(...devices, ...devices, ...devices);

        const [first, ...others] = await Promise.all(
          devices.map(async ({ database }) => pickSyncedRecords(await getRecords(database))),
        );
        expect(others).toEqual([first, first]);
      }),
      { seed: 1 },
    ));
});
