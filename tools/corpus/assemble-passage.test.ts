import { assembleFixture } from '../../test/support/corpus-fixtures';

const NOTE = { zh: '注', en: 'Note' };
const SEGMENTS = ['關關雎鳩，', '在河之洲。', '窈窕淑女，', '君子好逑。'];

test('applies corrections in file order', () => {
  const corrections = [
    { segment: 's0', old: '綿', new: '帛', reason: 'Typo' },
    { segment: 's0', old: '帛', new: '錦', reason: 'Typo' },
  ];
  expect(assembleFixture({ segments: ['衣綿褧衣。'], file: { corrections } }).passage.lines[0]?.text).toBe(
    '衣錦褧衣。',
  );
});

test('reports a correction whose text occurs twice', () => {
  const corrections = [{ segment: 's0', old: '衣', new: '裳', reason: 'Typo' }];
  expect(assembleFixture({ segments: ['衣錦褧衣。'], file: { corrections } }).findings).toEqual([
    expect.stringContaining('"衣" occurs 2 times'),
  ]);
});

test('reports an opening that the paragraph does not start with', () => {
  expect(assembleFixture({ segments: SEGMENTS, paragraph: { opening: '窈窕' } }).findings).toEqual([
    expect.stringContaining('shijing-001.yaml: paragraphIndex=0: opening "窈窕"'),
  ]);
});

test('derives the English of a stanza from its lines', () => {
  const lines = [
    { last: 's1', translation: '1-2' },
    { last: 's3', translation: '3' },
  ];
  const { passage } = assembleFixture({
    segments: SEGMENTS,
    paragraph: { lines },
    translation: ['A', 'B', 'C'],
  });
  expect([passage.lines[0]?.english, passage.paragraphs[0]?.english]).toEqual(['A\nB', 'A\nB\nC']);
});

test('reports text after the last verse line', () => {
  expect(assembleFixture({ segments: SEGMENTS, paragraph: { lines: [{ last: 's1' }] } }).findings).toEqual([
    expect.stringContaining('text remains after the last line'),
  ]);
});

test('applies a reading override in a later line', () => {
  const { passage } = assembleFixture({
    segments: SEGMENTS,
    paragraph: { readings: [{ lemma: '好', pinyin: 'hào' }] },
  });
  expect(passage.lines[1]?.readings[6]).toMatchObject({ character: '好', syllable: 'hào' });
});

test('locates a variant by line and Han character', () => {
  const variants = [{ lemma: '逑', kind: 'loan' as const, text: '仇', note: NOTE }];
  const { passage } = assembleFixture({ segments: SEGMENTS, paragraph: { variants } });
  expect(passage.paragraphs[0]?.variants[0]).toMatchObject({ lineIndex: 1, characterIndex: 7 });
});

test('reports a variant that spans two lines', () => {
  const variants = [{ lemma: '洲窈', kind: 'loan' as const, text: '州窈', note: NOTE }];
  expect(assembleFixture({ segments: SEGMENTS, paragraph: { variants } }).findings).toEqual([
    expect.stringContaining('spans two lines'),
  ]);
});

test('extracts a famous line as a sentence without quotation marks', () => {
  const famousLines = [{ lemma: '多行不義必自斃', english: 'Wrong brings ruin.' }];
  const { passage } = assembleFixture({
    segments: ['公曰：「多行不義，必自斃，子姑待之。」'],
    paragraph: { famousLines },
  });
  expect(passage.paragraphs[0]?.famousLines[0]?.text).toBe('多行不義，必自斃。');
});
