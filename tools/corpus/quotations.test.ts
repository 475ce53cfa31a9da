import { assembleFixture } from '../../test/support/corpus-fixtures';
import { scriptOverridesSchema } from './content-schema';
import { findQuotations } from './quotations';
import { createSimplifier } from './simplify';

const simplifier = createSimplifier(scriptOverridesSchema.parse({}), () => true);
const SOURCES = {
  'shijing-001': '瞻彼淇奧，綠竹猗猗。有匪君子，如切如磋。',
  'shijing-002': '心之憂矣，其誰知之？',
  'shijing-003': '心之憂矣，聊以行國。',
};

/** Returns the links of `quotingText` as `<source id>:<line index>`. */
function findSources(quotingText: string): string[] {
  const passages = Object.entries({ ...SOURCES, 'liji-001': quotingText }).map(
    ([id, text]) => assembleFixture({ id, segments: [text] }).passage,
  );
  return findQuotations(passages, simplifier).map(
    (link) => `${link.sourcePassageId}:${link.sourceLineIndex}`,
  );
}

test('links a quotation with a variant character', () => {
  expect(findSources('《詩》云：「有斐君子。」')).toEqual(['shijing-001:1']);
});

test('links each source line that one line quotes', () => {
  expect(findSources('子曰：「《詩》云：『綠竹猗猗，有匪君子。』」')).toEqual([
    'shijing-001:0',
    'shijing-001:1',
  ]);
});

test('ignores the same words in ordinary speech', () => {
  expect(findSources('子曰：「有匪君子。」')).toEqual([]);
});

test('ignores a stock phrase that several passages share', () => {
  expect(findSources('《詩》云：「心之憂矣。」')).toEqual([]);
});

test('resolves a stock phrase by the rest of the quotation', () => {
  expect(findSources('《詩》云：「心之憂矣！聊以行國。」')).toEqual(['shijing-003:0', 'shijing-003:0']);
});

test('looks only in the classic that the formula names', () => {
  expect(findSources('《書》曰：「有匪君子。」')).toEqual([]);
});
