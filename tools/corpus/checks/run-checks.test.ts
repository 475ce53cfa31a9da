import { collectFindings } from '../../../test/support/corpus-fixtures';
import type { Corpus, Paragraph, Passage } from '../corpus-model';
import { createFindingList, throwOnFindings } from '../findings';
import { loadCorpus } from '../load-corpus';
import { SAMPLE_CORPUS } from '../locations';
import { type CheckOptions, runChecks } from './run-checks';

const OPTIONS: CheckOptions = {
  contentDirectory: SAMPLE_CORPUS.contentDirectory,
  scope: 'sample',
  isTextOnly: false,
};

let corpus: Corpus;
let passage: Passage;
let paragraph: Paragraph;

beforeEach(async () => {
  const { findings, report } = createFindingList();
  corpus = await loadCorpus(SAMPLE_CORPUS, report);
  throwOnFindings(findings);
  passage = corpus.passages.find(({ id }) => id === 'zuo-001')!;
  paragraph = passage.paragraphs[0]!;
});

function checkCorpus(options?: Partial<CheckOptions>): string[] {
  return collectFindings((report) => runChecks(corpus, { ...OPTIONS, ...options }, report));
}

test('accepts the sample corpus', () => {
  expect(checkCorpus()).toEqual([]);
});

test.each<[string, () => unknown]>([
  ['title.en is missing', () => (passage.file.title.en = undefined)],
  ['vernacular is missing', () => (paragraph.vernacular = undefined)],
  ['vernacular is too short', () => (paragraph.vernacular = '鄭伯打敗了段。')],
  ['vernacular is mostly the classical text', () => (paragraph.vernacular = `這是說${paragraph.text}`)],
  ['english is too short', () => (paragraph.english = 'Duan lost.')],
  ['anthology has 2 Han characters', () => (passage.file.anthology = '太短。')],
  ['anthology is mostly the vernacular', () => (passage.file.anthology = passage.paragraphs[3]?.vernacular)],
  [
    'repeats a card or note of shijing-001',
    () => (passage.file.anthology = corpus.passages[0]?.file.anthology),
  ],
  ['has Simplified characters: 这', () => (paragraph.vernacular += '这')],
  ['characters that the font lacks: 𩎟', () => (paragraph.vernacular += '𩎟')],
  ['unknown witness "lost-edition"', () => (paragraph.variants[0]!.witness = 'lost-edition')],
  ['has no variant note', () => passage.paragraphs.forEach(({ variants }) => variants.splice(0))],
  [
    '"元 yuàn" is not the default and has no reason',
    () => (paragraph.lines[0]!.readings[0]!.syllable = 'yuàn'),
  ],
  ['but line-counts.json has', () => passage.lines.push(passage.lines[0]!)],
])('reports: %s', (expectedMessage, damagePassage) => {
  damagePassage();
  expect(checkCorpus()).toEqual([expect.stringContaining(expectedMessage)]);
});

test('accepts forms that the classics use in a Traditional field', () => {
  paragraph.vernacular += '无于后云';
  expect(checkCorpus()).toEqual([]);
});

test('skips the editorial layers when isTextOnly is set', () => {
  paragraph.vernacular = undefined;
  expect(checkCorpus({ isTextOnly: true })).toEqual([]);
});

test('requires the totals of the full corpus', () => {
  expect(checkCorpus({ scope: 'full' })).toContain('total: passages in zuo: 3, expected at least 336');
});
