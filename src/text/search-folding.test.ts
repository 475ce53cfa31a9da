import fc from 'fast-check';

import { normalizeSyllable, spellPinyin } from './pinyin-spelling';
import { foldSearchText, normalizeSearchText, unfoldRanges } from './search-folding';

const HAN_FOLDING = new Map([['為', '为']]);

test.each([
  ['case, spaces and hyphens', 'Yellow-River ', 'yellowriver'],
  ['full-width forms', 'ＡＢ１', 'ab1'],
  ['diacritics', 'Shăn Lü', 'shanlu'],
  ['Chinese punctuation', '「天下，為公。」', '天下为公'],
  ['a compatibility ideograph', '\uf9fd', '什'],
])('folding removes the difference of %s', (_, text, expected) => {
  expect(foldSearchText(text, HAN_FOLDING)).toBe(expected);
});

test('folding keeps symbols that are not sentence punctuation', () => {
  expect(foldSearchText('a%b_c&d\\', HAN_FOLDING)).toBe('a%b_c&d\\');
});

test('folded text has one code unit for each normalized character', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(foldSearchText(text, HAN_FOLDING)).toHaveLength(normalizeSearchText(text).length);
    }),
    { seed: 1 },
  );
});

test('an unfolded range skips punctuation and keeps surrogate pairs whole', () => {
  expect(unfoldRanges('「𠮷，天」下', [{ start: 0, end: 2 }])).toEqual([{ start: 1, end: 5 }]);
});

test.each([
  ['Guān', 'guan'],
  ['nǚ', 'nv'],
  ['lüè', 'lve'],
  ['jv', 'ju'],
])('the keyboard spelling of %s is %s', (pinyin, expected) => {
  expect(spellPinyin(pinyin)).toBe(expected);
});

test('lve and lue are one syllable', () => {
  expect(normalizeSyllable('lve')).toBe(normalizeSyllable('lue'));
});
