import type { StudyLine } from '@/corpus/study-text';
import { getHanCharacters } from '@/text/han';

import { QUESTION_COUNT, type Blank } from './exercise';
import { interleaveLists, shuffleItems, type Random } from './random';
import type { UnitMaterial } from './study-material';

/** In Simplified characters. Grammar gives these away, so they test no memory of the line. */
const FUNCTION_WORDS = '之兮也矣焉乎者而其于以曰不';

/** Returns the line's character indexes in random order, with the poorest blanks last. */
function rankCharacterIndexes(line: StudyLine, title: string, random: Random): number[] {
  const characters = getHanCharacters(line.text);
  const simplifiedCharacters = getHanCharacters(line.simplifiedText);
  const candidates = characters.map((character, index) => {
    const isVisibleElsewhere =
      title.includes(character) || characters.indexOf(character) !== characters.lastIndexOf(character);
    const isFunctionWord = FUNCTION_WORDS.includes(simplifiedCharacters[index] ?? character);
    return { index, penalty: Number(isVisibleElsewhere) + Number(isFunctionWord) };
  });
  return shuffleItems(candidates, random)
    .sort((first, second) => first.penalty - second.penalty)
    .map(({ index }) => index);
}

/** Returns the unit's blanks, best first. No line gets a second one before every line has one. */
function listUnitBlanks({ unit, passage, unitLines }: UnitMaterial, random: Random) {
  return interleaveLists(
    shuffleItems(unitLines, random).map((line) =>
      rankCharacterIndexes(line, passage.title.zh, random).map((characterIndex, round) => ({
        round,
        blank: { unit, line, characterIndex },
      })),
    ),
  );
}

/** Chooses a session's blanks evenly from its units. Each unit is gone through in reading order. */
export function selectBlanks(
  materials: readonly UnitMaterial[],
  random: Random,
): { material: UnitMaterial; blanks: Blank[] }[] {
  const chosen = interleaveLists(materials.map((material) => listUnitBlanks(material, random)))
    .slice(0, QUESTION_COUNT)
    .sort(
      (first, second) =>
        first.round - second.round || first.blank.line.lineIndex - second.blank.line.lineIndex,
    )
    .map(({ blank }) => blank);
  return materials.map((material) => ({
    material,
    blanks: chosen.filter(({ unit }) => unit === material.unit),
  }));
}
