import type { StudyLine } from '@/corpus/study-text';
import { getHanCharacters } from '@/text/han';

import { findCharacterForms } from './character-forms';
import { CHOICE_COUNT, type Blank, type FillInQuestion } from './exercise';
import { interleaveLists, shuffleItems, type Random } from './random';
import type { UnitMaterial } from './study-material';

const MAX_NEIGHBOR_LINE_COUNT = 300;
const NEARBY_LINE_COUNT = 12;
const TONE_MARKS = /[\u0300\u0301\u0304\u030c]/g;

/** One occurrence of a character. */
interface Token {
  character: string;
  traditional: string;
  simplified: string;
  /** The syllable without its tone. */
  sound: string;
  previous?: string;
  next?: string;
}

/** The sections of one passage share their lines, which are tokenized once. */
const tokensByLine = new WeakMap<StudyLine, Token[]>();

function getTokens(line: StudyLine): Token[] {
  const cachedTokens = tokensByLine.get(line);
  if (cachedTokens) return cachedTokens;
  const traditional = getHanCharacters(line.traditionalText);
  const simplified = getHanCharacters(line.simplifiedText);
  const sounds = line.pinyin.normalize('NFD').replace(TONE_MARKS, '').split(' ');
  const tokens = getHanCharacters(line.text).map((character, index) => ({
    character,
    traditional: traditional[index] ?? character,
    simplified: simplified[index] ?? character,
    sound: sounds[index] ?? '',
    previous: simplified[index - 1],
    next: simplified[index + 1],
  }));
  tokensByLine.set(line, tokens);
  return tokens;
}

/** Returns the characters that fill the blank in another line of the passage, as in a varied refrain. */
function findOtherAnswers(lines: readonly StudyLine[], { line, characterIndex }: Blank): Token[] {
  const tokens = getTokens(line);
  return lines
    .map(getTokens)
    .filter((others) => others.length === tokens.length)
    .filter((others) =>
      others.every(
        (other, index) => index === characterIndex || other.simplified === tokens[index]?.simplified,
      ),
    )
    .flatMap((others) => others[characterIndex] ?? []);
}

function createQuestion(
  material: UnitMaterial,
  blank: Blank,
  nearbyTokens: Token[],
  allTokens: Token[],
  random: Random,
): FillInQuestion {
  const answer = getTokens(blank.line)[blank.characterIndex];
  if (!answer) throw new Error(`characterIndex=${blank.characterIndex} is outside "${blank.line.text}"`);

  const getSpellings = (token: Token) => [token.traditional, token.simplified];
  const excluded = new Set([
    ...findCharacterForms(material.formGroups, getSpellings(answer)),
    ...[...getTokens(blank.line), ...findOtherAnswers(material.lines, blank)].flatMap(getSpellings),
  ]);
  const sharesNeighbor = ({ previous, next }: Token) =>
    (previous !== undefined && previous === answer.previous) || (next !== undefined && next === answer.next);

  // In turn: a character that sounds alike, one that occurs in the same context, and one from a nearby line.
  const plausibleTokens = interleaveLists([
    shuffleItems(
      allTokens.filter((token) => token.sound === answer.sound && !excluded.has(token.simplified)),
      random,
    ),
    shuffleItems(
      allTokens.filter((token) => sharesNeighbor(token) && !excluded.has(token.simplified)),
      random,
    ),
    shuffleItems(nearbyTokens, random),
  ]);

  const choices = [answer.character];
  for (const token of [...plausibleTokens, ...allTokens]) {
    if (choices.length === CHOICE_COUNT) break;
    if (getSpellings(token).some((spelling) => excluded.has(spelling))) continue;
    choices.push(token.character);
    getSpellings(token).forEach((spelling) => excluded.add(spelling));
  }
  return { ...blank, kind: 'fillIn', answer: answer.character, choices: shuffleItems(choices, random) };
}

export function createFillInQuestions(
  material: UnitMaterial,
  blanks: readonly Blank[],
  random: Random,
): FillInQuestion[] {
  const { lines, neighbors } = material;
  const neighborLines = neighbors.flatMap((neighbor) => neighbor.lines).slice(0, MAX_NEIGHBOR_LINE_COUNT);
  const allTokens = [...lines, ...neighborLines].flatMap(getTokens);
  return blanks.map((blank) => {
    const { lineIndex } = blank.line;
    const nearbyLines = lines.slice(
      Math.max(0, lineIndex - NEARBY_LINE_COUNT),
      lineIndex + NEARBY_LINE_COUNT,
    );
    return createQuestion(material, blank, nearbyLines.flatMap(getTokens), allTokens, random);
  });
}
