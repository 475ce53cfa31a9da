import type { LineRange } from '@/corpus/types';
import type { LocalDate } from '@/text/local-date';
import { WHOLE_PASSAGE } from '@/user-data/mastery';

import { findMasteryRecord, isPassageDue, isRecordDue, type PassageMastery } from './mastery-rules';

/** A longer passage is studied by sections. */
export const MAX_WHOLE_PASSAGE_LINE_COUNT = 24;
/** A session takes further units while it stays within both limits. */
const MAX_SESSION_LINE_COUNT = 20;
const MAX_UNIT_COUNT = 5;

/** What one mastery record covers: a short passage, or one section. */
export interface StudyUnit {
  passageId: string;
  /** A paragraph, or `WHOLE_PASSAGE`. */
  paragraphIndex: number;
  range: LineRange;
}

export interface StudyScope {
  /** The paragraph ranges of each passage, in the scope's order. */
  rangesById: ReadonlyMap<string, readonly LineRange[]>;
  /** Limits a scope of one passage to this paragraph. */
  paragraphIndex?: number;
  /** Takes only what is due on this date, as long as anything is. */
  dueDate?: LocalDate;
}

export function countUnitLines(units: readonly StudyUnit[]): number {
  return units.reduce((count, { range }) => count + range.end - range.start, 0);
}

function listUnits(
  passageId: string,
  ranges: readonly LineRange[],
  chosenIndex: number | undefined,
): StudyUnit[] {
  const lineCount = ranges.at(-1)?.end ?? 0;
  const whole = { passageId, paragraphIndex: WHOLE_PASSAGE, range: { start: 0, end: lineCount } };
  if (ranges.length === 1) return [whole];
  const sections = ranges.map((range, paragraphIndex) => ({ passageId, paragraphIndex, range }));
  const chosenSection = sections.find((section) => section.paragraphIndex === chosenIndex);
  if (chosenSection) return [chosenSection];
  return lineCount <= MAX_WHOLE_PASSAGE_LINE_COUNT ? [whole] : sections;
}

/** Chooses a few minutes' worth of the scope, the weakest units first, and returns them in reading order. */
export function planSession(
  scope: StudyScope,
  masteryById: ReadonlyMap<string, PassageMastery>,
): StudyUnit[] {
  const { rangesById, paragraphIndex, dueDate } = scope;
  const units = [...rangesById].flatMap(([passageId, ranges]) =>
    listUnits(passageId, ranges, paragraphIndex),
  );
  const findRecord = (unit: StudyUnit) =>
    findMasteryRecord(masteryById.get(unit.passageId), unit.paragraphIndex);

  function isUnitDue(unit: StudyUnit): boolean {
    const mastery = masteryById.get(unit.passageId);
    const record = findRecord(unit);
    if (!dueDate || !mastery || !record) return false;
    return unit.paragraphIndex === WHOLE_PASSAGE
      ? isPassageDue(mastery, dueDate)
      : isRecordDue(record, dueDate);
  }

  // At equal levels, what has been started comes before what is new, and the least recent first.
  const dueUnits = units.filter(isUnitDue);
  const candidates = (dueUnits.length > 0 ? dueUnits : units)
    .map((unit, order) => ({
      unit,
      order,
      level: 0,
      lastStudied: Number.MAX_SAFE_INTEGER,
      ...findRecord(unit),
    }))
    .sort(
      (first, second) =>
        first.level - second.level || first.lastStudied - second.lastStudied || first.order - second.order,
    );

  const chosenUnits: StudyUnit[] = [];
  for (const { unit } of candidates.slice(0, MAX_UNIT_COUNT)) {
    if (chosenUnits.length > 0 && countUnitLines([...chosenUnits, unit]) > MAX_SESSION_LINE_COUNT) break;
    chosenUnits.push(unit);
  }
  return units.filter((unit) => chosenUnits.includes(unit));
}
