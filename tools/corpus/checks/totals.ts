import type { ClassicId } from '../content-schema';
import type { Corpus, Passage } from '../corpus-model';
import type { Report } from '../findings';
import type { Gloss } from '../glossary';
import type { DatedOccasion } from '../load-references';
import type { Quotation } from '../quotations';

const PASSAGE_COUNTS: Record<ClassicId, number> = {
  shijing: 305,
  shujing: 59,
  liji: 50,
  zhouyi: 69,
  zuo: 336,
};

/** A figure of the full corpus, with its inclusive bounds. */
export interface Total {
  name: string;
  value: number;
  min?: number;
  max?: number;
}

function listVariants(passages: Passage[]) {
  return passages.flatMap(({ paragraphs }) => paragraphs.flatMap(({ variants }) => variants));
}

function countTextualVariants(passages: Passage[]): number {
  return listVariants(passages).filter(({ kind }) => kind === 'textual').length;
}

function countFamousLines(passages: Passage[]): number {
  return passages.flatMap(({ paragraphs }) => paragraphs.flatMap(({ famousLines }) => famousLines)).length;
}

/** Returns the percentage of the running text that lies inside a headword, rounded down to a tenth. */
export function computeGlossCoverage(passages: Passage[], glossary: Pick<Gloss, 'head'>[]): number {
  const heads = new Set(glossary.map(({ head }) => head));
  const maxHeadLength = Math.max(0, ...glossary.map(({ head }) => head.length));
  let coveredCount = 0;
  let totalCount = 0;
  for (const { text, readings } of passages.flatMap(({ lines }) => lines)) {
    const isCovered = Array.from(text, () => false);
    for (let start = 0; start < text.length; start += 1) {
      for (let end = start + 1; end <= start + maxHeadLength; end += 1) {
        if (heads.has(text.slice(start, end))) isCovered.fill(true, start, end);
      }
    }
    coveredCount += isCovered.filter(Boolean).length;
    totalCount += readings.length;
  }
  return Math.floor((1000 * coveredCount) / Math.max(1, totalCount)) / 10;
}

export function listTextTotals(corpus: Corpus, quotations: Quotation[], occasions: DatedOccasion[]): Total[] {
  const { passages } = corpus;
  const seasons = occasions.filter(({ kind }) => kind === 'season');
  return [
    ...Object.entries(PASSAGE_COUNTS).map(([id, count]) => ({
      name: `passages in ${id}`,
      value: passages.filter(({ classicId }) => classicId === id).length,
      min: count,
      max: count,
    })),
    { name: 'lines', value: passages.flatMap(({ lines }) => lines).length },
    {
      name: 'verse-aligned passages',
      value: passages.filter(({ englishKind }) => englishKind === 'verse').length,
      min: 410,
    },
    { name: 'quotation links', value: quotations.length, min: 300 },
    {
      name: 'solar terms',
      value: occasions.filter(({ kind }) => kind === 'solarTerm').length,
      min: 24,
      max: 24,
    },
    { name: 'seasons', value: seasons.length, min: 4, max: 4 },
    ...seasons.map((season) => ({
      name: `passages for ${season.id}`,
      value: season.passages.length,
      min: 30,
    })),
  ];
}

export function listEditorialTotals({ classics, passages }: Corpus, glossary: Gloss[]): Total[] {
  return [
    { name: 'variant notes', value: listVariants(passages).length },
    { name: 'textual variants', value: countTextualVariants(passages), min: 1500 },
    {
      name: 'passages with a textual variant',
      value: passages.filter((passage) => countTextualVariants([passage]) > 0).length,
      min: 700,
    },
    { name: 'famous lines', value: countFamousLines(passages), min: 350, max: 400 },
    ...classics.map((classic) => ({
      name: `famous lines in ${classic.id}`,
      value: countFamousLines(classic.passages),
      min: 40,
    })),
    { name: 'glossary entries', value: glossary.length, min: 2000 },
    { name: 'percent of the text glossed', value: computeGlossCoverage(passages, glossary), min: 90 },
  ];
}

export function checkTotals(totals: Total[], report: Report): void {
  for (const { name, value, min = 0, max = Infinity } of totals) {
    if (value < min) report(`${name}: ${value}, expected at least ${min}`);
    if (value > max) report(`${name}: ${value}, expected at most ${max}`);
  }
}
