import { selectBlanks } from './blanks';
import type { Exercise, StudyMode } from './exercise';
import { createFadeSteps } from './fade';
import { createFillInQuestions } from './fill-in';
import { createQuiz } from './quiz';
import type { Random } from './random';
import type { UnitMaterial } from './study-material';

/** Returns a session's exercises. Every unit gets at least one. */
export function createExercises(
  mode: StudyMode,
  materials: readonly UnitMaterial[],
  random: Random,
): Exercise[] {
  switch (mode) {
    case 'fade':
      return materials.flatMap((material) => createFadeSteps(material, random));
    case 'fillIn':
      return selectBlanks(materials, random).flatMap(({ material, blanks }) =>
        createFillInQuestions(material, blanks, random),
      );
    case 'write':
      return selectBlanks(materials, random).flatMap(({ blanks }) =>
        blanks.map((blank) => ({ ...blank, kind: 'write' })),
      );
    case 'quiz':
      return createQuiz(materials, random);
  }
}
