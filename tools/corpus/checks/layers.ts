import { getHanCharacters } from '../../../src/text/han';
import { scopeReportToParagraph } from '../assemble-passage';
import { scopeReportToFile } from '../content-files';
import type { Paragraph, Passage } from '../corpus-model';
import type { Report } from '../findings';
import { getDefaultSyllable, type ReadingRules } from '../readings';

/** Below this many Han characters, a paragraph is too short for ratios to mean anything. */
const MIN_MEASURED_LENGTH = 20;
const MIN_VERNACULAR_RATIO = 1.1;
const MIN_ENGLISH_WORDS_PER_CHARACTER = 0.75;
/** The largest share of a text that may consist of runs copied from the text that it should retell. */
const MAX_COPIED_SHARE = 0.8;
const COPIED_RUN_LENGTH = 6;
const MIN_INTRODUCTION_WORDS = 25;

/** The minimum counts Han characters; the maximum counts punctuation too. */
const CARD_LENGTHS = { introduction: { min: 60, max: 160 }, anthology: { min: 80, max: 240 } };

function countWords(text: string): number {
  return text.split(/\s+/).length;
}

/** Returns the share of the Han characters of `text` that lie in a run that `original` also has. */
function computeCopiedShare(text: string, original: string): number {
  const characters = getHanCharacters(text);
  const originalText = getHanCharacters(original).join('');
  const isCopied = characters.map(() => false);
  for (let start = 0; start + COPIED_RUN_LENGTH <= characters.length; start += 1) {
    const end = start + COPIED_RUN_LENGTH;
    if (originalText.includes(characters.slice(start, end).join(''))) isCopied.fill(true, start, end);
  }
  return isCopied.filter(Boolean).length / Math.max(1, characters.length);
}

function checkRenderings(
  { text, vernacular, english }: Paragraph,
  isStudyEnglish: boolean,
  report: Report,
): void {
  if (!vernacular) report('vernacular is missing');
  if (!english) report('english is missing');
  const length = getHanCharacters(text).length;
  if (length < MIN_MEASURED_LENGTH) return;
  if (vernacular) {
    const vernacularLength = getHanCharacters(vernacular).length;
    if (vernacularLength < length * MIN_VERNACULAR_RATIO) {
      report(`vernacular is too short: ${vernacularLength} characters for ${length}`);
    }
    if (computeCopiedShare(vernacular, text) > MAX_COPIED_SHARE)
      report('vernacular is mostly the classical text');
  }
  if (english && isStudyEnglish && countWords(english) < length * MIN_ENGLISH_WORDS_PER_CHARACTER) {
    report(`english is too short: ${countWords(english)} words for ${length} characters`);
  }
}

function checkReadingReasons({ lines }: Paragraph, rules: ReadingRules, report: Report): void {
  for (const { character, syllable, reason } of lines.flatMap(({ readings }) => readings)) {
    if (!reason && syllable !== getDefaultSyllable(rules, character)) {
      report(`the reading "${character} ${syllable}" is not the default and has no reason`);
    }
  }
}

function checkCardLength(name: keyof typeof CARD_LENGTHS, text: string | undefined, report: Report): void {
  if (!text) return report(`${name} is missing`);
  const { min, max } = CARD_LENGTHS[name];
  const hanLength = getHanCharacters(text).length;
  if (hanLength < min) report(`${name} has ${hanLength} Han characters, expected at least ${min}`);
  if (text.length > max) report(`${name} has ${text.length} characters, expected at most ${max}`);
}

function checkCards({ file: { introduction, anthology }, paragraphs }: Passage, report: Report): void {
  checkCardLength('introduction', introduction?.zh, report);
  checkCardLength('anthology', anthology, report);
  if (introduction && countWords(introduction.en) < MIN_INTRODUCTION_WORDS) {
    report(`introduction.en has fewer than ${MIN_INTRODUCTION_WORDS} words`);
  }
  const otherLayers = [introduction?.zh, ...paragraphs.map(({ vernacular }) => vernacular)].join('');
  if (anthology && computeCopiedShare(anthology, otherLayers) > MAX_COPIED_SHARE) {
    report('anthology is mostly the vernacular or the introduction');
  }
}

/** Requires every editorial layer of one passage, at a plausible length. */
export function checkLayers(passage: Passage, rules: ReadingRules, corpusReport: Report): void {
  const report = scopeReportToFile(corpusReport, passage.filePath);
  if (!passage.file.title.en) report('title.en is missing');
  if (passage.paragraphs.every(({ variants }) => variants.length === 0))
    report('the passage has no variant note');
  checkCards(passage, report);
  for (const paragraph of passage.paragraphs) {
    const reportInParagraph = scopeReportToParagraph(report, paragraph.paragraphIndex);
    checkRenderings(paragraph, passage.englishKind !== 'verse', reportInParagraph);
    checkReadingReasons(paragraph, rules, reportInParagraph);
  }
}
