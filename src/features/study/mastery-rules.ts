import type { LineRange } from '@/corpus/types';
import { countDaysBetween, formatLocalDate, type LocalDate } from '@/text/local-date';
import { MAX_MASTERY_LEVEL, WHOLE_PASSAGE, type MasteryRecord } from '@/user-data/mastery';

export const PASS_ACCURACY = 0.9;
export const FAIL_ACCURACY = 0.5;

/** The stored records of one passage. */
export interface PassageMastery {
  whole?: MasteryRecord;
  sections: Map<number, MasteryRecord>;
}

/** The result of a session for one section, or for `WHOLE_PASSAGE`. */
export type Score = Pick<MasteryRecord, 'passageId' | 'paragraphIndex' | 'correctCount' | 'totalCount'>;

export function updateMasteryLevel(level: number, accuracy: number): number {
  if (accuracy >= PASS_ACCURACY) return Math.min(level + 1, MAX_MASTERY_LEVEL);
  return accuracy < FAIL_ACCURACY ? Math.max(level - 1, 0) : level;
}

export function groupMasteryRecords(records: readonly MasteryRecord[]): Map<string, PassageMastery> {
  const masteryById = new Map<string, PassageMastery>();
  for (const record of records) {
    const mastery: PassageMastery = masteryById.get(record.passageId) ?? { sections: new Map() };
    if (record.paragraphIndex === WHOLE_PASSAGE) mastery.whole = record;
    else mastery.sections.set(record.paragraphIndex, record);
    masteryById.set(record.passageId, mastery);
  }
  return masteryById;
}

/** Until a passage is first studied by sections, its whole-passage record stands for each of them. */
export function findMasteryRecord(
  mastery: PassageMastery | undefined,
  paragraphIndex: number,
): MasteryRecord | undefined {
  if (paragraphIndex === WHOLE_PASSAGE || !mastery?.sections.size) return mastery?.whole;
  return mastery.sections.get(paragraphIndex);
}

export function getMasteryLevel(mastery: PassageMastery | undefined, paragraphIndex: number): number {
  return findMasteryRecord(mastery, paragraphIndex)?.level ?? 0;
}

/** Returns 1, 2, 4, 8, 16 and 32 for levels 0 to 5. */
function getReviewIntervalDays(level: number): number {
  return 2 ** level;
}

export function isRecordDue({ level, lastStudied }: MasteryRecord, today: LocalDate): boolean {
  return countDaysBetween(formatLocalDate(lastStudied), today) >= getReviewIntervalDays(level);
}

/** A passage that is studied by sections is due while any of them is. */
export function isPassageDue({ whole, sections }: PassageMastery, today: LocalDate): boolean {
  const records = sections.size > 0 ? [...sections.values()] : [whole];
  return records.some((record) => record && isRecordDue(record, today));
}

export function listDuePassageIds(
  masteryById: ReadonlyMap<string, PassageMastery>,
  today: LocalDate,
): string[] {
  return [...masteryById]
    .filter(([, mastery]) => isPassageDue(mastery, today))
    .map(([passageId]) => passageId);
}

function scoreRecord(previousLevel: number, score: Score, timestamp: number): MasteryRecord {
  const level = updateMasteryLevel(previousLevel, score.correctCount / score.totalCount);
  return { ...score, level, lastStudied: timestamp };
}

/** A session on the whole passage also tests each section, and passing it leaves none below the whole. */
function applyWholeScore(
  mastery: PassageMastery | undefined,
  ranges: readonly LineRange[],
  score: Score,
  timestamp: number,
): MasteryRecord[] {
  const whole = scoreRecord(getMasteryLevel(mastery, WHOLE_PASSAGE), score, timestamp);
  if (!mastery?.sections.size) return [whole];
  const minLevel = score.correctCount / score.totalCount >= PASS_ACCURACY ? whole.level : 0;
  const sections = ranges.map((_, paragraphIndex) => {
    const section = scoreRecord(
      getMasteryLevel(mastery, paragraphIndex),
      { ...score, paragraphIndex },
      timestamp,
    );
    return { ...section, level: Math.max(section.level, minLevel) };
  });
  return [...sections, whole];
}

/**
 * The whole passage gets the mean level of its lines, rounded down, with unstudied sections at 0.
 * It is therefore "Mastered" only when every section is.
 */
function applySectionScores(
  mastery: PassageMastery | undefined,
  ranges: readonly LineRange[],
  scores: readonly [Score, ...Score[]],
  timestamp: number,
): MasteryRecord[] {
  const sections = new Map(mastery?.sections);
  const inherited = sections.size === 0 ? mastery?.whole : undefined;
  if (inherited && inherited.level > 0) {
    ranges.forEach((_, paragraphIndex) => sections.set(paragraphIndex, { ...inherited, paragraphIndex }));
  }
  for (const score of scores) {
    sections.set(
      score.paragraphIndex,
      scoreRecord(getMasteryLevel(mastery, score.paragraphIndex), score, timestamp),
    );
  }

  const lineLevels = ranges.flatMap(({ start, end }, index) =>
    Array<number>(end - start).fill(sections.get(index)?.level ?? 0),
  );
  const whole = {
    passageId: scores[0].passageId,
    paragraphIndex: WHOLE_PASSAGE,
    level: Math.floor(sumValues(lineLevels) / lineLevels.length),
    lastStudied: timestamp,
    correctCount: sumValues(scores.map((score) => score.correctCount)),
    totalCount: sumValues(scores.map((score) => score.totalCount)),
  };
  const changedSections = [...sections.values()].filter(
    (record) => record !== mastery?.sections.get(record.paragraphIndex),
  );
  return [...changedSections, whole];
}

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the records that a finished session changes. `rangesById` has each passage's paragraphs. */
export function applyScores(
  records: readonly MasteryRecord[],
  rangesById: ReadonlyMap<string, readonly LineRange[]>,
  scores: readonly Score[],
  timestamp: number,
): MasteryRecord[] {
  const masteryById = groupMasteryRecords(records);
  return [...rangesById].flatMap(([passageId, ranges]) => {
    const [firstScore, ...otherScores] = scores.filter((score) => score.passageId === passageId);
    if (!firstScore) return [];
    const mastery = masteryById.get(passageId);
    return firstScore.paragraphIndex === WHOLE_PASSAGE
      ? applyWholeScore(mastery, ranges, firstScore, timestamp)
      : applySectionScores(mastery, ranges, [firstScore, ...otherScores], timestamp);
  });
}
