import { getSyllables } from './corpus-model';
import { createReadingRules, parseSyllables, readText } from './readings';

const REASON = { zh: '同「太」', en: 'For 太' };
const RULES = createReadingRules(
  { 樂: 'yuè' },
  [
    { phrase: '大子', pinyin: 'tài zǐ' },
    { phrase: '子樂之', pinyin: 'zǐ lè zhī' },
    { phrase: '大王', pinyin: 'tài wáng', classics: ['shijing'] },
  ],
  { '大 tài': REASON },
);

test.each([
  ['uses the default classical reading', '樂', 'yuè'],
  ['applies a phrase rule', '大子', 'tài zǐ'],
  ['does not match a phrase across punctuation', '大，子', 'dà zǐ'],
  ['lets the longest of two overlapping phrases win', '大子樂之', 'dà zǐ lè zhī'],
  ['ignores a rule for another classic', '大王', 'dà wáng'],
  ['applies no tone sandhi', '不一不二', 'bù yī bù èr'],
])('%s', (_, text, expectedPinyin) => {
  expect(getSyllables({ readings: readText(RULES, 'zuo', text) }).join(' ')).toBe(expectedPinyin);
});

test('attaches the shared reason to the special reading only', () => {
  expect(readText(RULES, 'zuo', '大子').map(({ reason }) => reason)).toEqual([REASON, undefined]);
});

test.each(['tài', 'tai4 zi3', 'Tài zǐ'])('rejects "%s" as the pinyin of two characters', (reading) => {
  expect(() => parseSyllables('大子', reading)).toThrow('is not 2 lower-case syllables');
});
