import type { ClassicId, LineRange, Paragraph } from '@/corpus/types';
import { splitLineCells, type LineCell } from '@/text/line-cells';

import {
  findQuotation,
  isWithinCardLimit,
  joinLineText,
  type CardSelection,
  type CardSource,
} from './card-selection';

const QUOTE_PAIRS = ['「」', '『』', '“”', '‘’'];
/** A final mark that announces text which the card leaves out. */
const DANGLING_PUNCTUATION = /[，、；：]$/;

export interface CardLayers {
  pinyin: boolean;
  vernacular: boolean;
  english: boolean;
}

/** What a card shows, in any style. */
export interface CardContent {
  classicId: ClassicId;
  /** The Chinese names of the classic and of the passage. */
  citation: [string, string];
  cells: LineCell[];
  hasPinyin: boolean;
  vernacular: string | null;
  english: string | null;
}

/** Removes the quotation marks whose partner is outside `text`. */
function removeUnpairedQuotes(text: string): string {
  const characters = Array.from(text);
  for (const [openingMark, closingMark] of QUOTE_PAIRS) {
    const openingIndexes: number[] = [];
    characters.forEach((character, index) => {
      if (character === openingMark) openingIndexes.push(index);
      else if (character === closingMark && openingIndexes.pop() === undefined) characters[index] = '';
    });
    for (const index of openingIndexes) characters[index] = '';
  }
  return characters.join('');
}

function createCells({ lines }: CardSource, { range, famousLine }: CardSelection): LineCell[] {
  const text = joinLineText(lines, range);
  const syllables = lines
    .slice(range.start, range.end)
    .flatMap((line) => line.pinyin.split(' ').filter(Boolean));
  const firstIndex = famousLine ? findQuotation(text, famousLine.text) : 0;
  const shownText = removeUnpairedQuotes(famousLine?.text ?? text).replace(DANGLING_PUNCTUATION, '');
  return splitLineCells(shownText, syllables.slice(firstIndex).join(' '));
}

/** Returns null unless every part has a translation. */
function joinTranslations(translations: (string | null)[]): string | null {
  return translations.length > 0 && translations.every(Boolean) ? translations.join('\n') : null;
}

/** Returns the English of exactly the selected words, where there is one. */
export function getAlignedEnglish(
  { lines }: CardSource,
  { range, famousLine }: CardSelection,
): string | null {
  const translations = lines.slice(range.start, range.end).map((line) => line.english);
  return famousLine?.english ?? joinTranslations(translations);
}

function getParagraphEnd(paragraph: Paragraph): number {
  return paragraph.firstLineIndex + paragraph.lineCount;
}

/** Returns the paragraphs around `range` and their translations, which are null if a card cannot hold them. */
function getWholeParagraphs({ lines, paragraphs }: CardSource, { start, end }: LineRange) {
  const overlapping = paragraphs.filter(
    (paragraph) => paragraph.firstLineIndex < end && getParagraphEnd(paragraph) > start,
  );
  const range = {
    start: Math.min(start, ...overlapping.map((paragraph) => paragraph.firstLineIndex)),
    end: Math.max(end, ...overlapping.map(getParagraphEnd)),
  };
  const translated = isWithinCardLimit(lines, range) ? overlapping : [];
  return {
    range,
    vernacular: joinTranslations(translated.map((paragraph) => paragraph.vernacular)),
    english: joinTranslations(translated.map((paragraph) => paragraph.english)),
  };
}

/**
 * Returns the card's content, and which translations `selection` can have. A translation that exists only
 * for whole paragraphs widens the text to those paragraphs, so that the two always say the same.
 */
export function composeCard(source: CardSource, selection: CardSelection, layers: CardLayers) {
  const paragraphs = getWholeParagraphs(source, selection.range);
  const alignedEnglish = getAlignedEnglish(source, selection);
  const vernacular = layers.vernacular ? paragraphs.vernacular : null;
  const needsParagraphs =
    vernacular !== null || (layers.english && !alignedEnglish && paragraphs.english !== null);
  const shownSelection = needsParagraphs ? { range: paragraphs.range } : selection;
  const paragraphEnglish = getAlignedEnglish(source, { range: paragraphs.range }) ?? paragraphs.english;
  const english = needsParagraphs ? paragraphEnglish : alignedEnglish;

  const { classicId, classicName, subtitle, title } = source.passage;
  const content: CardContent = {
    classicId,
    citation: [classicName.zh, (subtitle ?? title).zh],
    cells: createCells(source, shownSelection),
    hasPinyin: layers.pinyin,
    vernacular,
    english: layers.english ? english : null,
  };
  return {
    content,
    isWidened: content.cells.length > createCells(source, selection).length,
    canShowVernacular: paragraphs.vernacular !== null,
    canShowEnglish: (english ?? paragraphs.english) !== null,
  };
}
