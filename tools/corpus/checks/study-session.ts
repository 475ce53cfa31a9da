import {
  CHOICE_COUNT,
  getExerciseLines,
  QUESTION_COUNT,
  type Exercise,
  type FadeStep,
  type FillInQuestion,
  type QuizQuestion,
} from '../../../src/features/study/exercises/exercise';
import type { UnitMaterial } from '../../../src/features/study/exercises/study-material';
import { getHanCharacters } from '../../../src/text/han';
import type { Report } from '../findings';

/** The text of the passages with each title, without punctuation. */
export type TextsByTitle = ReadonlyMap<string, readonly string[]>;

export function removePunctuation(text: string): string {
  return getHanCharacters(text).join('');
}

function checkFadeStep(step: FadeStep, previous: Exercise | undefined, report: Report): void {
  const previousLines = step.percentage > 25 && previous?.kind === 'fade' ? previous.lines : [];
  step.lines.forEach(({ line, hiddenIndexes }, index) => {
    const hiddenPercentage = (100 * new Set(hiddenIndexes).size) / getHanCharacters(line.text).length;
    if (hiddenPercentage < step.percentage)
      report(`percentage=${step.percentage} hides too little of "${line.text}"`);
    if (previousLines[index]?.hiddenIndexes.some((hiddenIndex) => !hiddenIndexes.includes(hiddenIndex))) {
      report(`percentage=${step.percentage} shows a character of "${line.text}" that was hidden`);
    }
  });
}

function listRightFillInChoices(
  { line, characterIndex, choices }: FillInQuestion,
  material: UnitMaterial,
): string[] {
  const lineTexts = material.lines.map(({ text }) => removePunctuation(text));
  return choices.filter((choice) => {
    const characters = getHanCharacters(line.text);
    characters[characterIndex] = choice;
    return lineTexts.includes(characters.join(''));
  });
}

function listRightQuizChoices(
  { kind, prompt, choices }: QuizQuestion,
  material: UnitMaterial,
  textsByTitle: TextsByTitle,
): string[] {
  const isInPassage = (title: string, text: string) =>
    textsByTitle.get(title)?.some((passageText) => passageText.includes(removePunctuation(text)));
  if (kind === 'title') return choices.filter((title) => isInPassage(title, prompt));
  if (kind === 'lineOfTitle') return choices.filter((text) => isInPassage(prompt, text));

  const phrases = material.lines
    .flatMap(({ text }) => (kind === 'nextLine' ? text : text.split(/[，。！？；：、」』》—…]/)))
    .map(removePunctuation)
    .filter((phrase) => phrase !== '');
  const nextPhrases = phrases.filter((_, index) => phrases[index - 1] === removePunctuation(prompt));
  return choices.filter((choice) => nextPhrases.includes(removePunctuation(choice)));
}

function checkChoices(
  question: FillInQuestion | QuizQuestion,
  material: UnitMaterial,
  textsByTitle: TextsByTitle,
  report: Report,
): void {
  const { kind, line, choices, answer } = question;
  const description = `${kind} question on "${line.text}" with choices=${choices.join('/')}`;
  const rightChoices =
    question.kind === 'fillIn'
      ? listRightFillInChoices(question, material)
      : listRightQuizChoices(question, material, textsByTitle);
  if (new Set(choices.map(removePunctuation)).size !== CHOICE_COUNT)
    report(`${description} needs ${CHOICE_COUNT} distinct choices`);
  if (rightChoices.join('/') !== answer)
    report(`${description} has right choices=${rightChoices.join('/')}; expected ${answer}`);
}

/** Reports each rule that a generated session breaks. It judges from the text, not with the generators' code. */
export function checkSession(
  exercises: readonly Exercise[],
  materials: readonly UnitMaterial[],
  textsByTitle: TextsByTitle,
  report: Report,
): void {
  const questionCount = exercises.filter(({ kind }) => kind !== 'fade').length;
  if (questionCount > QUESTION_COUNT) report(`questionCount=${questionCount} exceeds ${QUESTION_COUNT}`);

  for (const material of materials) {
    const unitExercises = exercises.filter(({ unit }) => unit === material.unit);
    if (unitExercises.length === 0) report(`paragraphIndex=${material.unit.paragraphIndex} has no exercise`);
    unitExercises.forEach((exercise, index) => {
      if (!getExerciseLines(exercise).every((line) => material.unitLines.includes(line))) {
        report(
          `${exercise.kind} exercise tests a line outside paragraphIndex=${material.unit.paragraphIndex}`,
        );
      }
      if (exercise.kind === 'fade') checkFadeStep(exercise, unitExercises[index - 1], report);
      else if (exercise.kind !== 'write') checkChoices(exercise, material, textsByTitle, report);
      else if (!getHanCharacters(exercise.line.text)[exercise.characterIndex]) {
        report(`characterIndex=${exercise.characterIndex} is outside "${exercise.line.text}"`);
      }
    });
  }
}
