import { WHOLE_PASSAGE } from '@/user-data/mastery';

import { groupMasteryRecords } from './mastery-rules';
import { planSession } from './session-plan';

function createRanges(sectionCount, lineCount) {
  return Array.from({ length: sectionCount }, (_, index) => ({
    start: index * lineCount,
    end: (index + 1) * lineCount,
  }));
}

function createRecord(paragraphIndex, level, date = '2027-01-10') {
  return { passageId: 'first', paragraphIndex, level, lastStudied: new Date(`${date}T09:00:00`).getTime() };
}

function planSections(ranges, records = [], scope = {}) {
  const units = planSession(
    { rangesById: new Map([['first', ranges]]), ...scope },
    groupMasteryRecords(records),
  );
  return units.map(({ paragraphIndex }) => paragraphIndex);
}

test('takes a short passage whole', () => {
  expect(planSections(createRanges(5, 2))).toEqual([WHOLE_PASSAGE]);
});

test('takes the chosen section alone', () => {
  expect(planSections(createRanges(5, 2), [], { paragraphIndex: 3 })).toEqual([3]);
});

test('ignores a section that the passage lacks', () => {
  expect(planSections(createRanges(5, 2), [], { paragraphIndex: 99 })).toEqual([WHOLE_PASSAGE]);
});

test('starts a new long passage at its first sections', () => {
  expect(planSections(createRanges(10, 8))).toEqual([0, 1]);
});

test('takes the weakest sections of a long passage', () => {
  const records = [3, 1, 4, 0].map((level, index) => createRecord(index, level));
  expect(planSections(createRanges(4, 10), records)).toEqual([1, 3]);
});

test('returns to a failed section before a new one', () => {
  expect(planSections(createRanges(4, 20), [createRecord(2, 0)])).toEqual([2]);
});

test('a review takes due sections before weaker ones', () => {
  const records = [createRecord(0, 1), createRecord(2, 3, '2027-01-01')];
  expect(planSections(createRanges(4, 10), records, { dueDate: '2027-01-11' })).toEqual([2]);
});

test('limits a scope of hundreds of passages to five', () => {
  const rangesById = new Map(
    Array.from({ length: 819 }, (_, index) => [`passage-${index}`, createRanges(1, 2)]),
  );
  expect(planSession({ rangesById }, new Map())).toHaveLength(5);
});
