import { getHanCharacters, isHanCharacter } from '../../src/text/han';
import type { ClassicId, ParagraphEntry, TranslationSpan } from './content-schema';
import type { FamousLine, Line, Paragraph, Variant } from './corpus-model';
import { catchContentError, ContentError, type Report, scopeReport } from './findings';
import { type HanRange, locateLemma } from './locate-lemma';
import type { Segment } from './parse-tls';
import { type CharacterReading, createRuleReadings, type ReadingRules, readText } from './readings';
import { splitProseLines } from './split-lines';
import { resolveTranslationSpan, type TranslatedText, type Translation } from './translation';

export interface ParagraphInput {
  classicId: ClassicId;
  entry: ParagraphEntry;
  paragraphIndex: number;
  firstLineIndex: number;
  /** The paragraph's segments, corrected. */
  segments: Segment[];
  translation?: Translation;
  readingRules: ReadingRules;
}

function joinSegments(segments: Segment[]): string {
  return segments.map(({ text }) => text).join('');
}

function splitVerseLines(segments: Segment[], lines: { last: string }[]): string[] {
  let start = 0;
  const lineTexts = lines.map(({ last }) => {
    const end = segments.findIndex(({ id }) => id === last) + 1;
    if (end <= start) throw new ContentError(`line last="${last}" is out of order or outside the paragraph`);
    const text = joinSegments(segments.slice(start, end));
    start = end;
    return text;
  });
  if (joinSegments(segments.slice(start))) throw new ContentError('text remains after the last line');
  return lineTexts;
}

function readParagraph(input: ParagraphInput, text: string, report: Report): CharacterReading[] {
  const readings = readText(input.readingRules, input.classicId, text);
  for (const override of input.entry.readings) {
    catchContentError(scopeReport(report, 'reading'), () => {
      const { start, length } = locateLemma(text, override);
      readings.splice(start, length, ...createRuleReadings(input.readingRules, override.lemma, override));
    });
  }
  return readings;
}

/** Converts an index among the paragraph's Han characters to a line and an index in that line. */
function findPosition(lines: Line[], start: number): { line: Line; characterIndex: number } {
  let characterIndex = start;
  for (const line of lines) {
    if (characterIndex < line.readings.length) return { line, characterIndex };
    characterIndex -= line.readings.length;
  }
  throw new RangeError(`start=${start} is outside the paragraph`);
}

function locateVariant(text: string, lines: Line[], entry: ParagraphEntry['variants'][number]): Variant {
  const { start, length } = locateLemma(text, entry);
  const { line, characterIndex } = findPosition(lines, start);
  if (characterIndex + length > line.readings.length) {
    throw new ContentError(`lemma "${entry.lemma}" spans two lines`);
  }
  const { kind, witness, note } = entry;
  const lemma = getHanCharacters(entry.lemma).join('');
  return { lineIndex: line.lineIndex, characterIndex, lemma, kind, text: entry.text, witness, note };
}

/** Returns `range` of `text` as a sentence: with its inner punctuation, without quotation marks. */
function extractSentence(text: string, { start, length }: HanRange): string {
  const characters = Array.from(text.replace(/[「」『』]/g, ''));
  const hanOffsets = characters.flatMap((character, offset) => (isHanCharacter(character) ? [offset] : []));
  let firstOffset = hanOffsets[start] ?? 0;
  let endOffset = (hanOffsets[start + length - 1] ?? 0) + 1;
  if (characters[firstOffset - 1] === '《') firstOffset -= 1;
  if (characters[endOffset] === '》') endOffset += 1;
  const finalMark = characters[endOffset]?.match(/[！？]/)?.[0] ?? '。';
  return characters.slice(firstOffset, endOffset).join('') + finalMark;
}

function locateFamousLine(
  text: string,
  lines: Line[],
  entry: ParagraphEntry['famousLines'][number],
): FamousLine {
  const range = locateLemma(text, entry);
  const { lineIndex } = findPosition(lines, range.start).line;
  const readings = lines.flatMap((line) => line.readings).slice(range.start, range.start + range.length);
  return { lineIndex, text: extractSentence(text, range), readings, english: entry.english };
}

/** Returns one element per verse line, or a single element for prose. */
function translateParagraph({ entry, translation }: ParagraphInput, report: Report) {
  const spans = entry.lines?.map((line) => line.translation) ?? [entry.translation];
  if (!translation) {
    if (entry.translation || spans.some(Boolean)) report('a translation span needs translationSource');
    return [];
  }
  if (entry.english) report('english is not allowed with translationSource; use translation.supplied');
  if (entry.lines && entry.translation) report('a paragraph with lines takes its translation from them');
  const resolveSpan = (span?: TranslationSpan): TranslatedText => {
    if (!span) throw new ContentError('translation span is missing');
    return resolveTranslationSpan(translation, span);
  };
  return spans.map((span) => catchContentError(report, () => resolveSpan(span)));
}

export function assembleParagraph(input: ParagraphInput, report: Report): Paragraph {
  const { entry, paragraphIndex, segments, translation } = input;
  const text = joinSegments(segments);
  const hanText = getHanCharacters(text).join('');
  if (!hanText.startsWith(getHanCharacters(entry.opening).join(''))) {
    report(`opening "${entry.opening}" does not match the text "${hanText.slice(0, 12)}"`);
  }

  const verseLines = entry.lines;
  const lineTexts =
    (verseLines && catchContentError(report, () => splitVerseLines(segments, verseLines))) ??
    splitProseLines(text);
  const translatedTexts = translateParagraph(input, report);
  const unassignedReadings = readParagraph(input, text, report);
  const lines = lineTexts.map((lineText, index): Line => ({
    lineIndex: input.firstLineIndex + index,
    paragraphIndex,
    text: lineText,
    readings: unassignedReadings.splice(0, getHanCharacters(lineText).length),
    english: verseLines && translatedTexts[index]?.text,
  }));

  return {
    paragraphIndex,
    kind: entry.kind,
    segmentIds: segments.map(({ id }) => id),
    text,
    lines,
    vernacular: entry.vernacular,
    english: translation
      ? translatedTexts.map((part) => part?.text).join(translation.separator)
      : entry.english,
    hasSuppliedEnglish: translatedTexts.some((part) => part?.hasSuppliedText),
    variants: entry.variants.flatMap(
      (variant) =>
        catchContentError(scopeReport(report, 'variant'), () => locateVariant(text, lines, variant)) ?? [],
    ),
    famousLines: entry.famousLines.flatMap(
      (famousLine) =>
        catchContentError(scopeReport(report, 'famous line'), () =>
          locateFamousLine(text, lines, famousLine),
        ) ?? [],
    ),
  };
}
