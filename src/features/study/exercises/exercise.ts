import type { StudyLine } from '@/corpus/study-text';

import type { StudyUnit } from '../session-plan';

export const STUDY_MODES = ['fade', 'fillIn', 'write', 'quiz'] as const;
export type StudyMode = (typeof STUDY_MODES)[number];

/** The length of a fill-in, writing or quiz session, where the text has enough to ask. */
export const QUESTION_COUNT = 10;
export const CHOICE_COUNT = 4;

export interface Choices {
  choices: string[];
  /** One of `choices`. */
  answer: string;
}

export interface FadeStep {
  kind: 'fade';
  unit: StudyUnit;
  percentage: number;
  /** `hiddenIndexes` count Han characters only, so punctuation is never hidden. */
  lines: { line: StudyLine; hiddenIndexes: number[] }[];
}

/** One hidden character of a line. */
export interface Blank {
  unit: StudyUnit;
  line: StudyLine;
  characterIndex: number;
}

export type FillInQuestion = Blank & Choices & { kind: 'fillIn' };
export type WritingQuestion = Blank & { kind: 'write' };

export interface QuizQuestion extends Choices {
  /** `title` asks for the passage of a line, and `lineOfTitle` for the line of a passage. */
  kind: 'nextLine' | 'nextClause' | 'title' | 'lineOfTitle';
  unit: StudyUnit;
  /** The line that is tested. */
  line: StudyLine;
  prompt: string;
}

export type Exercise = FadeStep | FillInQuestion | WritingQuestion | QuizQuestion;

export function getExerciseLines(exercise: Exercise): StudyLine[] {
  return exercise.kind === 'fade' ? exercise.lines.map(({ line }) => line) : [exercise.line];
}
