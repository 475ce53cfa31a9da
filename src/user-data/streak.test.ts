import { openTestDatabase } from '../../test/support/test-services';
import { advanceStreak, getActiveStreakCount, getStreak, recordStudyDay } from './streak';

const STREAK = { current: 5, best: 7, lastDay: '2027-01-12' };

test.each([
  ['the next day adds one', '2027-01-13', { current: 6, best: 7, lastDay: '2027-01-13' }],
  ['the same day changes nothing', '2027-01-12', STREAK],
  ['one day earlier, after westward travel, changes nothing', '2027-01-11', STREAK],
  [
    'a missed day resets the count and keeps the best',
    '2027-01-14',
    { current: 1, best: 7, lastDay: '2027-01-14' },
  ],
  ['two days earlier resets the count', '2027-01-10', { current: 1, best: 7, lastDay: '2027-01-10' }],
])('%s', (_, today, expectedStreak) => {
  expect(advanceStreak(STREAK, today)).toEqual(expectedStreak);
});

test('passing the best raises it', () => {
  expect(advanceStreak({ ...STREAK, current: 7 }, '2027-01-13').best).toBe(8);
});

test('a streak runs across the change to daylight saving in Berlin', async () => {
  let now;
  const database = await openTestDatabase({ now: () => now ?? new Date(0) });
  for (const time of [
    '2027-03-27T23:30:00+01:00',
    '2027-03-28T00:10:00+01:00',
    '2027-03-29T00:05:00+02:00',
  ]) {
    now = new Date(time);
    await recordStudyDay(database);
  }
  expect((await getStreak(database)).current).toBe(3);
});

test.each([
  ['2027-01-13', 5],
  ['2027-01-14', 0],
])('on %s the displayed count is %i', (today, expectedCount) => {
  expect(getActiveStreakCount(STREAK, today)).toBe(expectedCount);
});
