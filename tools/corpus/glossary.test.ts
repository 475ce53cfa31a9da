import { assembleFixture } from '../../test/support/corpus-fixtures';
import { resolveUsage } from './glossary';

const { passage } = assembleFixture({
  segments: ['利見大人。', '見龍在田。'],
  paragraph: { readings: [{ lemma: '見龍', pinyin: 'xiàn lóng' }] },
});
const ENTRY = { head: '見', reading: 'xiàn' };

test('resolves a usage to the line with its lemma', () => {
  expect(resolveUsage(ENTRY, '見龍', passage)).toEqual({ passageId: 'shijing-001', lineIndex: 1 });
});

test.each([
  ['利見', 'reads the head as "jiàn"'],
  ['在田', 'does not contain the head'],
  ['見天', 'not found'],
])('rejects the lemma %s', (lemma, expectedMessage) => {
  expect(() => resolveUsage(ENTRY, lemma, passage)).toThrow(expectedMessage);
});
