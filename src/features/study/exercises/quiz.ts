import type { StudyLine } from '@/corpus/study-text';
import { groupCellsByClause, splitLineCells } from '@/text/line-cells';

import { CHOICE_COUNT, QUESTION_COUNT, type Choices, type QuizQuestion } from './exercise';
import { interleaveLists, shuffleItems, type Random } from './random';
import type { PassageText, UnitMaterial } from './study-material';

const PUNCTUATION = /[，。！？；：、「」『』《》—…]/g;
/** Quotations span lines, so one line's marks are unbalanced and would hint at its position. */
const QUOTATION_MARKS = /[「」『』]/g;
/** A choice that differs from the answer by more characters than this can be ruled out by its length. */
const MAX_LENGTH_DIFFERENCE = 3;
/** A shorter line is often a formula, such as a date, that identifies no passage. */
const MIN_DISTINCTIVE_LENGTH = 6;
const MAX_TITLE_QUESTION_COUNT = 3;

/** A line, a clause or a title. Two phrases with the same `key` are the same words. */
interface Phrase {
  text: string;
  key: string;
}

type LinePhrase = Phrase & { line: StudyLine };
/** Defers the search for wrong choices, since a quiz takes only a few of the possible questions. */
type QuestionFactory = () => QuizQuestion | null;

function createLinePhrase(line: StudyLine): LinePhrase {
  return {
    line,
    text: line.text.replace(QUOTATION_MARKS, ''),
    key: line.simplifiedText.replace(PUNCTUATION, ''),
  };
}

function splitClauses(text: string): string[] {
  return groupCellsByClause(splitLineCells(text)).map((cells) =>
    cells.map((cell) => cell.character).join(''),
  );
}

function createClausePhrases(line: StudyLine): LinePhrase[] {
  const keys = splitClauses(line.simplifiedText);
  return splitClauses(line.text).map((text, index) => ({ line, text, key: keys[index] ?? text }));
}

function joinLineKeys({ lines }: PassageText): string {
  return lines
    .map((line) => line.simplifiedText)
    .join('')
    .replace(PUNCTUATION, '');
}

/** Takes the first distinct `candidates` as wrong choices. Returns null where there are too few. */
function createChoices(answer: Phrase, candidates: readonly Phrase[], random: Random): Choices | null {
  const chosen = [answer];
  for (const candidate of candidates) {
    if (chosen.every(({ key }) => key !== candidate.key)) chosen.push(candidate);
    if (chosen.length === CHOICE_COUNT) {
      return { answer: answer.text, choices: shuffleItems(chosen, random).map(({ text }) => text) };
    }
  }
  return null;
}

/** Returns the phrases of `groups` in random order within each group, those as long as `answer` first. */
function rankCandidates(answer: Phrase, groups: readonly Phrase[][], random: Random): Phrase[] {
  const phrases = groups.flatMap((group) => shuffleItems(group, random));
  const hasSimilarLength = ({ key }: Phrase) =>
    Math.abs(key.length - answer.key.length) <= MAX_LENGTH_DIFFERENCE;
  return [...phrases.filter(hasSimilarLength), ...phrases];
}

function listNextPhraseQuestions(
  kind: 'nextLine' | 'nextClause',
  material: UnitMaterial,
  random: Random,
): QuestionFactory[] {
  const { unit, unitLines, lines, neighbors } = material;
  const createPhrases = (passageLines: StudyLine[]) =>
    kind === 'nextLine' ? passageLines.map(createLinePhrase) : passageLines.flatMap(createClausePhrases);
  const phrases = createPhrases(lines);

  const factories = phrases.flatMap((answer, index) => {
    const prompt = phrases[index - 1];
    if (!prompt || !unitLines.includes(answer.line)) return [];
    if (kind === 'nextClause' && prompt.line !== answer.line) return [];
    return () => {
      const neighborPhrases = createPhrases(
        neighbors.slice(0, CHOICE_COUNT).flatMap((neighbor) => neighbor.lines),
      );
      // Whatever follows the same words elsewhere, as after a refrain, would be a second right answer.
      const rightKeys = [phrases, neighborPhrases].flatMap((sequence) =>
        sequence
          .filter((_, otherIndex) => sequence[otherIndex - 1]?.key === prompt.key)
          .map(({ key }) => key),
      );
      const candidates = rankCandidates(answer, [phrases, neighborPhrases], random).filter(
        ({ key }) => key !== prompt.key && !rightKeys.includes(key),
      );
      const choices = createChoices(answer, candidates, random);
      return choices && { kind, unit, line: answer.line, prompt: prompt.text, ...choices };
    };
  });
  return shuffleItems(factories, random);
}

function createTitleQuestion(
  { unit, passage, neighbors }: UnitMaterial,
  phrase: LinePhrase,
  random: Random,
): QuizQuestion | null {
  const createTitlePhrase = (title: string) => ({ text: title, key: title });
  const candidates = shuffleItems(neighbors, random)
    .filter((neighbor) => !joinLineKeys(neighbor).includes(phrase.key))
    .map((neighbor) => createTitlePhrase(neighbor.passage.title.zh));
  const choices = createChoices(createTitlePhrase(passage.title.zh), candidates, random);
  return choices && { kind: 'title', unit, line: phrase.line, prompt: phrase.text, ...choices };
}

function createLineOfTitleQuestion(
  material: UnitMaterial,
  phrase: LinePhrase,
  random: Random,
): QuizQuestion | null {
  const { unit, passage, neighbors, namesakes } = material;
  const titleText = namesakes.map(joinLineKeys).join();
  const neighborPhrases = neighbors.flatMap((neighbor) => neighbor.lines.map(createLinePhrase));
  const candidates = rankCandidates(phrase, [neighborPhrases], random).filter(
    ({ key }) => !titleText.includes(key),
  );
  const choices = createChoices(phrase, candidates, random);
  return choices && { kind: 'lineOfTitle', unit, line: phrase.line, prompt: passage.title.zh, ...choices };
}

/** Lists the unit's questions in the order in which a quiz should take them. */
function listUnitQuestions(material: UnitMaterial, asksForTitle: boolean, random: Random): QuestionFactory[] {
  const isDistinctive = ({ key }: Phrase) => Number(key.length >= MIN_DISTINCTIVE_LENGTH);
  const phrases = shuffleItems(material.unitLines.map(createLinePhrase), random).sort(
    (first, second) => isDistinctive(second) - isDistinctive(first),
  );
  const titleQuestions = phrases
    .slice(0, MAX_TITLE_QUESTION_COUNT)
    .map(
      (phrase, index) => () =>
        (asksForTitle && index === 0 ? createTitleQuestion : createLineOfTitleQuestion)(
          material,
          phrase,
          random,
        ),
    );
  const nextQuestions = listNextPhraseQuestions('nextLine', material, random);
  // A short passage has too few lines for a whole quiz, and is also asked clause by clause.
  if (nextQuestions.length < QUESTION_COUNT) {
    nextQuestions.push(...listNextPhraseQuestions('nextClause', material, random));
  }
  return interleaveLists([nextQuestions, titleQuestions]);
}

export function createQuiz(materials: readonly UnitMaterial[], random: Random): QuizQuestion[] {
  const factories = interleaveLists(
    materials.map((material) => {
      // Asking twice for the same title would give the second answer away.
      const asksForTitle = material === materials.find(({ passage }) => passage === material.passage);
      return listUnitQuestions(material, asksForTitle, random);
    }),
  );
  const questions: QuizQuestion[] = [];
  for (const createQuestion of factories) {
    if (questions.length === QUESTION_COUNT) break;
    const question = createQuestion();
    if (!question) continue;
    const isRepeated = questions.some(
      ({ unit, prompt, answer }) =>
        unit === question.unit && prompt === question.prompt && answer === question.answer,
    );
    if (!isRepeated) questions.push(question);
  }
  return shuffleItems(questions, random);
}
