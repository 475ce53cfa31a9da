import { listOccasionDates } from './calendar';

function listTermDates(solarTerm: string, dayOffset = 0) {
  return listOccasionDates({ kind: 'solarTerm', date: { solarTerm, dayOffset } });
}

function listFestivalDates(lunarMonth: number, lunarDay: number, dayOffset = 0) {
  return listOccasionDates({ kind: 'festival', date: { lunarMonth, lunarDay, dayOffset } });
}

function selectYear(dates: string[], date: string): string[] {
  return dates.filter((candidate) => candidate.startsWith(date.slice(0, 4)));
}

test.each([
  ['立春', '2021-02-03'],
  ['清明', '2024-04-04'],
  ['白露', '2025-09-07'],
  ['冬至', '2021-12-21'],
  ['冬至', '2023-12-22'],
])('puts %s on %s', (solarTerm, expectedDate) => {
  expect(selectYear(listTermDates(solarTerm), expectedDate)).toEqual([expectedDate]);
});

test.each([
  ['after the leap fourth month', 5, 5, '2020-06-25'],
  ['in the regular second month, not the leap one', 2, 2, '2023-02-21'],
  ['after the leap sixth month', 8, 15, '2025-10-06'],
  ['in the regular fifth month, not the leap one', 5, 5, '2028-05-28'],
  ['after the leap eleventh month of 2033', 1, 1, '2034-02-19'],
  ['of the lunar year before the first year', 12, 8, '2020-01-02'],
])('dates a festival %s', (_, lunarMonth, lunarDay, expectedDate) => {
  expect(selectYear(listFestivalDates(lunarMonth, lunarDay), expectedDate)).toEqual([expectedDate]);
});

test('puts the eve of the new year on the last day of a short month', () => {
  expect(listFestivalDates(1, 1, -1)).toContain('2025-01-28');
});

test.each(['小寒', '冬至'])('lists %s once in each year from 2020 through 2100', (solarTerm) => {
  const years = listTermDates(solarTerm).map((date) => Number(date.slice(0, 4)));
  expect(years).toEqual(Array.from({ length: 81 }, (_, offset) => 2020 + offset));
});

test('starts a season before the first year', () => {
  expect(listOccasionDates({ kind: 'season', date: { solarTerm: '立冬', dayOffset: 0 } })[0]).toBe(
    '2019-11-08',
  );
});

test('rejects an unknown solar term', () => {
  expect(() => listTermDates('驚蟄')).toThrow('unknown solarTerm');
});
