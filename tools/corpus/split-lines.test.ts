import fc from 'fast-check';

import { getHanCharacters } from '../../src/text/han';
import { PROPERTY_OPTIONS } from '../../test/support/corpus-fixtures';
import { MAX_LINE_LENGTH, splitProseLines } from './split-lines';

const prose = fc
  .array(
    fc.tuple(fc.integer({ min: 1, max: 12 }), fc.constantFrom('，', '；', '：「', '。', '？」', '！』」')),
    {
      minLength: 1,
      maxLength: 40,
    },
  )
  .map((clauses) => clauses.map(([length, mark]) => '文'.repeat(length) + mark).join(''));

test('keeps closing quotation marks with their sentence', () => {
  expect(splitProseLines('公曰：「可矣！」命子封。')).toEqual(['公曰：「可矣！」', '命子封。']);
});

test('prefers a semicolon to a comma that is nearer to the middle', () => {
  const [left, right] = [`${'甲'.repeat(10)}；`, `${'乙'.repeat(10)}，${'丙'.repeat(20)}。`];
  expect(splitProseLines(left + right)).toEqual([left, right]);
});

test('loses and repeats nothing', () => {
  fc.assert(
    fc.property(prose, (text) => splitProseLines(text).join('') === text),
    PROPERTY_OPTIONS,
  );
});

test('keeps every line non-empty and within the maximum length', () => {
  fc.assert(
    fc.property(prose, (text) =>
      splitProseLines(text)
        .map((line) => getHanCharacters(line).length)
        .every((length) => length > 0 && length <= MAX_LINE_LENGTH),
    ),
    PROPERTY_OPTIONS,
  );
});
