import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/support/corpus-fixtures';
import { scriptOverridesSchema } from './content-schema';
import { loadSimplifier } from './load-references';
import { FULL_CORPUS } from './locations';
import { createSimplifier, simplifyVariantNote } from './simplify';

const simplifier = loadSimplifier(FULL_CORPUS.contentDirectory, (message) => {
  throw new Error(message);
});

test.each([
  ['終日乾乾', 'zhōng rì qián qián', '终日乾乾'],
  ['暵其乾矣', 'hàn qí gān yǐ', '暵其干矣'],
  ['公在乾侯', 'gōng zài gān hóu', '公在乾侯'],
  ['徵為事', 'zhǐ wéi shì', '徵为事'],
  ['不足徵也', 'bù zú zhēng yě', '不足征也'],
  ['「於穆」，生於斯', 'wū mù shēng yú sī', '「於穆」，生于斯'],
  ['俟我於著', 'sì wǒ yú zhù', '俟我于著'],
  ['駟騵彭彭', 'sì yuán bāng bāng', '驷騵彭彭'],
])('converts the classical %s read as %s to %s', (text, reading, expected) => {
  expect(simplifier.simplifyClassical(text, reading.split(' '))).toBe(expected);
});

test.each([
  ['他看著著名的乾卦', '他看着著名的乾卦'],
  ['乾是剛健，肉要曬乾', '乾是刚健，肉要晒干'],
  ['於是用徵音象徵夏天', '于是用徵音象征夏天'],
])('converts the modern %s to %s', (text, expected) => {
  expect(simplifier.simplifyModern(text)).toBe(expected);
});

test('keeps a character whose Simplified form the font lacks', () => {
  const { simplifyClassical } = createSimplifier(
    scriptOverridesSchema.parse({}),
    (character) => character !== '关',
  );
  expect(simplifyClassical('關鳩')).toBe('關鸠');
});

test('keeps the two forms that a variant note contrasts', () => {
  const variant = { lemma: '於', text: '于', note: { zh: '「於」寫作「于」', en: '' } };
  expect(simplifyVariantNote(simplifier, variant)).toBe('「於」写作「于」');
});

test('preserves the number of code points', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'乾肉侯徵音著於騵𩎟，a') });
  fc.assert(
    fc.property(texts, (text) =>
      [simplifier.simplifyClassical(text), simplifier.simplifyModern(text)].every(
        (result) => Array.from(result).length === Array.from(text).length,
      ),
    ),
    PROPERTY_OPTIONS,
  );
});
