import { composeCard } from './card-content';
import { getInitialSelection, toggleLine } from './card-selection';

const NO_LAYERS = { pinyin: false, vernacular: false, english: false };
const LINES = [
  { lineIndex: 0, text: '《象》曰：「天行健，', pinyin: 'xiàng yuē tiān xíng jiàn', english: null },
  { lineIndex: 1, text: '君子以自強不息。」', pinyin: 'jūn zǐ yǐ zì qiáng bù xī', english: null },
  { lineIndex: 2, text: '潛龍勿用。', pinyin: 'qián lóng wù yòng', english: 'The dragon lies hidden.' },
];
const FAMOUS_LINE = {
  id: 1,
  lineIndex: 0,
  text: '天行健，君子以自強不息。',
  english: 'Heaven moves with vigor.',
};
const SOURCE = {
  passage: { classicId: 'zhouyi', classicName: { zh: '周易' }, title: { zh: '乾' }, subtitle: null },
  lines: LINES,
  paragraphs: [
    { firstLineIndex: 0, lineCount: 2, vernacular: '天道剛健。', english: 'The whole paragraph.' },
    { firstLineIndex: 2, lineCount: 1, vernacular: null, english: null },
  ],
  famousLines: [FAMOUS_LINE],
};

function getText({ cells }) {
  return cells.map((cell) => cell.leadingPunctuation + cell.character + cell.trailingPunctuation).join('');
}

function composeLine(lineIndex, layers = {}, source = SOURCE) {
  return composeCard(
    source,
    { range: { start: lineIndex, end: lineIndex + 1 } },
    { ...NO_LAYERS, ...layers },
  );
}

describe('getInitialSelection', () => {
  test('takes the first famous line, over all the lines that it spans', () => {
    expect(getInitialSelection(SOURCE)).toEqual({ range: { start: 0, end: 2 }, famousLine: FAMOUS_LINE });
  });

  test('takes the requested line', () => {
    expect(getInitialSelection(SOURCE, 2)).toEqual({ range: { start: 2, end: 3 } });
  });

  test('ignores a line that the passage lacks', () => {
    expect(getInitialSelection({ ...SOURCE, famousLines: [] }, 99)).toEqual({ range: { start: 0, end: 1 } });
  });
});

test.each([
  ['the line before extends the range', 1, { start: 1, end: 5 }],
  ['the line after extends the range', 5, { start: 2, end: 6 }],
  ['the first line leaves the range', 2, { start: 3, end: 5 }],
  ['the last line leaves the range', 4, { start: 2, end: 4 }],
  ['a distant line starts a new range', 9, { start: 9, end: 10 }],
])('toggleLine: %s', (_, lineIndex, expectedRange) => {
  expect(toggleLine({ start: 2, end: 5 }, lineIndex)).toEqual(expectedRange);
});

describe('composeCard', () => {
  test('gives a famous line its own pinyin', () => {
    const { content } = composeCard(SOURCE, getInitialSelection(SOURCE), NO_LAYERS);

    expect(content.cells.map((cell) => cell.pinyin).join(' ')).toBe(
      'tiān xíng jiàn jūn zǐ yǐ zì qiáng bù xī',
    );
  });

  test('drops a quotation mark without its partner, and a final comma', () => {
    expect(getText(composeLine(0).content)).toBe('《象》曰：天行健');
  });

  test('shows the English of an aligned line', () => {
    expect(composeLine(2, { english: true }).content.english).toBe('The dragon lies hidden.');
  });

  test.each(['vernacular', 'english'])('widens the text to the paragraph that the %s covers', (layer) => {
    const { content, isWidened } = composeLine(1, { [layer]: true });

    expect([getText(content), isWidened]).toEqual(['《象》曰：「天行健，君子以自強不息。」', true]);
  });

  test('gives a widened famous line the English of the paragraph', () => {
    const { content } = composeCard(SOURCE, getInitialSelection(SOURCE), {
      ...NO_LAYERS,
      vernacular: true,
      english: true,
    });

    expect(content.english).toBe('The whole paragraph.');
  });

  test('offers no translation of a paragraph that is too long for a card', () => {
    const source = { ...SOURCE, lines: [LINES[0], { ...LINES[1], text: '字'.repeat(200) }] };

    expect(composeLine(0, { vernacular: true }, source)).toMatchObject({
      content: { vernacular: null },
      canShowVernacular: false,
      canShowEnglish: false,
    });
  });
});
