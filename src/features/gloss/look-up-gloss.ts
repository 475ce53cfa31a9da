import { getAnnotations, selectVariantsAt } from '@/corpus/annotations';
import { getGlosses, getGlossUsage, type Gloss } from '@/corpus/glosses';
import { getLine } from '@/corpus/passage-text';
import type { Corpus, Line, LineReference } from '@/corpus/types';
import { splitLineCells, type LineCell } from '@/text/line-cells';

const MAX_HEAD_LENGTH = 4;

export interface GlossTarget extends LineReference {
  characterIndex: number;
}

export interface GlossMatch extends Gloss {
  /** The character index at which the headword starts in the line. */
  startIndex: number;
  hasLineReading: boolean;
}

/** Returns every run of cells that holds `characterIndex` and has no punctuation inside it. */
function listCandidateRuns(cells: LineCell[], characterIndex: number): LineCell[][] {
  const runs: LineCell[][] = [];
  for (let start = Math.max(0, characterIndex - MAX_HEAD_LENGTH + 1); start <= characterIndex; start += 1) {
    for (let end = characterIndex + 1; end <= Math.min(cells.length, start + MAX_HEAD_LENGTH); end += 1) {
      const run = cells.slice(start, end);
      if (run.slice(0, -1).every((cell) => !cell.trailingPunctuation)) runs.push(run);
    }
  }
  return runs;
}

/** Returns the entries at a character: the longest headword first, then the sense read as in this line. */
async function findGlossMatches(corpus: Corpus, line: Line, characterIndex: number): Promise<GlossMatch[]> {
  const candidates = listCandidateRuns(splitLineCells(line.traditionalText, line.pinyin), characterIndex).map(
    (run) => ({
      head: run.map((cell) => cell.character).join(''),
      reading: run.map((cell) => cell.pinyin).join(' '),
      startIndex: run[0]?.characterIndex ?? characterIndex,
    }),
  );
  const glosses = await getGlosses(
    corpus,
    candidates.map((candidate) => candidate.head),
  );
  return glosses
    .flatMap((gloss) => {
      const candidate = candidates.find(({ head }) => head === gloss.traditionalHead);
      return candidate
        ? { ...gloss, startIndex: candidate.startIndex, hasLineReading: candidate.reading === gloss.reading }
        : [];
    })
    .sort((a, b) => b.head.length - a.head.length || Number(b.hasLineReading) - Number(a.hasLineReading));
}

/** Returns everything known about one character of a line. */
export async function lookUpGloss(corpus: Corpus, { passageId, lineIndex, characterIndex }: GlossTarget) {
  const [line, annotations] = await Promise.all([
    getLine(corpus, { passageId, lineIndex }),
    getAnnotations(corpus, passageId, { start: lineIndex, end: lineIndex + 1 }),
  ]);
  const cells = line ? splitLineCells(line.text, line.pinyin) : [];
  const cell = cells[characterIndex];
  if (!line || !cell) {
    throw new Error(
      `no character at passageId=${passageId} lineIndex=${lineIndex} characterIndex=${characterIndex}`,
    );
  }
  const [bestMatch, ...otherMatches] = await findGlossMatches(corpus, line, characterIndex);
  return {
    line,
    cells,
    cell,
    bestMatch,
    otherMatches,
    usage: bestMatch ? await getGlossUsage(corpus, bestMatch) : [],
    specialReading: annotations.specialReadings.find((reading) => reading.characterIndex === characterIndex),
    variants: selectVariantsAt(annotations.variants, characterIndex),
  };
}

export type GlossLookup = Awaited<ReturnType<typeof lookUpGloss>>;
