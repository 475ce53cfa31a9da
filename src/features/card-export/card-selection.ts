import { getPassage } from '@/corpus/catalog';
import { getPassageFamousLines, type FamousLine } from '@/corpus/famous-lines';
import { getLines, getParagraphs } from '@/corpus/passage-text';
import type { Corpus, Line, LineRange, Paragraph, Passage } from '@/corpus/types';
import { getHanCharacters } from '@/text/han';

/** Bounds the height of the image, whose bitmap is held in memory at the screen's pixel density. */
export const MAX_CARD_CHARACTER_COUNT = 200;

export interface CardSource {
  passage: Passage;
  lines: Line[];
  paragraphs: Paragraph[];
  famousLines: FamousLine[];
}

/** Consecutive lines, or a famous line, which may be part of one line or run over several. */
export interface CardSelection {
  range: LineRange;
  famousLine?: FamousLine;
}

export async function getCardSource(corpus: Corpus, passageId: string): Promise<CardSource | null> {
  const [passage, lines, paragraphs, famousLines] = await Promise.all([
    getPassage(corpus, passageId),
    getLines(corpus, passageId),
    getParagraphs(corpus, passageId),
    getPassageFamousLines(corpus, passageId),
  ]);
  return passage && { passage, lines, paragraphs, famousLines };
}

export function joinLineText(lines: Line[], { start, end }: LineRange): string {
  return lines
    .slice(start, end)
    .map((line) => line.text)
    .join('');
}

export function isWithinCardLimit(lines: Line[], range: LineRange): boolean {
  return getHanCharacters(joinLineText(lines, range)).length <= MAX_CARD_CHARACTER_COUNT;
}

/** Returns the index of the first character of `quotation` among the Han characters of `text`, or -1. */
export function findQuotation(text: string, quotation: string): number {
  const hanText = getHanCharacters(text).join('');
  const offset = hanText.indexOf(getHanCharacters(quotation).join(''));
  return offset < 0 ? -1 : Array.from(hanText.slice(0, offset)).length;
}

function createLineRange(lineIndex: number): LineRange {
  return { start: lineIndex, end: lineIndex + 1 };
}

/** A famous line that the text does not contain word for word selects its first line instead. */
export function selectFamousLine(lines: Line[], famousLine: FamousLine): CardSelection {
  const start = famousLine.lineIndex;
  for (let end = start + 1; end <= lines.length && isWithinCardLimit(lines, { start, end }); end += 1) {
    if (findQuotation(joinLineText(lines, { start, end }), famousLine.text) >= 0)
      return { range: { start, end }, famousLine };
  }
  return { range: createLineRange(start) };
}

/** Selects the line at `lineIndex`; without one, the first famous line or else the opening line. */
export function getInitialSelection({ lines, famousLines }: CardSource, lineIndex?: number): CardSelection {
  const requestedLine = lineIndex === undefined ? undefined : lines[lineIndex];
  const famousLine = famousLines.find((candidate) => !requestedLine || candidate.lineIndex === lineIndex);
  return famousLine
    ? selectFamousLine(lines, famousLine)
    : { range: createLineRange(requestedLine?.lineIndex ?? 0) };
}

/** A line next to `range` extends it, a line at either end leaves it, and any other line starts anew. */
export function toggleLine({ start, end }: LineRange, lineIndex: number): LineRange {
  if (lineIndex === start - 1) return { start: lineIndex, end };
  if (lineIndex === end) return { start, end: end + 1 };
  if (end - start > 1 && lineIndex === start) return { start: start + 1, end };
  if (end - start > 1 && lineIndex === end - 1) return { start, end: lineIndex };
  return createLineRange(lineIndex);
}
