import fc from 'fast-check';

import { getHanCharacters } from '../../src/text/han';
import { PROPERTY_OPTIONS } from '../../test/support/corpus-fixtures';
import { locateLemma } from './locate-lemma';

const TEXT = '見龍在田，利見大人。';

test('rejects an absent lemma', () => {
  expect(() => locateLemma(TEXT, { lemma: '蔑' })).toThrow('lemma "蔑" not found');
});

test('rejects an ambiguous lemma', () => {
  expect(() => locateLemma(TEXT, { lemma: '見' })).toThrow('lemma "見" is ambiguous');
});

test('selects an occurrence by its context', () => {
  expect(locateLemma(TEXT, { lemma: '見', context: '田，利見' })).toEqual({ start: 5, length: 1 });
});

test('rejects an occurrence past the last one', () => {
  expect(() => locateLemma(TEXT, { lemma: '見', occurrence: 3 })).toThrow('occurrence=3');
});

test('locates any character by its occurrence, without counting punctuation', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'見龍𩎟，。'), maxLength: 20 });
  fc.assert(
    fc.property(texts, (text) =>
      getHanCharacters(text).every((lemma, index, characters) => {
        const occurrence = characters.slice(0, index + 1).filter((character) => character === lemma).length;
        return locateLemma(text, { lemma, occurrence }).start === index;
      }),
    ),
    PROPERTY_OPTIONS,
  );
});
