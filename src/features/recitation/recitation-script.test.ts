import { createRecitationOptions } from '../../../test/support/recitation';
import { findSegmentIndex, splitSentences } from './recitation-script';

async function loadSegments(passageId, options) {
  return (await createRecitationOptions(options).loadScript(passageId)).segments;
}

test('speaks the title, then the author, then the body', async () => {
  const segments = await loadSegments('liji-043', { speakTitle: true, speakAuthor: true });
  expect(segments.slice(0, 3).map(({ kind }) => kind)).toEqual(['title', 'author', 'body']);
});

test.each(['liji-020', 'shujing-021'])('replaces the polyphone in the title of %s', async (passageId) => {
  const [title] = await loadSegments(passageId, { speakTitle: true });
  expect(title.speechText).toMatch(/^[月越悦岳阅]/);
});

test('falls back to the title when the chosen parts are empty', async () => {
  const segments = await loadSegments('shijing-001', { speakAuthor: true, speakBody: false });
  expect(segments.map(({ text }) => text)).toEqual(['關雎']);
});

test('speaks the vernacular sentence by sentence', async () => {
  const [segment] = await loadSegments('shijing-001', { speechContent: 'vernacular' });
  expect(segment.text).toBe('雎鳩關關地和鳴，在黃河的沙洲上。');
});

test('starts an unaligned translation at the paragraph of a line', async () => {
  const segments = await loadSegments('shijing-001', { speechContent: 'vernacular' });
  expect(segments[findSegmentIndex(segments, 3)].text).toBe('長短不齊的荇菜，順著水左右尋找。');
});

test('keeps a closing quotation mark with its Chinese sentence', () => {
  expect(splitSentences('他說：「好。」於是離開。', 'zh')).toEqual(['他說：「好。」', '於是離開。']);
});

test('does not split English at a paragraph number or inside a quoted question', () => {
  expect(splitSentences('1. “Why?” he asked. She left.', 'en')).toEqual(['1. “Why?” he asked.', 'She left.']);
});
