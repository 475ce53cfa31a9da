import type { StudyLine } from '@/corpus/study-text';
import { getHanCharacters } from '@/text/han';

import type { FadeStep } from './exercise';
import { shuffleItems, type Random } from './random';
import type { UnitMaterial } from './study-material';

export const FADE_PERCENTAGES = [25, 50, 75, 100];
/** About as much as a learner holds at once, and as fits a phone's screen. */
const MAX_CARD_CHARACTER_COUNT = 48;

function countCharacters(lines: readonly StudyLine[]): number {
  return lines.reduce((count, line) => count + getHanCharacters(line.text).length, 0);
}

/** Joins consecutive groups for as long as they fit on one card. */
function packGroups(groups: readonly StudyLine[][]): StudyLine[][] {
  const cards: StudyLine[][] = [];
  for (const group of groups) {
    const lastCard = cards.at(-1);
    if (lastCard && countCharacters([...lastCard, ...group]) <= MAX_CARD_CHARACTER_COUNT)
      lastCard.push(...group);
    else cards.push([...group]);
  }
  return cards;
}

/** Splits `lines` into cards. A paragraph is divided only where it does not fit on one. */
function splitCards(lines: readonly StudyLine[]): StudyLine[][] {
  const paragraphIndexes = [...new Set(lines.map((line) => line.paragraphIndex))];
  return packGroups(
    paragraphIndexes.flatMap((paragraphIndex) =>
      packGroups(lines.filter((line) => line.paragraphIndex === paragraphIndex).map((line) => [line])),
    ),
  );
}

/** Every step hides a longer prefix of one random order, and so a superset of the step before. */
export function createFadeSteps({ unit, unitLines }: UnitMaterial, random: Random): FadeStep[] {
  return splitCards(unitLines).flatMap((card) => {
    const orders = card.map((line) => ({
      line,
      order: shuffleItems([...getHanCharacters(line.text).keys()], random),
    }));
    return FADE_PERCENTAGES.map((percentage) => ({
      kind: 'fade',
      unit,
      percentage,
      lines: orders.map(({ line, order }) => ({
        line,
        hiddenIndexes: order.slice(0, Math.ceil((order.length * percentage) / 100)),
      })),
    }));
  });
}
