import fc from 'fast-check';

import { collectFindings, PROPERTY_OPTIONS } from '../../test/support/corpus-fixtures';
import { createTranslation, parseLineNumbers, resolveTranslationSpan } from './translation';

const SOURCE = { text: '  The dargon flies\r\nin the sky. It\r\nrests.', isVerse: false };
const TRANSLATION = createTranslation(
  SOURCE,
  [{ line: 1, old: 'dargon', new: 'dragon', reason: 'Typo' }],
  () => {},
);

test('corrects and reflows hard-wrapped lines', () => {
  expect(resolveTranslationSpan(TRANSLATION, '1-3').text).toBe('The dragon flies in the sky. It rests.');
});

test('cuts inside lines', () => {
  const span = { lines: '1-2', startsAt: 'flies', endsBefore: 'It' };
  expect(resolveTranslationSpan(TRANSLATION, span).text).toBe('flies in the sky.');
});

test('marks supplied text', () => {
  expect(resolveTranslationSpan(TRANSLATION, { lines: '3', supplied: 'It sleeps.' })).toEqual({
    text: 'rests. It sleeps.',
    hasSuppliedText: true,
  });
});

test('rejects a line outside the file', () => {
  expect(() => resolveTranslationSpan(TRANSLATION, '4')).toThrow('line 4 is outside 1-3');
});

test('reports a stale correction', () => {
  const corrections = [{ line: 2, old: 'mcuh', new: 'much', reason: 'Typo' }];
  expect(collectFindings((report) => createTranslation(SOURCE, corrections, report))).toEqual([
    expect.stringContaining('stale translation correction of line 2'),
  ]);
});

test('expands any list of ranges in order', () => {
  const ranges = fc.array(fc.tuple(fc.integer({ min: 1, max: 999 }), fc.integer({ min: 1, max: 9 })), {
    minLength: 1,
  });
  fc.assert(
    fc.property(ranges, (pairs) => {
      const groups = pairs.map(([first, count]) =>
        Array.from({ length: count }, (_, offset) => first + offset),
      );
      const specification = groups.map((group) => [...new Set([group[0], group.at(-1)])].join('-')).join(',');
      expect(parseLineNumbers(specification)).toEqual(groups.flat());
    }),
    PROPERTY_OPTIONS,
  );
});
