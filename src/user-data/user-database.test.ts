import { openTestDatabase } from '../../test/support/test-services';
import { getFavoriteIds, setFavorite } from './favorites';
import { addListItem, createList, deleteList, getListIdsContaining } from './lists';
import { getSettings } from './settings';

test('a failed write leaves nothing behind and does not roll back an overlapping one', async () => {
  const database = await openTestDatabase();
  const failingWrite = database.write(['favorite'], async (sql) => {
    await sql.runAsync("INSERT INTO favorite VALUES ('zuo-001', 0, 0)", []);
    throw new Error('interrupted');
  });

  await Promise.allSettled([failingWrite, setFavorite(database, 'zuo-002', true)]);

  expect(await getFavoriteIds(database)).toEqual(['zuo-002']);
});

test('an item cannot join a list that does not exist', async () => {
  await expect(addListItem(await openTestDatabase(), 'none', 'zuo-001')).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_FOREIGNKEY',
  });
});

test('deleting a list deletes its items', async () => {
  const database = await openTestDatabase();
  await createList(database, { id: 'list', name: 'List', passageIds: ['zuo-001'] });
  await deleteList(database, 'list');
  expect(await getListIdsContaining(database, 'zuo-001')).toEqual([]);
});

test.each([
  ['fontScale', '9'],
  ['constructor', '1'],
])('the stored setting %s=%s is ignored', async (key, value) => {
  const database = await openTestDatabase();
  const defaultSettings = await getSettings(database);
  await database.write(['setting'], (sql) =>
    sql.runAsync('INSERT INTO setting VALUES (?, ?, 0)', [key, value]),
  );
  expect(await getSettings(database)).toEqual(defaultSettings);
});
