import { assembleFixture, collectFindings } from '../../../test/support/corpus-fixtures';
import { checkText } from './text';

function lintText(text: string): string[] {
  return collectFindings((report) => checkText(assembleFixture({ segments: [text] }).passage, report));
}

test('accepts nested quotations', () => {
  expect(lintText('子曰：「《詩》云：『孝子不匱。』」')).toEqual([]);
});

test.each([
  ['子曰〓可。', 'disallowed character "〓"'],
  ['子曰，，可。', 'doubled punctuation'],
  ['子曰—可。', 'single dash'],
  ['子曰可，', 'ends mid-sentence'],
  ['子曰：「可。', 'unclosed "「"'],
  ['子曰：可。」', 'unmatched "」"'],
  ['子曰：「詩云：「可。」」', 'is not closed before the next'],
])('reports %s', (text, expectedMessage) => {
  expect(lintText(text)).toEqual([expect.stringContaining(expectedMessage)]);
});
