import { openSampleCorpus } from '../../../test/support/sample-corpus';
import { highlightLine, huntCharacter, parseHuntCharacter } from './hunt-character';

const corpus = openSampleCorpus();

test.each(['仁', '𠮷'])('%s is one character', (text) => {
  expect(parseHuntCharacter(text)).toBe(text);
});

test.each(['', '仁義', 'a', '，', 'あ', '😀', '\ud842'])('"%s" is not one character', (text) => {
  expect(parseHuntCharacter(text)).toBeUndefined();
});

test.each(['为', '爲'])('%s finds the lines of 為', async (character) => {
  expect((await huntCharacter(corpus, character)).lines).toEqual((await huntCharacter(corpus, '為')).lines);
});

test('後 does not find 后, which is a different character in Traditional', async () => {
  const { lines } = await huntCharacter(corpus, '後');
  expect(lines.map(({ traditionalText }) => traditionalText.includes('後'))).toEqual([true, true]);
});

test('a character is highlighted in the other script', () => {
  const line = { passageId: 'liji-009', lineIndex: 0, traditionalText: '𠮷為公', simplifiedText: '𠮷为公' };
  expect(highlightLine(line, ['为'], 'traditional')).toEqual({
    text: '𠮷為公',
    ranges: [{ start: 2, end: 3 }],
  });
});
