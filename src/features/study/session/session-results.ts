import type { StudyLine } from '@/corpus/study-text';
import { updateMasteryRecords, WHOLE_PASSAGE } from '@/user-data/mastery';
import { recordStudyDay } from '@/user-data/streak';
import type { UserDatabase } from '@/user-data/user-database';

import type { Exercise, StudyMode } from '../exercises/exercise';
import type { UnitMaterial } from '../exercises/study-material';
import { applyScores, getMasteryLevel, groupMasteryRecords, type Score } from '../mastery-rules';
import type { StudyScope } from '../session-plan';

export interface Session {
  mode: StudyMode;
  materials: UnitMaterial[];
  exercises: Exercise[];
  /** A retry of missed exercises, which does not count toward mastery. */
  isRetry: boolean;
}

export interface Answer {
  exercise: Exercise;
  /** Empty for a right answer. */
  missedLines: StudyLine[];
}

export interface LevelChange {
  passageId: string;
  paragraphIndex: number;
  previousLevel: number;
  level: number;
}

export function isCorrectAnswer(answer: Answer): boolean {
  return answer.missedLines.length === 0;
}

function scoreUnits(answers: readonly Answer[]): Score[] {
  const units = new Set(answers.map(({ exercise }) => exercise.unit));
  return [...units].map((unit) => {
    const unitAnswers = answers.filter(({ exercise }) => exercise.unit === unit);
    return {
      passageId: unit.passageId,
      paragraphIndex: unit.paragraphIndex,
      correctCount: unitAnswers.filter(isCorrectAnswer).length,
      totalCount: unitAnswers.length,
    };
  });
}

/** Stores a finished session. Returns the levels of what was studied, and of each passage as a whole. */
export async function saveSession(
  database: UserDatabase,
  rangesById: StudyScope['rangesById'],
  answers: readonly Answer[],
): Promise<LevelChange[]> {
  // The streak goes first: it can be recorded twice, so a failed save is safe to repeat.
  await recordStudyDay(database);
  const scores = scoreUnits(answers);
  const { previousRecords, changedRecords } = await updateMasteryRecords(database, (records, timestamp) =>
    applyScores(records, rangesById, scores, timestamp),
  );
  const previousMasteryById = groupMasteryRecords(previousRecords);
  return changedRecords
    .filter(
      ({ passageId, paragraphIndex }) =>
        paragraphIndex === WHOLE_PASSAGE ||
        scores.some((score) => score.passageId === passageId && score.paragraphIndex === paragraphIndex),
    )
    .map(({ passageId, paragraphIndex, level }) => ({
      passageId,
      paragraphIndex,
      level,
      previousLevel: getMasteryLevel(previousMasteryById.get(passageId), paragraphIndex),
    }));
}
