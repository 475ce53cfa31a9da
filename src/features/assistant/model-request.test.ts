import { createModelRequest, MAX_PASSAGE_LENGTH } from './model-request';

function getExcerpt(lineCount, firstLineIndex) {
  const lines = Array.from({ length: lineCount }, (_, index) => ({ text: `${index}`.padEnd(20, '之') }));
  const passage = { classicName: { zh: '禮記' }, title: { zh: '曲禮' } };
  return JSON.parse(
    createModelRequest({ task: { kind: 'summarize' }, passage, lines, firstLineIndex, locale: 'en' }).prompt,
  ).text;
}

test('a passage that fits is sent whole from any page', () => {
  expect(getExcerpt(50, 40)).toHaveLength(1000);
});

test('a long passage is cut to the limit', () => {
  expect(getExcerpt(500, 0)).toHaveLength(MAX_PASSAGE_LENGTH);
});

test('the excerpt of a long passage starts at the page being read', () => {
  expect(getExcerpt(500, 120)).toMatch(/^120之/);
});
