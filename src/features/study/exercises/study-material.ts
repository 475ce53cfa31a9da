import type { Catalog } from '@/corpus/catalog';
import { getStudyLines, getVariantSpellings, type StudyLine } from '@/corpus/study-text';
import type { Corpus, PassageSummary } from '@/corpus/types';

import type { StudyUnit } from '../session-plan';
import { createFormGroups } from './character-forms';

const MIN_NEIGHBOR_COUNT = 6;
const MIN_NEIGHBOR_LINE_COUNT = 300;

export interface PassageText {
  passage: PassageSummary;
  lines: StudyLine[];
}

/** A unit with all the text from which its exercises are made. */
export interface UnitMaterial extends PassageText {
  unit: StudyUnit;
  unitLines: StudyLine[];
  /** Nearby passages, which supply the wrong choices. No other passage has the title of one of them. */
  neighbors: PassageText[];
  /** Every passage with this one's title, itself included. */
  namesakes: PassageText[];
  formGroups: string[];
}

function selectNeighbors({ passages }: Catalog, passage: PassageSummary): PassageSummary[] {
  const passageIndex = passages.indexOf(passage);
  const candidates = passages
    .map((other, index) => ({
      other,
      distance:
        Math.abs(index - passageIndex) + (other.classicId === passage.classicId ? 0 : passages.length),
    }))
    .sort((first, second) => first.distance - second.distance);

  const neighbors: PassageSummary[] = [];
  let lineCount = 0;
  for (const { other } of candidates) {
    if (neighbors.length >= MIN_NEIGHBOR_COUNT && lineCount >= MIN_NEIGHBOR_LINE_COUNT) break;
    const isTitleRepeated = passages.some((third) => third !== other && third.title.zh === other.title.zh);
    if (other === passage || isTitleRepeated) continue;
    neighbors.push(other);
    lineCount += other.lineCount;
  }
  return neighbors;
}

export async function loadStudyMaterial(
  corpus: Corpus,
  catalog: Catalog,
  units: readonly StudyUnit[],
): Promise<UnitMaterial[]> {
  const formGroups = createFormGroups(await getVariantSpellings(corpus));
  const textsById = new Map<string, Promise<PassageText>>();

  function loadText(passage: PassageSummary): Promise<PassageText> {
    const text =
      textsById.get(passage.id) ?? getStudyLines(corpus, passage.id).then((lines) => ({ passage, lines }));
    textsById.set(passage.id, text);
    return text;
  }

  return Promise.all(
    units.map(async (unit) => {
      const passage = catalog.passagesById.get(unit.passageId);
      if (!passage) throw new Error(`passageId=${unit.passageId} is not in the catalog`);
      const { lines } = await loadText(passage);
      const neighbors = await Promise.all(selectNeighbors(catalog, passage).map(loadText));
      const namesakes = await Promise.all(
        catalog.passages.filter(({ title }) => title.zh === passage.title.zh).map(loadText),
      );
      const unitLines = lines.slice(unit.range.start, unit.range.end);
      return { unit, passage, lines, unitLines, neighbors, namesakes, formGroups };
    }),
  );
}
