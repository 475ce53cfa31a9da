import { getHanCharacters } from '../../../src/text/han';
import { getSyllables, type Line, type Passage } from '../corpus-model';
import type { Report } from '../findings';
import { findOccurrences } from '../locate-lemma';
import type { Quotation } from '../quotations';
import { type Simplifier, simplifyLine } from '../simplify';
import { createSpeechTextConverter } from '../speech';

/** A phrase that must be in the passage's Traditional text, with what the build must derive from it. */
interface PhraseCase {
  passageId: string;
  phrase: string;
  pinyin?: string;
  simplified?: string;
  speech?: string;
}

const PHRASE_CASES: PhraseCase[] = [
  // Classical readings, not modern ones.
  { passageId: 'shijing-058', phrase: '淇水湯湯', pinyin: 'qí shuǐ shāng shāng', speech: '淇水商商' },
  { passageId: 'shijing-076', phrase: '將仲子兮', pinyin: 'qiāng zhòng zǐ xī' },
  { passageId: 'zhouyi-001', phrase: '見龍在田', pinyin: 'xiàn lóng zài tián' },
  { passageId: 'zhouyi-012', phrase: '否之匪人', pinyin: 'pǐ zhī fěi rén' },
  { passageId: 'zhouyi-022', phrase: '賁其趾', pinyin: 'bì qí zhǐ' },
  { passageId: 'shujing-004', phrase: '皋陶', pinyin: 'gāo yáo' },
  // Conversions that depend on the sense, and a character without a common Simplified form.
  { passageId: 'zhouyi-001', phrase: '終日乾乾', simplified: '终日乾乾' },
  { passageId: 'zhouyi-021', phrase: '噬乾肉', simplified: '噬干肉' },
  { passageId: 'liji-006', phrase: '其音徵', simplified: '其音徵' },
  { passageId: 'shijing-236', phrase: '駟騵彭彭', simplified: '驷騵彭彭' },
  // Text that a conversion from Simplified would corrupt.
  { passageId: 'shijing-090', phrase: '云胡不喜' },
  { passageId: 'shijing-013', phrase: '于以采蘩' },
  { passageId: 'zhouyi-011', phrase: '后以財成' },
  { passageId: 'zhouyi-053', phrase: '鴻漸于干' },
  // Errors of the source.
  { passageId: 'shujing-001', phrase: '欽明文思安安' },
  { passageId: 'shijing-088', phrase: '衣錦褧衣' },
];

const TITLE_CASES = { 'liji-020': 'yuè jì', 'shujing-021': 'yuè mìng shàng' };

const QUOTATION_CASES = [
  { phrase: '如切如磋', sourceId: 'shijing-055', quotingId: 'liji-043' },
  { phrase: '民之多辟', sourceId: 'shijing-254', quotingId: 'zuo-139' },
];

function findPhrase(passage: Passage | undefined, phrase: string): { line: Line; start: number } | undefined {
  for (const line of passage?.lines ?? []) {
    const [start] = findOccurrences(getHanCharacters(line.text), getHanCharacters(phrase));
    if (start !== undefined) return { line, start };
  }
  return undefined;
}

function checkPhraseCases(passageById: Map<string, Passage>, simplifier: Simplifier, report: Report): void {
  const convertToSpeechText = createSpeechTextConverter();
  for (const { passageId, phrase, ...expected } of PHRASE_CASES) {
    const match = findPhrase(passageById.get(passageId), phrase);
    if (!match) {
      report(`${passageId}: "${phrase}" not found`);
      continue;
    }
    const slicePhrase = (values: string[]) => values.slice(match.start, match.start + phrase.length);
    const syllables = getSyllables(match.line);
    const simplifiedText = simplifyLine(simplifier, match.line);
    const actual = {
      pinyin: slicePhrase(syllables).join(' '),
      simplified: slicePhrase(getHanCharacters(simplifiedText)).join(''),
      speech: slicePhrase(
        getHanCharacters(convertToSpeechText(simplifiedText, syllables) ?? simplifiedText),
      ).join(''),
    };
    for (const key of ['pinyin', 'simplified', 'speech'] as const) {
      if (expected[key] !== undefined && actual[key] !== expected[key]) {
        report(`${passageId}: ${key} of "${phrase}" is "${actual[key]}", expected "${expected[key]}"`);
      }
    }
  }
}

/** Checks regression cases that need the full text. */
export function checkKnownCases(
  passages: Passage[],
  quotations: Quotation[],
  simplifier: Simplifier,
  report: Report,
) {
  const passageById = new Map(passages.map((passage) => [passage.id, passage]));
  checkPhraseCases(passageById, simplifier, report);
  for (const [passageId, expectedPinyin] of Object.entries(TITLE_CASES)) {
    const actualPinyin = passageById.get(passageId)?.titlePinyin;
    if (actualPinyin !== expectedPinyin) {
      report(`${passageId}: pinyin of the title is "${actualPinyin}", expected "${expectedPinyin}"`);
    }
  }
  for (const { phrase, sourceId, quotingId } of QUOTATION_CASES) {
    const lineIndex = findPhrase(passageById.get(sourceId), phrase)?.line.lineIndex;
    const isLinked = quotations.some(
      (link) =>
        link.sourcePassageId === sourceId &&
        link.sourceLineIndex === lineIndex &&
        link.quotingPassageId === quotingId,
    );
    if (!isLinked) report(`${quotingId}: the quotation "${phrase}" is not linked to ${sourceId}`);
  }
}
