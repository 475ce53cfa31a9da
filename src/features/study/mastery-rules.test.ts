import fc from 'fast-check';

import { WHOLE_PASSAGE } from '@/user-data/mastery';

import {
  applyScores,
  groupMasteryRecords,
  isRecordDue,
  listDuePassageIds,
  updateMasteryLevel,
} from './mastery-rules';

const PASSAGE_ID = 'zuo-001';
const STUDY_TIME = new Date('2027-01-01T23:30:00').getTime();
/** Sections of 10, 10 and 20 lines. */
const RANGES = [
  { start: 0, end: 10 },
  { start: 10, end: 20 },
  { start: 20, end: 40 },
];

function createRecord(paragraphIndex, level, lastStudied = STUDY_TIME) {
  return { passageId: PASSAGE_ID, paragraphIndex, level, lastStudied, correctCount: 9, totalCount: 10 };
}

/** Returns all records after a session that scores `correctCount` of 10 on `paragraphIndex`. */
function applySession(records, paragraphIndex, correctCount) {
  const score = { passageId: PASSAGE_ID, paragraphIndex, correctCount, totalCount: 10 };
  const changes = applyScores(records, new Map([[PASSAGE_ID, RANGES]]), [score], STUDY_TIME);
  return [...new Map([...records, ...changes].map((record) => [record.paragraphIndex, record])).values()];
}

function getLevels(records) {
  const { whole, sections } = groupMasteryRecords(records).get(PASSAGE_ID);
  return { whole: whole.level, sections: RANGES.map((_, index) => sections.get(index)?.level) };
}

test.each([
  [2, 0.9, 3],
  [2, 0.89, 2],
  [2, 0.5, 2],
  [2, 0.49, 1],
  [5, 1, 5],
  [0, 0, 0],
])('level %d at accuracy %d becomes level %d', (level, accuracy, expectedLevel) => {
  expect(updateMasteryLevel(level, accuracy)).toBe(expectedLevel);
});

test.each([
  [0, '2027-01-01', '2027-01-02'],
  [1, '2027-01-02', '2027-01-03'],
  [2, '2027-01-04', '2027-01-05'],
  [3, '2027-01-08', '2027-01-09'],
  [4, '2027-01-16', '2027-01-17'],
  [5, '2027-02-01', '2027-02-02'],
])('level %d is not due on %s and is due on %s', (level, dayBefore, dueDay) => {
  const record = createRecord(WHOLE_PASSAGE, level);
  expect([isRecordDue(record, dayBefore), isRecordDue(record, dueDay)]).toEqual([false, true]);
});

test('a passage is due while one of its sections is', () => {
  const today = new Date('2027-01-10T09:00:00').getTime();
  const records = [createRecord(WHOLE_PASSAGE, 1, today), createRecord(0, 3, today), createRecord(1, 1)];
  expect(listDuePassageIds(groupMasteryRecords(records), '2027-01-10')).toEqual([PASSAGE_ID]);
});

test('mastering one section does not master the passage', () => {
  expect(getLevels(applySession([createRecord(0, 4)], 0, 10))).toEqual({
    whole: 1,
    sections: [5, undefined, undefined],
  });
});

test('mastering the last section masters the passage', () => {
  const records = [createRecord(0, 5), createRecord(1, 5), createRecord(2, 4)];
  expect(getLevels(applySession(records, 2, 10)).whole).toBe(5);
});

test('the first session on a section keeps the level that the whole passage had', () => {
  expect(getLevels(applySession([createRecord(WHOLE_PASSAGE, 3)], 0, 10))).toEqual({
    whole: 3,
    sections: [4, 3, 3],
  });
});

test('passing the whole passage leaves no section below it', () => {
  const records = [createRecord(0, 5), createRecord(WHOLE_PASSAGE, 1)];
  expect(getLevels(applySession(records, WHOLE_PASSAGE, 10))).toEqual({ whole: 2, sections: [5, 2, 2] });
});

test('after any sessions, a passage is mastered only if every section record is', () => {
  const session = fc.tuple(fc.integer({ min: WHOLE_PASSAGE, max: 2 }), fc.constantFrom(10, 10, 10, 7, 2));
  fc.assert(
    fc.property(fc.array(session, { minLength: 1, maxLength: 40, size: 'max' }), (sessions) => {
      const records = sessions.reduce(
        (current, [index, correctCount]) => applySession(current, index, correctCount),
        [],
      );
      return getLevels(records).whole < 5 || records.every(({ level }) => level === 5);
    }),
    { seed: 7, numRuns: 500 },
  );
});
