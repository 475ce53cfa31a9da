import { openTestDatabase } from '../../test/support/test-services';
import { getRecentQueries, MAX_RECENT_QUERY_COUNT, saveRecentQueries } from './recent-queries';

test('a repeated query moves to the top', async () => {
  const database = await openTestDatabase();
  for (const query of ['仁', "o'clock", '仁']) await saveRecentQueries(database, [query]);

  expect(await getRecentQueries(database)).toEqual(['仁', "o'clock"]);
});

test('only the most recent queries are kept', async () => {
  const database = await openTestDatabase();
  const queries = Array.from({ length: MAX_RECENT_QUERY_COUNT + 2 }, (_, index) => `query ${index}`);

  await saveRecentQueries(database, queries);

  expect(await getRecentQueries(database)).toEqual(queries.slice(0, MAX_RECENT_QUERY_COUNT));
});
