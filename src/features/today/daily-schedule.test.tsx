import { addLocalDays } from '@/text/local-date';

import { openSampleCorpus } from '../../../test/support/sample-corpus';
import { selectDailyPassage } from './daily-passage';
import { getDailySchedule } from './daily-schedule';

const ALL_ON = { todayFestival: true, todaySolar: true, todaySeason: true, dailyClassic: null };
const ALL_OFF = { todayFestival: false, todaySolar: false, todaySeason: false, dailyClassic: null };

async function getPick(date, options) {
  return (await getDailySchedule(openSampleCorpus(), options, date, 1))[0];
}

test('White Dew picks 蒹葭', async () => {
  expect(await getPick('2027-09-08', ALL_ON)).toMatchObject({
    passageId: 'shijing-129',
    hint: { occasionId: 'white-dew' },
  });
});

test.each(['2026-10-23', '2027-10-23', '2028-10-23'])(
  'Frost’s Descent on %s picks its most fitting passage',
  async (date) => {
    expect((await getPick(date, ALL_ON)).passageId).toBe('shijing-129');
  },
);

test('a festival outranks a solar term', async () => {
  // In 2038 the Spring Festival and the Start of Spring both fall on 4 February.
  expect((await getPick('2038-02-04', ALL_ON)).hint.occasionId).toBe('spring-festival');
});

test('a disabled festival leaves the day to its solar term', async () => {
  expect((await getPick('2038-02-04', { ...ALL_ON, todayFestival: false })).hint.occasionId).toBe(
    'start-of-spring',
  );
});

test('an ordinary day falls to the season under way', async () => {
  expect((await getPick('2027-01-11', ALL_ON)).hint.occasionId).toBe('winter');
});

test('a hint with no passage in the allowed classic is skipped', async () => {
  const pick = await getPick('2027-09-08', { ...ALL_ON, todaySeason: false, dailyClassic: 'liji' });
  expect(pick).toMatchObject({ passageId: expect.stringMatching(/^liji-/), hint: null });
});

test('with the calendar options off the date alone decides', async () => {
  expect((await getPick('2027-09-08', ALL_OFF)).hint).toBeNull();
});

test('a day has the same pick alone and inside a longer schedule', async () => {
  const schedule = await getDailySchedule(openSampleCorpus(), ALL_ON, '2027-01-11', 90);
  expect(await Promise.all(schedule.map(({ date }) => getPick(date, ALL_ON)))).toEqual(schedule);
});

describe('the date hash over 819 passages and 20 years', () => {
  const pool = Array.from({ length: 819 }, (_, index) => String(index));
  const indexes = Array.from({ length: 7300 }, (_, dayIndex) =>
    Number(selectDailyPassage(addLocalDays('2027-01-01', dayIndex), ALL_OFF, pool, []).passageId),
  );

  test('reaches nearly every passage', () => {
    expect(new Set(indexes).size).toBeGreaterThan(810);
  });

  test('puts neighbours on consecutive days no more often than chance', () => {
    const neighborCount = indexes
      .slice(1)
      .filter((index, dayIndex) => Math.abs(index - indexes[dayIndex]) <= 1).length;
    expect(neighborCount / indexes.length).toBeLessThan(0.006);
  });
});
